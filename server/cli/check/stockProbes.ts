import type { Market } from '@/domain/contract';
import { rangeOf, regularHours, settledAt } from '@/domain/quotes';
import { formatKst, MINUTE } from '@/domain/time';

import { barsProbe, type Check, type Probe } from './probe';
import { SourceError } from '../../src/errors';
import { fetchFundamentals } from '../../src/providers/portal/fundamentals';
import { fetchListingPage } from '../../src/providers/portal/listing';
import { fetchMinuteBars } from '../../src/providers/portal/minuteBars';
import { fetchQuoteRows } from '../../src/providers/portal/quotes';
import { basisDateByBars } from '../../src/stocks/kospiBars';

/** Samsung Electronics trades on NXT too. With a KOSDAQ share and an ETF, it covers each form of a row. */
const SHARE = '005930';
const CODES = [SHARE, '247540', '069500'];
const CLOCK_TOLERANCE = 5 * MINUTE;

export function stockProbes(check: Check): Record<string, Probe> {
  const { portal, now, kospiBars } = check;
  function line(venue: 'KRX' | 'NXT'): Probe {
    return async (warn) => {
      const last = (await fetchMinuteBars(portal, { code: SHARE, venue }, warn)).bars.at(-1);
      if (!last) throw new SourceError(`${SHARE} has no bars`);
      return `${SHARE} ${last.close} at ${formatKst(last.at, 'YYYY-MM-DD HH:mm')}`;
    };
  }
  const listing =
    (market: Market): Probe =>
    async (warn) => {
      const { rows, total } = await fetchListingPage(portal, market, 1, warn);
      if (!rows.some(({ kind }) => kind === 'stock')) warn('the first page has no shares');
      return `${rows.length} of ${total} rows`;
    };

  return {
    async quotes(warn) {
      const { rows, builtAt } = await fetchQuoteRows(portal, CODES, warn);
      const missing = CODES.filter((code) => !rows.some((row) => row.code === code));
      if (missing.length > 0) warn(`the reply lacks ${missing.join(', ')}`);
      if (builtAt && Math.abs(builtAt - now) > CLOCK_TOLERANCE) {
        warn(`its time is ${formatKst(builtAt, 'YYYY-MM-DD HH:mm')} KST, which is not this machine’s`);
      }
      return rows.map(({ code, krx, nxt }) => `${code} ${krx.price}${nxt ? ` (NXT ${nxt.price})` : ''}`).join('; ');
    },
    async fundamentals(warn) {
      const { low52, high52, per, pbr, netBuying } = await fetchFundamentals(portal, SHARE, warn);
      return `${SHARE} 52 weeks ${low52} to ${high52}, PER ${per}, PBR ${pbr}, net buying to ${netBuying?.at(-1)?.date}`;
    },
    async 'minute-bars'(warn) {
      const bars = await kospiBars().catch(() => undefined);
      const date = basisDateByBars(bars && { value: bars, fetchedAt: now }, now);
      const { bars: minutes } = await fetchMinuteBars(portal, { code: SHARE, venue: 'KRX', date }, warn);
      const regular = minutes.filter(({ at }) => at < settledAt(date));
      const session = rangeOf(regular);
      if (!session) throw new SourceError(`${SHARE} has no bars for ${date}`);
      if (regular.at(-1)!.at < regularHours(date).end) warn('the closing auction has no bar');
      return `${SHARE} high ${session.high}, low ${session.low}, close ${session.close} on ${date}`;
    },
    'line-bars (KRX)': line('KRX'),
    'line-bars (NXT)': line('NXT'),
    'listing (KOSPI)': listing('KOSPI'),
    'listing (KOSDAQ)': listing('KOSDAQ'),
    'stock-history': barsProbe(check, 'stock', SHARE),
  };
}
