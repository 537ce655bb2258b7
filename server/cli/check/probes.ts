import type { SeriesPoint } from '@/domain/contract';
import { crowding, YIELDS } from '@/domain/indicators';
import { DAY, formatKst, kstDate, MINUTE, shiftDate, type IsoDate } from '@/domain/time';

import { SourceError } from '../../src/errors';
import type { Warn } from '../../src/health';
import { isCleared } from '../../src/indices/readings';
import { feedSourceName } from '../../src/news/archive';
import type { Download } from '../../src/providers/download';
import { readFeed, type Feed } from '../../src/providers/feeds';
import type { Portal } from '../../src/providers/portal/client';
import { fetchCloses, FX_TABLE, usIndexTable, YIELD_TABLES, type CloseTable } from '../../src/providers/portal/closes';
import { fetchDailyBars } from '../../src/providers/portal/dailyBars';
import { fetchDayFlows, fetchNetBuyingTrend } from '../../src/providers/portal/flows';
import { fetchFundamentals } from '../../src/providers/portal/fundamentals';
import { fetchListingPage } from '../../src/providers/portal/listing';
import { fetchRegularSession } from '../../src/providers/portal/minuteBars';
import { fetchQuoteRows } from '../../src/providers/portal/quotes';
import {
  fetchFx,
  fetchKospi,
  fetchOil,
  fetchUsReadings,
  US_INDICES,
  US_STOCKS,
  type Reading,
} from '../../src/providers/portal/readings';
import { fetchTopTurnovers } from '../../src/providers/portal/turnover';
import { basisDateByBars } from '../../src/stocks/kospiBars';

/** One call to one source, through the relay's own adapter. It says what it read; a warning is a mismatch. */
export type Probe = (warn: Warn) => Promise<string>;

/** Samsung Electronics trades on NXT too. With a KOSDAQ share and an ETF, it covers each form of a row. */
const SHARE = '005930';
const CODES = [SHARE, '247540', '069500'];
/** Longer than the longest market holiday. A source with nothing newer has stopped. */
const OLDEST_DAYS = 12;
const CLOCK_TOLERANCE = 5 * MINUTE;

/** Lets a later probe use an earlier one's reply, so that the source is still called once. */
function shared<T>(load: (warn: Warn) => Promise<T>): (warn: Warn) => Promise<T> {
  let result: Promise<T> | undefined;
  return (warn) => (result ??= load(warn));
}

/** In order, by their names in `/health` where they have one. */
export function portalProbes(portal: Portal, now: number): Record<string, Probe> {
  const today = kstDate(now);
  const recent = { from: shiftDate(today, -1, 'month'), to: today };

  function dated(date: IsoDate, warn: Warn): IsoDate {
    if (date < shiftDate(today, -OLDEST_DAYS)) warn(`it has nothing newer than ${date}`);
    return date;
  }
  const move = ({ value, pct, date, isReset }: Reading, warn: Warn): string =>
    `${value} (${isReset ? 'before the open' : `${pct}%`}) on ${dated(date, warn)}`;
  const lastOf = (points: SeriesPoint[], warn: Warn): string =>
    `${points.length} closes, to ${points.at(-1)!.value} on ${dated(points.at(-1)!.date, warn)}`;
  const lastBar = (bars: { date: IsoDate; close: number }[], warn: Warn): string =>
    lastOf(
      bars.map(({ date, close }) => ({ date, value: close })),
      warn,
    );

  const closes =
    (table: CloseTable, count: number): Probe =>
    async (warn) =>
      lastOf(await fetchCloses(portal, table, count, warn), warn);
  const us =
    (kind: 'index' | 'stock', codes: string[]): Probe =>
    async (warn) => {
      const readings = Object.entries(await fetchUsReadings(portal, kind, codes, warn));
      return readings.map(([code, reading]) => `${code} ${move(reading, warn)}`).join('; ');
    };
  const listing =
    (market: 'KOSPI' | 'KOSDAQ'): Probe =>
    async (warn) => {
      const { rows, total } = await fetchListingPage(portal, market, 1, warn);
      if (!rows.some(({ kind }) => kind === 'stock')) warn('the first page has no shares');
      return `${rows.length} of ${total} rows`;
    };
  const kospi = shared((warn) => fetchKospi(portal, warn));
  const kospiBars = shared((warn) => fetchDailyBars(portal, 'domestic/index/KOSPI', recent, warn));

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
      const { low52, high52, per, pbr } = await fetchFundamentals(portal, SHARE, warn);
      return `${SHARE} 52 weeks ${low52} to ${high52}, PER ${per}, PBR ${pbr}`;
    },
    kospi: async (warn) => move(await kospi(warn), warn),
    'kospi-bars': async (warn) => lastBar(await kospiBars(warn), warn),
    async 'minute-bars'(warn) {
      const bars = await kospiBars(warn).catch(() => undefined);
      const date = basisDateByBars(bars && { value: bars, fetchedAt: now }, now);
      const session = await fetchRegularSession(portal, SHARE, date, warn);
      if (!session) throw new SourceError(`${SHARE} has no bars for ${date}`);
      if (!session.hasClosingAuction) warn('the closing auction has no bar');
      return `${SHARE} high ${session.high}, low ${session.low}, close ${session.close} on ${date}`;
    },
    'listing (KOSPI)': listing('KOSPI'),
    'listing (KOSDAQ)': listing('KOSDAQ'),
    'us-indices': us('index', Object.values(US_INDICES)),
    'us-stocks': us('stock', Object.values(US_STOCKS)),
    ...Object.fromEntries([
      ...Object.entries(US_INDICES).map(([name, code]) => [
        `${name.toLowerCase()}-history`,
        closes(usIndexTable(code), 60),
      ]),
      ...Object.entries(US_STOCKS).map(([name, code]) => [
        `${name.toLowerCase()}-history`,
        async (warn: Warn) => lastBar(await fetchDailyBars(portal, `foreign/item/${code}`, recent, warn), warn),
      ]),
    ]),
    fx: async (warn) => move(await fetchFx(portal, warn), warn),
    'fx-history': closes(FX_TABLE, 60),
    oil: async (warn) => move(await fetchOil(portal, warn), warn),
    async turnover(warn) {
      const market = await kospi(warn);
      if (isCleared(market)) return 'not called: it is cleared until the open';
      const percent = crowding((await fetchTopTurnovers(portal)).turnovers, market.turnover ?? 0);
      if (percent === null) warn('the top ten’s turnover does not fit the market’s');
      return `the top ten shares have ${percent}%`;
    },
    async flows(warn) {
      const { foreignNet, instNet, indivNet, date } = await fetchDayFlows(portal, warn);
      return `foreign ${foreignNet}, institutions ${instNet}, individuals ${indivNet} on ${dated(date, warn)}`;
    },
    async 'flows-trend'(warn) {
      const days = await fetchNetBuyingTrend(portal, today, warn);
      const { foreignNet, instNet, indivNet, date } = days.at(-1)!;
      if (instNet === null || indivNet === null) warn('an investor code is missing');
      return `${days.length} days, to foreign ${foreignNet} on ${dated(date, warn)}`;
    },
    ...Object.fromEntries(YIELDS.map((name) => [`yield-${name}`, closes(YIELD_TABLES[name], 10)])),
  };
}

export function feedProbes(download: Download, feeds: Feed[], now: number): Record<string, Probe> {
  const probe =
    ({ outlet, url }: Feed): Probe =>
    async (warn) => {
      const items = await readFeed(download, url).catch((error: Error) => {
        throw new SourceError(`${error.message} (${outlet}, ${url})`);
      });
      if (items.length === 0) warn('it has no headlines');
      else if (items.every(({ publishedAt }) => (publishedAt ?? now) < now - OLDEST_DAYS * DAY))
        warn('it has only old headlines');
      return `${items.length} headlines (${outlet}, ${url})`;
    };
  return Object.fromEntries(feeds.map((feed) => [feedSourceName(feed.url), probe(feed)]));
}
