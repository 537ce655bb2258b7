import { describe, expect, test } from 'vitest';

import { flowsSchema, type Language } from '@/domain/contract';
import { kstIso } from '@/domain/time';
import { presentFlows, presentStockFlows } from '@/presenters/flows';
import { at, linesOf, replyTo } from '@/tests/support/overview';

/** KOSPI's flows at `now`, from the stand-in's reply at `readAt`. */
async function flows(readAt: number, fields = {}, now = readAt, language: Language = 'en') {
  const text = presentFlows(
    flowsSchema.parse({ ...(await replyTo('/flows', readAt)), ...fields }),
    'KOSPI',
    now,
    language,
  );
  return { ...text.market!, leading: text.leading };
}

test('amounts read in 조 and 억, under who bought and sold, and all bars share the largest as their scale', async () => {
  const { net, scale } = await flows(
    at('21:00'),
    { foreignNet: -14598, instNet: 7540, indivNet: 6028, progNonArb: -20000 },
    undefined,
    'ko',
  );
  expect(linesOf(net)).toEqual(['외국인 −1조 4,598억', '기관 +7,540억', '개인 +6,028억']);
  expect([net.sentence, net.note, scale]).toEqual([
    '기관과 개인이 순매수, 외국인이 순매도했습니다.',
    '9/30 마감',
    20000,
  ]);
});

test('a day that still trades is in no run, and the total says that it has one', async () => {
  const hints = async (time: string) => {
    const { net, foreign } = await flows(at(time));
    return [...net.figures, ...foreign.figures].map(({ hint }) => hint);
  };
  expect(await hints('16:00')).toEqual([
    'Sold 2 days running · to 9/29',
    'Sold 2 days running · to 9/29',
    'Bought 2 days running · to 9/29',
    'With 9/30 so far',
  ]);
  expect(await hints('21:00')).toEqual([undefined, 'Sold 3 days running', undefined, undefined]);
});

test('days later, a copy saved in the evening is late, and one saved mid-session keeps only its whole days', async () => {
  const later = at('10:00', '2026-10-02');
  expect(linesOf((await flows(at('21:00'), {}, later)).foreign)).toEqual(['20-day total +8,650 (Delayed 9/30 21:00)']);
  const { net, program, breadth, foreign } = await flows(at('10:15'), {}, later);
  const lines = [net, program, breadth, foreign].flatMap(linesOf);
  expect(lines.filter((line) => !line.endsWith('— (The day’s total wasn’t read)'))).toEqual([]);
  expect([net.sentence, net.figures[0]!.hint, foreign.days.at(-1)!.date]).toEqual([null, undefined, '2026-09-29']);
});

test('a holiday that only the relay knows of is no gap', async () => {
  const days = { foreign20: [1, 2, 3418], foreign20Dates: ['2026-09-23', '2026-09-28', '2026-09-30'] };
  const { net, foreign } = await flows(at('21:00'), days);
  expect([net.figures[0]!.hint, ...linesOf(foreign)]).toEqual(['Bought 3 days running', '3-day total +3,421']);
});

test('a spread whose yields are of different times says so, and costs nothing else', async () => {
  const { leading } = await flows(at('10:15'), { latestRateGap: null, gone: { rateGap: 'MIXED_TIMES' } });
  expect(linesOf(leading)).toEqual(['Credit spread 0.580', '10Y–2Y rate gap — (Its inputs are from different times)']);
});

describe('from a relay with only the first release’s fields', () => {
  const now = at('10:15');
  const series = { foreign20: [100, 200, -300], foreign20Dates: ['2026-09-28', '2026-09-29', '2026-09-30'] };
  const reply = {
    date: '2026-09-30',
    foreignNet: 50,
    ...series,
    rateGap: 0.31,
    indicatorDate: '2026-09-29',
    fetchedAt: kstIso(now),
  };
  const shown = (fields = {}) => presentFlows(flowsSchema.parse({ ...reply, ...fields }), 'KOSPI', now, 'en');

  test('KOSPI’s figures are never shown as KOSDAQ’s', () => {
    expect(presentFlows(flowsSchema.parse(reply), 'KOSDAQ', now, 'en').market).toBeNull();
  });

  test('today’s bar is the figure above it, and a gap leaves no total and no bars', () => {
    expect(shown().market!.foreign).toMatchObject({ days: [{}, {}, { value: 50 }], figures: [{ text: '+350' }] });
    const { foreign } = shown({ foreign20Dates: ['2026-09-22', '2026-09-23', '2026-09-30'] }).market!;
    expect([foreign.days, linesOf(foreign)]).toEqual([[], ['3-day total — (A trading day is missing)']]);
  });

  test('a spread whose date has fallen behind is late', () => {
    expect(linesOf(shown().leading)[1]).toBe('10Y–2Y rate gap 0.310');
    expect(linesOf(shown({ indicatorDate: '2026-09-23' }).leading)[1]).toBe('10Y–2Y rate gap 0.310 (Delayed)');
  });
});

test('a stock’s total and run stop at a gap, and one that ends early says when', () => {
  const now = at('10:15', '2026-10-02');
  const stock = (name: string, dates: string[]) => {
    const days = dates.map((date) => ({ date: `2026-${date}`, foreignNet: -502_000, instNet: 9e5, indivNet: 0 }));
    return { code: '005930', name, flows: { code: '005930', days, fetchedAt: kstIso(now) } };
  };
  const stocks = [
    stock('whole', ['09-23', '09-28', '09-29', '09-30', '10-01']),
    stock('gap', ['09-22', '09-23', '09-28', '09-30', '10-01']),
    stock('early', ['09-21', '09-22', '09-23', '09-28', '09-29']),
    { code: '000660', name: 'none', flows: undefined },
  ];
  const card = presentStockFlows({ stocks, investor: 'foreignNet', sessions: [] }, now, 'ko');
  expect(linesOf(card)).toEqual([
    'whole −251만',
    'gap — (빠진 거래일 있음)',
    'early −251만',
    'none — (제공처에서 받지 못함)',
  ]);
  expect(card.figures.map(({ hint }) => hint)).toEqual([
    '5일 연속 순매도',
    '2일 연속 순매도',
    '5일 연속 순매도 · 9/29까지',
    '',
  ]);
  expect([card.note, card.figures[0]!.scale]).toEqual(['최근 5일 합계 · 10/1까지', 9e5]);
});
