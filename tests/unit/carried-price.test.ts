import fc from 'fast-check';
import { expect, test } from 'vitest';

import { phaseAt } from '@/domain/market';
import { carriedPrice, type Venues } from '@/domain/quotes';
import { DAY, kstDate, kstInstant, MINUTE } from '@/domain/time';

const at = (time: string, date = '2026-10-14') => kstInstant(date, time);
const figures = (price: number, tradedAt: number | null) => {
  return { price, change: 1, changePct: 1, open: 1, high: 1, low: 1, volume: 1, status: 'NORMAL' as const, tradedAt };
};

function evening(krx: Partial<Venues['krx']>, nxt: Partial<Venues['nxt']>, now = at('17:00')) {
  const { venue, session } = carriedPrice(
    {
      krx: { ...figures(100, now), state: 'AFTER', ...krx },
      nxt: { ...figures(101, now), session: 'AFTER', isOpen: true, ...nxt },
    },
    phaseAt(now),
  );
  return `${session} ${venue}`;
}

test('with both venues trading, NXT wins whichever stamp is newer', () => {
  expect(evening({}, { tradedAt: at('16:00') })).toBe('AFTER NXT');
  expect(evening({ tradedAt: at('16:00') }, {})).toBe('AFTER NXT');
});

test.each<[string, Partial<Venues['nxt']>]>([
  ['is halted', { status: 'HALTED' }],
  ['has shut', { isOpen: false }],
  ['has had no trade', { volume: 0, open: null, change: 0 }],
  ['still shows its main session', { session: 'REGULAR' }],
])('KRX takes over in the evening when NXT %s', (_name, nxt) => expect(evening({}, nxt)).toBe('AFTER KRX'));

test("KRX's reset before dawn does not take the evening's NXT price away", () => {
  const dawn = at('07:40', '2026-10-15');
  expect(evening({ state: 'PREOPEN' }, { isOpen: false, tradedAt: at('20:00') }, dawn)).toBe('CLOSED NXT');
});

test("yesterday's figures are not live just because the market is open", () => {
  const yesterday = { tradedAt: at('15:30', '2026-10-13') };
  expect(evening({ state: 'REGULAR', ...yesterday }, { session: 'REGULAR' }, at('10:00'))).toBe('CLOSED KRX');
});

test("a live price is always today's, in the calendar's session, from a venue that trades then", () => {
  const minutes = fc.integer({ min: 0, max: (10 * DAY) / MINUTE }).map((minute) => at('00:00') + minute * MINUTE);
  const age = fc.constantFrom(0, 0, MINUTE, DAY, 3 * DAY);
  const state = fc.constantFrom('PREOPEN', 'REGULAR', 'REGULAR_ENDED', 'AFTER', 'AFTER_ENDED', null);
  const nxtSession = fc.constantFrom('PRE', 'REGULAR', 'AFTER', null);

  fc.assert(
    fc.property(minutes, age, age, state, nxtSession, fc.boolean(), (now, krxAge, nxtAge, state, session, isOpen) => {
      const phase = phaseAt(now);
      const krx = { ...figures(100, now - krxAge), state };
      const carried = carriedPrice({ krx, nxt: { ...figures(101, now - nxtAge), session, isOpen } }, phase);
      expect(carried.figures.price).toBe(carried.venue === 'KRX' ? 100 : 101);
      if (carried.session === 'CLOSED') return;
      expect(carried.session).toBe(phase.session);
      expect(kstDate(carried.figures.tradedAt!)).toBe(kstDate(now));
      if (carried.venue === 'NXT')
        expect([session, isOpen, phase.session === 'REGULAR']).toEqual([phase.session, true, false]);
      else expect(state ?? 'REGULAR').toBe(phase.session);
    }),
    { numRuns: 2000 },
  );
});
