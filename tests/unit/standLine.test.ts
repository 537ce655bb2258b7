import fc from 'fast-check';
import { expect, test } from 'vitest';

import { quoteSchema } from '@/domain/contract';
import { extendLine, isWhole, lineFromBars } from '@/domain/intraday';
import { sessionAt } from '@/domain/market';
import { pivotBasisDate } from '@/domain/pivots';
import { nextLadderRefresh, nextLineFill } from '@/domain/stand';
import { formatKst, kstInstant, kstIso, MINUTE } from '@/domain/time';
import { drawLine, presentLine } from '@/presenters/intraday';

const at = (time, date = '2026-09-30') => kstInstant(date, time);
const stock = { code: '005930', venue: 'KRX' } as const;
const quote = (read, price, fields = {}) =>
  quoteSchema.parse({
    ...stock,
    price,
    volume: 1,
    session: sessionAt(read),
    asOf: kstIso(read),
    fetchedAt: kstIso(read),
    ...fields,
  });
const bars = (closes) => Object.entries<number>(closes).map(([time, close]) => ({ at: at(time), close }));
const lineAt = (time, closes) => lineFromBars(stock, { KRX: bars(closes) }, at(time));
const told = ({ points }) => points.map(({ time, price }) => `${time} ${price}`);

test('a line grown from quotes is the line filled from bars, however thinly the stock trades', () => {
  const trades = fc.uniqueArray(fc.tuple(fc.nat(59), fc.integer({ min: 1, max: 5 })), {
    selector: ([minute]) => minute,
  });
  fc.assert(
    fc.property(trades, (traded) => {
      const KRX = traded
        .map(([minute, close]) => ({ at: at('14:31') + minute * MINUTE, close }))
        .sort((a, b) => a.at - b.at);
      let line = lineAt('14:30', {});
      for (let read = at('14:31:30'); read < at('15:33'); read += MINUTE) {
        const last = KRX.findLast((bar) => bar.at <= read);
        line = extendLine(line, quote(read, last?.close ?? 3, { volume: last ? 1 : 0 }));
      }
      expect(line).toEqual(lineFromBars(stock, { KRX }, at('15:32:30')));
    }),
    { numRuns: 60 },
  );
});

test('an outage leaves its marks out, and the line stays in need of filling', () => {
  const line = [at('09:17'), at('09:20')].reduce(
    (held, read) => extendLine(held, quote(read, 7)),
    lineAt('09:06', { '09:00': 5 }),
  );
  expect(told(line)).toEqual(['09:00 5', '09:05 5', '09:20 7']);
  expect(isWhole(line, at('09:20'))).toBe(false);
  const { path } = drawLine(
    { ...line, base: null },
    (share) => share * 390,
    (price) => price,
  );
  expect(path).toBe('M0 5h0L5 5M20 7h0');
});

test('the pre-market stays until the first regular trade replaces it', () => {
  const pre = lineFromBars(stock, { NXT: bars({ '08:44': 5 }) }, at('08:59'));
  const waiting = extendLine(pre, quote(at('09:00:02'), 5, { venue: 'NXT', session: 'CLOSED' }));
  expect(told(waiting)).toEqual(['08:45 5', '08:50 5']);
  const opened = extendLine(waiting, quote(at('09:02'), 6));
  expect([told(opened), isWhole(opened, at('09:02'))]).toEqual([['09:02 6'], true]);
});

test('a late closing auction is the close, and an ETF gets no evening', () => {
  let line = lineAt('15:36', { '15:19': 5, '15:33': 6 });
  for (const time of ['15:40', '20:01']) line = extendLine(line, quote(at(time), 6, { session: 'CLOSED' }));
  expect(told(line)).toEqual(['15:20 5', '15:25 5', '15:30 6']);
});

test('an evening never mixes venues', () => {
  const line = extendLine(lineAt('16:06', { '15:30': 5, '16:00': 6 }), quote(at('16:07'), 9, { venue: 'NXT' }));
  expect([told(line), isWhole(line, at('16:07'))]).toEqual([['15:30 5', '16:07 9'], false]);
});

test('the line that is shown ends at the price beside it, and is redrawn only when it changes', () => {
  const line = lineAt('09:06:05', { '09:00': 5, '09:06': 8 });
  expect(told(presentLine(line, quote(at('09:05:59'), 7))!)).toEqual(['09:00 5', '09:05 7']);
  expect(extendLine(line, quote(at('09:06:12'), 8)).points).toBe(line.points);
});

test('ladders are asked for once after 20:00 and once after 08:00, and not over a weekend', () => {
  let askedAt = at('10:00', '2026-10-15');
  const times = Array.from({ length: 4 }, () => {
    askedAt = nextLadderRefresh({ basisDate: pivotBasisDate(askedAt) }, askedAt, 0.5);
    return formatKst(askedAt, 'ddd HH:mm');
  });
  expect(times).toEqual(['Thu 20:01', 'Fri 08:01', 'Fri 20:01', 'Mon 08:01']);
});

test.each([
  ['the roll', (turn) => nextLadderRefresh({ basisDate: '2026-09-29' }, at('19:00'), turn)],
  ['an outage', (turn) => nextLineFill(lineAt('10:00', {}), at('10:30:04'), at('09:00'), turn)],
])('after %s no second has more than a sixtieth of the phones', (_, askAt) => {
  const seconds = new Map();
  for (let phone = 0; phone < 6000; phone++) {
    const second = Math.floor(askAt((phone + 0.5) / 6000) / 1000);
    seconds.set(second, (seconds.get(second) ?? 0) + 1);
  }
  expect(Math.max(...seconds.values())).toBeLessThanOrEqual(100);
});
