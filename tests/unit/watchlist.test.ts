import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { quoteSchema } from '@/domain/contract';
import { STARTER_LISTING } from '@/domain/listing';
import { kstIso, MINUTE } from '@/domain/time';
import {
  codesOf,
  countMovers,
  damagedWatchlistSchema,
  formerPlace,
  sortedItems,
  watchlistSchema,
  withFormerCodes,
} from '@/domain/watchlist';
import { watchlistLayout } from '@/presenters/watchlistLayout';
import { SESSION_TIMES } from '@/server/stand-in/standIn';

import { watchlistOf } from '../support/watchlist';

const CODES = codesOf(STARTER_LISTING.slice(0, 40));

describe('views of the list', () => {
  const now = SESSION_TIMES.REGULAR;
  const quote = (code: string, changePct: number, readAt = now) => [
    code,
    quoteSchema.parse({ code, price: 100, changePct, session: 'REGULAR', fetchedAt: kstIso(readAt) }),
  ];
  const list = watchlistOf(['000270', '005930', '035720', '000660', '035420']);
  const quotes = Object.fromEntries([
    quote('005930', 1),
    quote('035720', 29, now - 5 * MINUTE),
    quote('000660', -2),
    quote('035420', 0),
  ]);

  it.each([
    ['MINE', ['기아', '삼성전자', '카카오', 'SK하이닉스', 'NAVER']],
    ['GAIN', ['삼성전자', 'NAVER', 'SK하이닉스', '카카오', '기아']],
    ['LOSS', ['SK하이닉스', 'NAVER', '삼성전자', '카카오', '기아']],
    ['NAME', ['NAVER', 'SK하이닉스', '기아', '삼성전자', '카카오']],
  ] as const)('sorts by %s, and ranks no late figure among the live ones', (sort, names) => {
    expect(sortedItems(list, sort, quotes, now).map(({ name }) => name)).toEqual(names);
  });

  it('counts only current figures as risers and fallers', () => {
    expect(countMovers(list, quotes, now)).toEqual({ up: 1, down: 1, flat: 1, uncounted: 2 });
    expect(countMovers(list, quotes, now + MINUTE)).toEqual({ up: 0, down: 0, flat: 0, uncounted: 5 });
  });

  it.each([
    [320, 1, 1],
    [390, 2, 1],
    [768, 1, 2],
    [768, 2, 1],
    [1920, 1, 2],
  ])('leaves room for a line at width %i and text size %i, in %i columns', (width, scale, columns) => {
    const layout = watchlistLayout(width, scale);
    expect([layout.columns, layout.lineWidth >= 40]).toEqual([columns, true]);
  });
});

it('deletions undone in any order give back the list', () => {
  const start = CODES.slice(0, 8);
  fc.assert(
    fc.property(fc.shuffledSubarray(start), fc.shuffledSubarray(start, { minLength: 8 }), (deleted, undoOrder) => {
      let [codes, former] = [[...start], [] as string[]];
      for (const code of deleted) {
        former = withFormerCodes(codes, former);
        codes = codes.filter((other) => other !== code);
      }
      for (const code of undoOrder) if (deleted.includes(code)) codes.splice(formerPlace(codes, code, former), 0, code);
      expect(codes).toEqual(start);
    }),
  );
});

it('a damaged list keeps each row that has a code, once and in order, and is whole again', () => {
  const damaged = fc.record({ code: fc.constantFrom(...CODES), name: fc.jsonValue(), addedAt: fc.jsonValue() });
  const lost = fc.constantFrom(null, 7, {}, { code: '12' });
  fc.assert(
    fc.property(fc.array(fc.tuple(damaged, lost), { maxLength: 60, size: 'max' }), (pairs) => {
      const list = damagedWatchlistSchema.parse(pairs.flat());
      expect(codesOf(list)).toEqual([...new Set(pairs.map(([{ code }]) => code))].slice(0, 30));
      expect(watchlistSchema.parse(list).map(({ order }) => order)).toEqual([...list.keys()]);
    }),
  );
});
