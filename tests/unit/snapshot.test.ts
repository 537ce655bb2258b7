import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { colors } from '@/constants/theme';
import { quoteAge } from '@/domain/age';
import { quoteSchema } from '@/domain/contract';
import { phaseAt } from '@/domain/market';
import { DAY, HOUR, kstDate, kstInstant, kstIso, MINUTE, SECOND } from '@/domain/time';
import { nextCardUpdate, stocksOn, stocksOnAny, WIDGET_ROWS } from '@/domain/widgets';
import { presentSnapshot, type Surface } from '@/presenters/snapshot';

const STOCK = { code: '005930', name: '삼성전자' };
const at = (time: string, date = '2026-09-30') => kstInstant(date, time);

function quoteAt(readAt: number, fields = {}) {
  const { session, latest } = phaseAt(readAt);
  const stamps = { asOf: kstIso(Math.min(readAt, latest.end)), fetchedAt: kstIso(readAt) };
  return quoteSchema.parse({ ...STOCK, price: 71_200, change: 400, changePct: 0.56, session, ...stamps, ...fields });
}

function present(surface: Surface, quote, now: number) {
  const quotes = { [STOCK.code]: quote };
  return presentSnapshot({ surface, stocks: [STOCK], quotes, sample: false, now, language: 'en' });
}

const stampsOf = (surface: Surface, quote, now: number) =>
  present(surface, quote, now).rows[0].looks.map(({ from, label, time }) => [from, `${label} ${time}`]);

const textAt = ({ rows }, time: number) => rows[0].looks.findLast(({ from }) => from <= time);
const seconds = (most: number) => fc.nat(most / SECOND).map((count) => count * SECOND);
const instants = seconds(14 * DAY).map((offset) => at('00:00', '2026-09-20') + offset);

describe('a widget’s text', () => {
  it('follows the watchlist, whatever the quotes hold', () => {
    const now = at('10:15');
    const stocks = [{ code: '000660', name: 'SK하이닉스' }, STOCK];
    const quotes = { '005930': quoteAt(now), '035420': quoteAt(now, { code: '035420' }) };
    const { rows } = presentSnapshot({ surface: 'widget', stocks, quotes, sample: true, now, language: 'ko' });
    expect(rows).toMatchObject([
      { code: '000660', sample: '', looks: [{ name: 'SK하이닉스', price: '—', label: '시세 없음', time: '' }] },
      { code: '005930', sample: '샘플 데이터' },
    ]);
  });

  it('keeps the evening’s last price overnight, dated from midnight and Delayed from the next open', () => {
    expect(stampsOf('widget', quoteAt(at('21:00')), at('21:00'))).toEqual([
      [0, 'Closed 20:00'],
      [at('00:00', '2026-10-01'), 'Closed 9/30 20:00'],
      [at('08:00', '2026-10-01'), 'Delayed 9/30 20:00'],
    ]);
  });

  it('shows a halt beside the session, and a dash for a missing field', () => {
    const quote = quoteAt(at('16:00'), { status: 'HALTED', changePct: null });
    expect(textAt(present('widget', quote, at('16:00')), 0)).toMatchObject({ label: 'Halted · After', changePct: '—' });
  });

  it('shows a pause beside the session, with the price still live', () => {
    const shown = textAt(present('widget', quoteAt(at('10:15'), { status: 'PAUSED' }), at('10:15')), 0);
    expect(shown).toMatchObject({
      label: expect.stringMatching(/paused · Regular$/i),
      price: '71,200',
      color: colors.up,
    });
  });

  it('is Delayed from the start for a read with no time, or one from the future', () => {
    for (const quote of [quoteAt(at('10:15'), { asOf: null, fetchedAt: null }), quoteAt(at('11:15'))]) {
      expect(textAt(present('widget', quote, at('10:15')), 0)).toMatchObject({ delayed: true, color: colors.flat });
    }
  });

  it('stays true however much later it is read', () => {
    const later = fc.oneof(seconds(HOUR), seconds(5 * DAY));
    fc.assert(
      fc.property(instants, seconds(HOUR), later, (readAt, age, wait) => {
        const [quote, seenAt] = [quoteAt(readAt), readAt + age + wait];
        const snapshot = present('widget', quote, readAt + age);
        const shown = textAt(snapshot, seenAt);
        expect(shown.time.includes('/')).toBe(kstDate(Date.parse(quote.asOf!)) !== kstDate(seenAt));
        const trading = quote.session !== 'CLOSED';
        expect(shown.delayed).toBe(seenAt >= phaseAt(readAt).end || (trading && seenAt > readAt + 35 * MINUTE));
        expect(shown.color).toBe(shown.delayed ? colors.flat : colors.up);
        expect([0, ...snapshot.changes]).toContain(shown.from);
        expect(JSON.stringify(snapshot)).not.toContain('null');
      }),
    );
  });

  it('always has its date where only the app can redraw it', () => {
    expect(stampsOf('staticWidget', quoteAt(at('10:15')), at('10:15'))[0]).toEqual([0, 'Regular 9/30 10:15']);
  });
});

describe('a widget’s stocks', () => {
  const listOf = (codes: Iterable<string>) => [...codes].map((code) => ({ code }));

  it.each([
    ['medium', '', 'ABCD'],
    ['small', 'E', 'E'],
    ['medium', 'FB', 'BF'],
    ['small', 'x', 'A'],
    ['medium', 'AxF', 'ABF'],
  ] as const)('on a %s one with “%s” chosen from ABCDEF are %s', (size, chosen, shown) => {
    expect(stocksOn(size, listOf('ABCDEF'), [...chosen])).toEqual(listOf(shown));
  });

  it('fit it, hold all that is chosen and saved, and are among those that the app prepares', () => {
    const codes = [...'abcdefghijklmnopqrstuvwxyz0123'];
    const sizes = fc.constantFrom(...Object.entries(WIDGET_ROWS));
    fc.assert(
      fc.property(sizes, fc.shuffledSubarray(codes), fc.shuffledSubarray(codes), ([size, room], saved, wanted) => {
        const [list, chosen] = [listOf(saved), wanted.slice(0, room)];
        const shown = stocksOn(size, list, chosen);
        expect(shown).toHaveLength(Math.min(list.length, chosen.length || room));
        expect(shown).toEqual(expect.arrayContaining(list.filter(({ code }) => chosen.includes(code))));
        expect(stocksOn(size, stocksOnAny(list, { 7: chosen }), chosen)).toEqual(shown);
      }),
    );
  });
});

describe('the live card', () => {
  it('is Delayed exactly when the screens are, though nothing redraws it', () => {
    fc.assert(
      fc.property(instants, seconds(MINUTE), seconds(3 * MINUTE), (readAt, age, wait) => {
        const shown = textAt(present('card', quoteAt(readAt), readAt + age), readAt + age + wait);
        expect(shown.delayed).toBe(quoteAge(quoteAt(readAt), readAt + age + wait).state !== 'CURRENT');
      }),
    );
  });

  it('drops its session 30 s after its last read before the close', () => {
    const snapshot = present('card', quoteAt(at('15:29:55')), at('15:29:55'));
    expect(textAt(snapshot, at('15:30:26')).label).toBe('Delayed');
  });

  it('updates after 10–15 s, after 60 s while Closed, and at its turn after a boundary', () => {
    expect([0, 1].map((jitter) => nextCardUpdate(at('10:15'), at('10:15'), 0, jitter))).toEqual([
      at('10:15:10'),
      at('10:15:15'),
    ]);
    expect(nextCardUpdate(at('21:00:20'), at('21:00'), 0, 0.5)).toBe(at('21:01'));
    const atTheBell = [0, 1].map((turn) => nextCardUpdate(at('08:59:58'), at('08:59:58'), turn, 0.5));
    expect(atTheBell).toEqual([at('09:00:01'), at('09:00:08')]);
  });
});
