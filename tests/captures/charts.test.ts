import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import { seriesSchema } from '@/domain/contract';
import { presentLine } from '@/presenters/series';

import { startRelay, startSource, testClock } from '../relay/support';
import { capturePath } from '../support/captures';

const text = (name: string) => readFileSync(capturePath('portal', name), 'utf8');
const written = (value: number) => value.toLocaleString('en-US', { minimumFractionDigits: 2 });

/** What the app shows for a period, from the real relay in front of one captured history. */
async function shown(time: string, symbol: string, path: string, history: unknown) {
  const portal = await startSource(({ href }) => (href.includes(path) ? history : undefined));
  const relay = await startRelay({ clock: testClock(time), portalUrl: portal.url });
  const series = seriesSchema.parse((await relay.get(`/series?symbol=${symbol}&period=1Y`)).body);
  return (period) => {
    const line = presentLine(series, period, 'en')!;
    return { ...line, days: line.points.map(({ date }, index) => [date, line.read(index).value]) };
  };
}

it('shows each of KOSPI’s captured closes', async () => {
  const bars = JSON.parse(text('true/chart_domestic_index_KOSPI_day_20261030.json'));
  const { days } = (await shown('2026-10-30 22:38', 'KOSPI', '/KOSPI/day', bars))('3M');
  expect(days).toEqual(bars.map((bar) => [bar.localDate.replace(/(....)(..)/, '$1-$2-'), written(bar.closePrice)]));
  expect(days.at(-1)).toEqual(['2026-10-30', '5,730.74']);
});

it.each([
  ['USDKRW', '2026-10-30 22:38', 'category=exchange', 'frontapi_marketIndex_prices_FX_USDKRW_20261030'],
  ['NASDAQ', '2026-11-24 07:20', '/.IXIC/price', 'api_index_price_IXIC_20261123_lagging'],
])('shows %s’s closes exactly as the portal wrote them', async (symbol, time, path, name) => {
  const reply = JSON.parse(text(`true/${name}.json`));
  const rows = (reply.result ?? reply).map((row) => [row.localTradedAt.slice(0, 10), row.closePrice]);
  expect((await shown(time, symbol, path, reply))('1M').days).toEqual(rows.reverse());
});

it.each([
  ['1M', '2026-02-20'],
  ['3M', '2025-12-19'],
  ['1Y', '2025-03-20'],
])('over %s shows the exchange’s official closes from %s, with their high, low and change', async (period, start) => {
  const rows = [2025, 2026]
    .flatMap((year) => text(`exchange/krx_kospi_daily_${year}.csv`).trim().split('\n').slice(1))
    .map((row) => row.split(','));
  const bars = rows.map(([date, close, , , , open, high, low]) => ({
    localDate: date.replaceAll('-', ''),
    closePrice: +close,
    openPrice: +open,
    highPrice: +high,
    lowPrice: +low,
  }));
  const line = (await shown('2026-03-20 18:00', 'KOSPI', '/KOSPI/day', bars))(period);
  const inside = rows.filter(([date]) => date >= start);
  const closes = inside.map(([, close]) => +close);
  expect(line.days).toEqual(inside.map(([date, close]) => [date, written(+close)]));
  expect([line.high, line.low]).toEqual([Math.max(...closes), Math.min(...closes)].map(written));
  expect(line.read(closes.length - 1).changePct.slice(1)).toBe(
    `${Math.abs((5781.2 / closes[0] - 1) * 100).toFixed(2)}%`,
  );
});
