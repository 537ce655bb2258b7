import fc from 'fast-check';
import { expect, test } from 'vitest';

import { quoteSchema } from '@/domain/contract';
import { formatKst, kstInstant, kstIso } from '@/domain/time';
import { SourceError } from '@/server/src/errors';
import { fetchQuoteRows } from '@/server/src/providers/portal/quotes';
import { toDate, toInstant, toNumber } from '@/server/src/providers/portal/values';
import { toQuote, toStoredQuote } from '@/server/src/quotes/storedQuote';

test.each([
  ['248,500', 248500],
  ['+6,028', 6028],
  ['-9.82배', -9.82],
  ['1,238.37배', 1238.37],
  ['14.86%', 14.86],
  ['-0.00', 0],
  [189200.0, 189200],
])('%j reads as %d', (text, number) => expect(toNumber(text)).toBe(number));

test.each(['', ' ', '-', 'N/A', null, undefined, true, '2조 7,633억', '20,248,472백만', '1,23', '0x10', '1e3'])(
  '%j is no number, and never 0',
  (text) => expect(toNumber(text)).toBeNull(),
);

test('any grouped number reads back as itself', () => {
  fc.assert(
    fc.property(fc.integer(), (cents) => {
      expect(toNumber((cents / 100).toLocaleString('en-US'))).toBe(cents / 100);
    }),
  );
});

test('both forms of a time read as the same instant', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1.5e9, max: 2e9 }), (seconds) => {
      const at = seconds * 1000;
      expect([toInstant(kstIso(at)), toInstant(formatKst(at, 'YYYYMMDDHHmmss'))]).toEqual([at, at]);
    }),
  );
});

test("a time needs its zone, and a date stays the exchange's own", () => {
  expect(toInstant('2026-09-15T15:56:03')).toBeNull();
  expect([toDate('2026-11-20T16:00:00-05:00'), toDate('20260231')]).toEqual(['2026-11-20', null]);
});

test('whatever a row holds, it is refused or becomes a quote of the contract', async () => {
  const value = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.integer().map(String), fc.constantFrom('', 'OPEN', '1.5'));
  const fields = [
    ...['stockName', 'stockExchangeType', 'marketStatus', 'localTradedAt', 'compareToPreviousPrice', 'overPrice'],
    ...['closePriceRaw', 'compareToPreviousClosePriceRaw', 'openPriceRaw', 'accumulatedTradingVolumeRaw'],
  ];
  const block = fc.record(Object.fromEntries(fields.map((field) => [field, value])), { requiredKeys: [] });
  const now = kstInstant('2026-09-15', '16:05');

  await fc.assert(
    fc.asyncProperty(block, fc.oneof(block, value), async (row, overMarketPriceInfo) => {
      const portal = { get: async () => ({ datas: [{ ...row, itemCode: '005930', overMarketPriceInfo }] }) };
      const reply = await fetchQuoteRows(portal, ['005930'], () => {});
      expect(reply.rows.length + reply.unreadable.length).toBe(1);
      for (const read of reply.rows) {
        const quote = toQuote(toStoredQuote(read, now));
        expect(quoteSchema.parse(quote)).toEqual(quote);
        expect(Math.min(quote.price!, quote.prevClose ?? 1)).toBeGreaterThan(0);
      }
    }),
  );
  await expect(fetchQuoteRows({ get: async () => null }, ['005930'], () => {})).rejects.toThrow(SourceError);
});
