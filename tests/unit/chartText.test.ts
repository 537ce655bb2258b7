import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { hoursFrom, marketOf } from '@/domain/age';
import { nextSeriesRefresh, seriesKind, seriesStatus } from '@/domain/chart';
import { INDEX_SYMBOLS, type IndexSeries } from '@/domain/contract';
import { kstIso, SECOND } from '@/domain/time';
import { presentBars } from '@/presenters/bars';
import { formatSigned } from '@/presenters/format';
import { presentLine, presentStamp } from '@/presenters/series';
import { kst } from '@/tests/relay/support/clock';
import { ODD_SERIES, weekdayPoints } from '@/tests/support/oddSeries';

const POINTS = [
  { date: '2025-09-30', value: 1400 },
  { date: '2026-06-30', value: 1250 },
  { date: '2026-08-28', value: 1350.5 },
  { date: '2026-09-15', value: 1420.25 },
  { date: '2026-09-30', value: 1350.5 },
];

function series(symbol: string, fields: Partial<IndexSeries> = {}): IndexSeries {
  return {
    symbol,
    period: '1Y',
    points: POINTS,
    change: null,
    changePct: null,
    asOf: null,
    fetchedAt: null,
    ...fields,
  };
}

const instants = fc
  .integer({ min: kst('2026-01-01 00:00') / SECOND, max: kst('2029-12-31 00:00') / SECOND })
  .map((seconds) => seconds * SECOND);
const symbols = fc.constantFrom(...INDEX_SYMBOLS, '005930');

describe('a line’s text', () => {
  test.each([
    ['1M', 'since 8/28', '0.00', '0.00%', 'flat'],
    ['3M', 'since 6/30', '▲ 100.50', '+8.04%', 'up'],
    ['1Y', 'since 9/30/25', '▼ 49.50', '−3.54%', 'down'],
  ] as const)('over %s measures the last value against the first', (period, since, change, changePct, direction) => {
    const line = presentLine(series('KOSPI'), period, 'en')!;
    expect(line).toMatchObject({ direction, unit: null, high: '1,420.25' });
    expect(line.read(line.points.length - 1)).toMatchObject({ value: '1,350.50', since, change, changePct, direction });
  });

  test('sums the chart up in words, and says that the exchange rate is won per dollar', () => {
    expect(presentLine(series('USDKRW'), '3M', 'en')!.summary).toBe(
      'KRW/USD 3 months chart. Wed, Sep 30, 2026, 1,350.50 won per dollar, up +8.04%. ' +
        'Start 1,250.00, Tue, Jun 30, 2026. High 1,420.25, Tue, Sep 15, 2026. Low 1,250.00, Tue, Jun 30, 2026',
    );
    expect(presentLine(series('USDKRW'), '1Y', 'ko')!.read(1).spoken).toBe(
      '2026년 6월 30일 (화), 1,250.00 원 (1달러당), 하락 −10.71%',
    );
  });

  test('gives a stock in whole won, with the day’s change before the period’s, and says what its points are', () => {
    const points = [
      { date: '2026-06-30', value: 80_000 },
      { date: '2026-09-30', value: 71_200 },
    ];
    const line = presentLine(series('005930', { points, change: 400, changePct: 0.56 }), '3M', 'ko', '삼성전자')!;
    expect(line.dayMove).toEqual({ change: '▲ 400', changePct: '+0.56%', direction: 'up' });
    expect(line.read(1)).toMatchObject({ value: '71,200', change: '▼ 8,800', since: '3개월 전보다' });
    expect(line.summary).toMatch(/^삼성전자 3개월 차트\. 전일 대비 상승 \+0\.56%\. .*71,200 원, 하락 −11\.00%/);
    expect(line.basis).toContain('20:00');
    expect(presentLine(series('005930', { points }), '1Y', 'ko')!.read(1).since).toBe('6/30보다');
  });

  test('makes up no change for a lone point, and nothing at all for no points', () => {
    const lone = presentLine(series('DOW', { points: ODD_SERIES.onePoint }), '1Y', 'en')!;
    expect(lone.read(0)).toMatchObject({ value: '6,006.25', change: '—', changePct: '—' });
    expect(presentLine(series('DOW', { points: [] }), '1Y', 'en')).toBeNull();
  });

  test.each([
    ['KOSPI', '2026-09-30', '2026-09-30T10:15:00+09:00', '9/30 10:15 KST'],
    ['NASDAQ', '2026-09-29', '2026-09-30T05:00:00+09:00', '9/29 16:00 ET'],
    ['NASDAQ', '2025-12-30', '2025-12-31T06:00:00+09:00', '12/30/25 16:00 ET'],
    ['NASDAQ', '2026-09-29', null, '9/29'],
  ] as const)('stamps %s of %s in its exchange’s time', (symbol, date, asOf, time) => {
    const struck = series(symbol, { asOf, points: [{ date, value: 1 }] });
    expect(presentStamp(struck, 'CLOSED', kst('2026-09-30 10:15'), 'en').time).toBe(time);
  });
});

test('bars are red or blue by their sign, and grey when muted', () => {
  const figures = { points: weekdayPoints([5, -9, 0]), label: 'Foreign', formatValue: formatSigned };
  const bars = presentBars(figures, 'en');
  expect([0, 1, 2].map(bars.toneOf)).toEqual(['up', 'down', 'flat']);
  expect(bars.summary).toBe('Foreign. High: Mon, Sep 28, 2026, +5. Low: Tue, Sep 29, 2026, −9.');
  expect([0, 1].map(presentBars({ ...figures, muted: true }, 'en').toneOf)).toEqual(['flat', 'flat']);
});

describe('the last value', () => {
  test.each([
    // Instrument, struck, read, now (KST, in 2026).
    ['KOSPI', '09-30 10:15', '09-30 10:15', '09-30 10:16', 'OPEN'],
    ['KOSPI', '09-30 10:15', '09-30 10:15', '09-30 10:18', 'DELAYED'],
    ['KOSPI', '09-30 09:30', '09-30 10:15', '09-30 10:15', 'QUIET'],
    ['KOSPI', '09-30 15:29', '09-30 15:29', '09-30 18:00', 'DELAYED'],
    ['KOSPI', '10-02 15:30', '10-02 16:00', '10-06 08:59', 'CLOSED'],
    ['KOSPI', '10-02 15:30', '10-02 16:00', '10-06 09:03', 'DELAYED'],
    ['KOSPI', '09-30 11:00', '09-30 11:00', '09-30 10:15', 'DELAYED'],
    ['DOW', '09-30 05:00', '09-30 10:15', '09-30 22:29', 'CLOSED'],
    ['DOW', '09-30 23:00', '09-30 23:00', '09-30 23:00', 'OPEN'],
    ['DOW', '11-26 06:00', '11-27 01:00', '11-27 01:00', 'QUIET'],
    ['USDKRW', '09-30 06:39', '09-30 06:42', '09-30 06:42', 'OPEN'],
    ['USDKRW', '09-30 21:00', '09-30 21:00', '09-30 21:05', 'DELAYED'],
    ['USDKRW', '10-17 06:00', '10-17 12:00', '10-18 12:00', 'CLOSED'],
  ] as const)('of %s, struck %s and read %s, is at %s %s', (symbol, struck, read, now, status) => {
    const [asOf, fetchedAt] = [struck, read].map((time) => kstIso(kst(`2026-${time}`)));
    expect(seriesStatus(series(symbol, { asOf, fetchedAt }), kst(`2026-${now}`)).status).toBe(status);
  });

  test('is delayed when nothing says when it was read', () => {
    expect(seriesStatus(series('KOSPI'), kst('2026-09-30 21:00')).status).toBe('DELAYED');
  });

  test('keeps its status until the time given with it', () => {
    fc.assert(
      fc.property(symbols, instants, fc.nat(200), (symbol, readAt, age) => {
        const read = series(symbol, { asOf: kstIso(readAt), fetchedAt: kstIso(readAt) });
        const { status, until } = seriesStatus(read, readAt + age * SECOND);
        fc.pre(until !== Infinity);
        expect(until).toBeGreaterThan(readAt + age * SECOND);
        expect(seriesStatus(read, until - 1).status).toBe(status);
      }),
    );
  });

  test('is asked for again before it turns delayed, shown or not, even if the relay had held it for 15 s', () => {
    fc.assert(
      fc.property(
        symbols,
        instants,
        fc.integer({ min: -400, max: 700 }),
        fc.boolean(),
        fc.boolean(),
        (symbol, near, offset, atOpen, shown) => {
          const askedAt = hoursFrom(marketOf(seriesKind(symbol)), near)[atOpen ? 'start' : 'end'] + offset * SECOND;
          const read = series(symbol, { fetchedAt: kstIso(askedAt - 15 * SECOND) });
          const answeredAt = nextSeriesRefresh(read, askedAt, shown, 1) + 5 * SECOND;
          expect(seriesStatus(read, answeredAt).status).not.toBe('DELAYED');
        },
      ),
      { numRuns: 1000 },
    );
  });
});

test('New York’s hours follow its daylight saving', () => {
  const inNewYork = new Intl.DateTimeFormat('en-GB', { timeZone: 'America/New_York', timeStyle: 'short' });
  const changeovers = ['2026-03-06', '2026-03-09', '2026-10-30', '2026-11-02', '2027-03-12', '2027-03-15'];
  fc.assert(
    fc.property(instants, (at) => {
      const { start, end } = hoursFrom('us', at);
      expect([start, end].map(inNewYork.format)).toEqual(['09:30', '16:00']);
    }),
    { examples: changeovers.map((date) => [kst(`${date} 12:00`)]) },
  );
});
