import type { ReactNode } from 'react';

import { useMessages } from '@/contexts/language';
import { commonMessages } from '@/locales/common';
import type { QuoteText } from '@/presenters/quote';

import { Badge } from './Badge';

/** The session, then "Delayed". Only a live session wears the accent. */
export function QuoteBadges({ quote, fontSize }: { quote: QuoteText; fontSize?: number }): ReactNode {
  const t = useMessages(commonMessages);
  const live = quote.session !== null && quote.session !== 'CLOSED' && !quote.delayed;
  return (
    <>
      <Badge label={quote.sessionLabel} tone={live ? 'accent' : 'secondary'} fontSize={fontSize} />
      {quote.delayed && <Badge label={t.delayed} tone="caution" fontSize={fontSize} />}
    </>
  );
}
