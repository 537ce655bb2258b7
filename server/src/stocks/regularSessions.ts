import { settledAt } from '@/domain/quotes';
import { MINUTE, SECOND, type IsoDate } from '@/domain/time';

import type { LastGood } from '../cache/lastGood';
import { SourceError } from '../errors';
import { fetchRegularSession, type RegularSession } from '../providers/portal/minuteBars';
import { MOST_STOCKS } from '../quotes/source';
import type { Runtime } from '../runtime';

const AWAIT_AUCTION_EVERY = 20 * SECOND;
/** No trades, no auction or a lost bar may be the portal's lag, so such an answer is never final. */
const DOUBT_EVERY = 10 * MINUTE;

export interface StoredSession {
  /** Null when the stock had no trades. */
  range: RegularSession | null;
  /** Read once the session could no longer change. */
  settled: boolean;
  settlesAt: number;
}

export type RegularSessions = LastGood<StoredSession>;

export function sessionKey(code: string, date: IsoDate): string {
  return `${code}:${date}`;
}

export function createRegularSessions({ cache, clock, portal }: Runtime): RegularSessions {
  return cache<StoredSession>({
    name: 'minute-bars',
    // Yesterday's for the pivots, and today's for the regular close.
    max: 2 * MOST_STOCKS,
    fresh({ value: { range, settled, settlesAt }, fetchedAt }, now) {
      if (settled) return Boolean(range?.hasClosingAuction && range.hasEveryBar) || now - fetchedAt < DOUBT_EVERY;
      return now < settlesAt && (Boolean(range?.hasClosingAuction) || now - fetchedAt < AWAIT_AUCTION_EVERY);
    },
    async load(key, { previous, warn }) {
      const [code, date] = key.split(':') as [string, IsoDate];
      const settlesAt = settledAt(date);
      const settled = clock.now() >= settlesAt;
      const range = await fetchRegularSession(portal, code, date, warn);
      const before = previous?.value.range;
      if (before && (!range || (before.hasClosingAuction && !range.hasClosingAuction))) {
        throw new SourceError('the reply lacks minute bars that an earlier one had');
      }
      return { range, settled, settlesAt };
    },
  });
}
