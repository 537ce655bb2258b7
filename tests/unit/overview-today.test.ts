import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { todaySchema, type Language } from '@/domain/contract';
import { kospiScore } from '@/domain/indicators';
import { kstIso } from '@/domain/time';
import { presentDay, presentToday, type TodayText } from '@/presenters/today';
import { at, linesOf, replyTo } from '@/tests/support/overview';

/** Today at `now`, from the stand-in's replies at `readAt`. */
async function today(readAt: number, fields = {}, now = readAt, language: Language = 'en') {
  const brief = todaySchema.parse({ ...(await replyTo('/today', readAt)), ...fields });
  return presentToday({ brief, indices: await replyTo('/indices', readAt), stocks: [] }, now, language);
}

const cardsOf = (text: TodayText) => [text.market, text.signal, text.semi, text.overnight, text.pivots, text.gauges];
const marked = (text: TodayText) =>
  cardsOf(text).flatMap((card) => linesOf({ ...card, figures: card.figures.filter(({ age }) => age.note) }));

describe('Today follows the clock', () => {
  test.each([
    [at('07:40'), '1 h 20 min', 'signal', 'Korean market', ''],
    [at('09:30', '2026-11-19'), '30 min', 'signal', 'Korean market', ''],
    [at('10:15'), undefined, 'market', 'The market now', 'Past signal'],
    [at('21:00'), undefined, 'market', 'How the day ended', 'Past signal'],
    [at('11:00', '2026-10-03'), '10/6 (Tue) 09:00', 'market', 'Korean market', 'Next session'],
  ])('at %d the bell is %s, %s leads, and nothing is marked', async (now, bell, first, title, timing) => {
    const text = await today(now);
    expect([presentDay(now, 'en').bell?.text, text.order[0], text.market.title, text.signal.timing]).toEqual([
      bell,
      first,
      title,
      timing,
    ]);
    expect(marked(text)).toEqual([]);
  });

  test('after the bell the signal stays what it was, or says that it could not', async () => {
    const moved = { fxPct: 3, kospiScore: 13 };
    expect((await today(at('13:00'), moved)).signal).toMatchObject({ beside: { text: '▲ Up +34' }, footnote: null });
    const { signal } = await today(at('13:00'), { ...moved, openingSignal: null });
    expect(signal.beside).toMatchObject({ text: 'Flat +13', hint: 'Past signal, at the latest KRW/USD' });
  });

  test('oil is its settled move before the open, both while Korea trades, and the running one after', async () => {
    const oilAt = async (time: string) =>
      linesOf((await today(at(time))).overnight).filter((line) => line.includes('oil'));
    expect(await oilAt('07:40')).toEqual(['WTI oil −1.12%']);
    expect(await oilAt('10:15')).toEqual(['WTI oil −1.12%', 'WTI oil +0.61%']);
    expect(await oilAt('16:00')).toEqual(['WTI oil +0.61%']);
  });
});

describe('each figure has its own age', () => {
  test('US indices that missed a session are late with their date, and so is the score', async () => {
    const text = await today(at('07:40'), { usDate: '2026-09-28', usFetchedAt: kstIso(at('21:00', '2026-09-29')) });
    const late = ['Score +34', 'Philadelphia index (SOX) +1.62%', 'S&P 500 +0.84%', 'SOX index +1.62%'];
    expect(marked(text)).toEqual(late.map((line) => `${line} (Delayed 9/29 21:00)`));
    expect([text.signal.timing, text.semi.note, text.semi.figures[1]!.hint]).toEqual([
      'Past signal',
      'US 9/28 close',
      'US 9/29 close',
    ]);
  });

  test('KOSPI’s 10:00 value never stands as the close', async () => {
    const { market } = await today(at('21:00'), { kospiFetchedAt: kstIso(at('10:00')) });
    expect([market.title, market.note, linesOf(market)[0]]).toEqual([
      'Korean market',
      '',
      'KOSPI +0.74% (Delayed 10:00)',
    ]);
  });

  test('a dash has its own reason', async () => {
    const text = await today(at('08:30'), { crowding: null, overheat: null, gone: { crowding: 'BEFORE_OPEN' } });
    expect(marked(text)).toEqual(['Overheating — (Its source gave no figure)', 'Crowding — (Counted from the open)']);
  });

  test('a copy opened days later has nothing current or coloured, and its signal is past', async () => {
    const text = await today(at('10:15'), {}, at('08:00', '2026-10-02'));
    const figures = cardsOf(text).flatMap((card) => card.figures);
    expect(figures.filter(({ age, tone }) => age.state === 'CURRENT' || tone !== 'flat')).toEqual([]);
    expect(marked(text).filter((line) => !line.endsWith('(Delayed 9/30 10:15)'))).toEqual([
      'Crowding — (The day’s total wasn’t read)',
    ]);
    expect(text.signal.timing).toBe('Past signal');
  });

  test('a brief with one read time and no levels keeps its figures, and ages them by that time', () => {
    const fields = {
      kospiPct: 0.74,
      kospiDate: '2026-09-30',
      oilPct: 0.61,
      fxPct: -0.18,
      fetchedAt: kstIso(at('10:15')),
    };
    const sources = { brief: todaySchema.parse({ date: '2026-09-30', ...fields }), indices: undefined, stocks: [] };
    const { market, overnight } = presentToday(sources, at('10:16'), 'en');
    expect([market, overnight].flatMap(linesOf)).toEqual(['KOSPI +0.74%', 'WTI oil +0.61%', 'KRW/USD −0.18%']);
    expect(linesOf(presentToday(sources, at('10:20'), 'en').market)).toEqual(['KOSPI +0.74% (Delayed 10:15)']);
  });
});

describe('the score', () => {
  const signalOf = async (soxPct: number, spxPct: number, fxPct: number, language?: Language) =>
    (await today(at('07:40'), { spxPct, fxPct, semi: { soxPct } }, undefined, language)).signal;

  test('it is that of the inputs shown, and their points add up to it, each within one of its share', async () => {
    const pct = fc.integer({ min: -400, max: 400 }).map((hundredths) => hundredths / 100);
    await fc.assert(
      fc.asyncProperty(pct, pct, pct, async (soxPct, spxPct, fxPct) => {
        const [score, ...inputs] = (await signalOf(soxPct, spxPct, fxPct)).figures;
        expect(score.value).toBe(kospiScore({ soxPct, spxPct, fxPct }));
        expect(inputs.reduce((sum, { points }) => sum + points!.value!, 0)).toBe(score.value);
        inputs.forEach(({ value, points }, index) => {
          const share = (Math.max(-3, Math.min(3, value!)) / 3) * [40, 40, -20][index]!;
          expect(Math.abs(points!.value! - share)).toBeLessThan(1);
        });
      }),
      { seed: 1 },
    );
  });

  test.each([
    [2.28, 0.02, -0.09, 'ko', '미국 반도체가 2.28% 올랐고, 환율은 거의 그대로였습니다.'],
    [0.2, -1.5, 1.3, 'en', 'The S&P 500 fell 1.50%, and KRW/USD rose 1.30%.'],
    [0.05, -0.09, 0, 'en', 'US markets and the exchange rate barely moved.'],
  ] as const)('SOX %d, S&P %d and FX %d read as one sentence in %s', async (sox, spx, fx, language, sentence) => {
    expect((await signalOf(sox, spx, fx, language)).sentence).toBe(sentence);
  });
});

test('KOSPI is placed on its pivots, unless it is from before their basis day', async () => {
  expect((await today(at('10:15'))).pivots.place).toMatchObject({ name: 'R1–R2', kospi: { text: '6,006.25' } });
  expect((await today(at('10:15'), { kospiDate: '2026-09-28' })).pivots.place).toBeNull();
});
