import { useEffect } from 'react';

import { presentLine, type ShownLine } from '@/presenters/intraday';
import { now } from '@/services/app/clock';
import { linesResource, linesShownAt } from '@/services/intraday/lines';

import type { QuotesState } from './useQuotes';
import { useResources } from './useResource';
import { useVisible } from './useVisible';

/** Looks up today's line of any of these stocks. Nothing is read or asked for until there are prices to show. */
export function useLines({ reply, quotes }: Pick<QuotesState, 'reply' | 'quotes'>): (code: string) => ShownLine | null {
  const visible = useVisible();
  useEffect(() => {
    if (visible) linesShownAt.set(now());
  }, [visible]);
  const lines = useResources(linesResource, reply ? [''] : [])[0]?.reply;
  return (code) => (lines?.sample === reply?.sample ? presentLine(lines?.data[code], quotes[code]) : null);
}
