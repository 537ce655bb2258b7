import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { colors } from '@/constants/theme';
import { isDelayed } from '@/domain/age';
import { quoteSchema } from '@/domain/contract';
import { phaseAt } from '@/domain/market';
import { DAY, HOUR, kstDate, kstInstant, kstIso, MINUTE, SECOND } from '@/domain/time';
import { nextCardUpdate } from '@/domain/widgets';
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
        expect(shown.delayed).toBe(seenAt >= phaseAt(readAt).end || (trading && seenAt >= readAt + 35 * MINUTE));
        expect(shown.color).toBe(shown.delayed ? colors.flat : colors.up);
        expect([0, ...snapshot.changes]).toContain(shown.from);
        expect(JSON.stringify(snapshot)).not.toContain('null');
      }),
    );
  });

  it('always has its date where it is drawn as a picture', () => {
    expect(stampsOf('staticWidget', quoteAt(at('10:15')), at('10:15'))[0]).toEqual([0, 'Regular 9/30 10:15']);
  });
});

describe('the live card', () => {
  it('never counts as live a quote that the screens call Delayed', () => {
    fc.assert(
      fc.property(instants, seconds(MINUTE), seconds(3 * MINUTE), (readAt, age, wait) => {
        const shown = textAt(present('card', quoteAt(readAt), readAt + age), readAt + age + wait);
        if (isDelayed(quoteAt(readAt), readAt + age + wait)) expect(shown.delayed).toBe(true);
        if (age + wait <= 5 * SECOND) expect(shown.delayed).toBe(false);
      }),
    );
  });

  it('drops its session within seconds of the close if nothing redraws it', () => {
    const snapshot = present('card', quoteAt(at('15:29:55')), at('15:29:55'));
    expect(textAt(snapshot, at('15:30:10')).label).toBe('Delayed');
  });

  it('updates after 10–15 s, after 60 s while Closed, and at a boundary', () => {
    expect([0, 1].map((jitter) => nextCardUpdate(at('10:15'), jitter))).toEqual([at('10:15:10'), at('10:15:15')]);
    expect(nextCardUpdate(at('21:00'), 0.5)).toBe(at('21:01'));
    expect(nextCardUpdate(at('08:59:55'), 0.5)).toBe(at('09:00:01'));
  });
});
