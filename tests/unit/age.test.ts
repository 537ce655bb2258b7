import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ageOf, hoursFrom, isFinal, lastAsLatest, latestHours, mustMoveBy, oldestOf } from '@/domain/age';
import { DAY, formatKst, kstInstant, SECOND } from '@/domain/time';

const kst = (text) => kstInstant(...text.split(' '));
const instant = fc
  .noBias(fc.integer({ min: 0, max: 3 * 365 * 86_400 }))
  .map((seconds) => kst('2025-06-01') + seconds * SECOND);
const wait = fc.oneof(fc.nat(300 * SECOND), fc.nat(5 * DAY));
const kind = fc.constantFrom('quote', 'widget', 'koreanIndex', 'crowding', 'flows', 'yields', 'us', 'fx', 'oil');
const STATES = ['CURRENT', 'LATE', 'GONE'];

describe('a figure’s age', () => {
  it.each([
    ['koreanIndex', '2027-01-08 15:41', '2027-01-11 09:01', 'CURRENT'],
    ['koreanIndex', '2027-01-08 15:41', '2027-01-11 09:03', 'LATE'],
    ['koreanIndex', '2027-01-08 15:31', '2027-01-08 21:00', 'LATE'],
    ['us', '2027-01-06 06:11', '2027-01-06 23:31', 'CURRENT'],
    ['us', '2027-07-07 05:11', '2027-07-07 22:33', 'LATE'],
    ['flows', '2027-01-06 10:30', '2027-01-06 23:59', 'LATE'],
    ['flows', '2027-01-06 10:30', '2027-01-07 00:00', 'GONE'],
    ['flows', '2027-01-06 21:00', '2027-01-08 10:00', 'LATE'],
  ])('%s read at %s is, at %s, %s', (name, read, now, state) => {
    expect(ageOf(name, kst(read), kst(now)).state).toBe(state);
  });

  it('starts current, only ever gets worse, and changes exactly when it said it would', () => {
    fc.assert(
      fc.property(kind, instant, wait, (name, readAt, later) => {
        const rank = (now) => STATES.indexOf(ageOf(name, readAt, now).state);
        const { until } = ageOf(name, readAt, readAt + later);
        expect(rank(readAt)).toBe(0);
        expect(rank(Math.min(until - 1, readAt + 400 * DAY))).toBe(rank(readAt + later));
        if (until < Infinity) expect(rank(until)).toBeGreaterThan(rank(readAt + later));
      }),
    );
  });

  it('is, for a derived figure, that of its worst input', () => {
    fc.assert(
      fc.property(instant, fc.array(fc.tuple(kind, wait), { minLength: 1 }), (now, reads) => {
        const ages = reads.map(([name, ago]) => ageOf(name, now - ago, now));
        expect(oldestOf(ages).state).toBe(STATES.findLast((state) => ages.some((age) => age.state === state)));
      }),
    );
  });

  it('keeps a final close current until its market’s next session', () => {
    fc.assert(
      fc.property(instant, (at) => {
        const { date, end } = latestHours('korea', at);
        const readAt = lastAsLatest('koreanIndex', date);
        const next = hoursFrom('korea', end);
        const states = [next.start, next.end].map((now) => ageOf('koreanIndex', readAt, now).state);
        expect([isFinal('koreanIndex', date, end), isFinal('koreanIndex', date, readAt), ...states]).toEqual([
          false,
          true,
          'CURRENT',
          'LATE',
        ]);
      }),
    );
  });
});

it('gives each market sessions that follow each other, whichever way they are looked for', () => {
  fc.assert(
    fc.property(fc.constantFrom('stocks', 'korea', 'us', 'oil', 'fx'), instant, (market, at) => {
      const latest = latestHours(market, at);
      expect(latest.start).toBeLessThanOrEqual(at);
      expect(hoursFrom(market, at)).toEqual(at < latest.end ? latest : hoursFrom(market, latest.end));
    }),
  );
});

it.each([
  ['while it trades', 'koreanIndex', '2027-01-06 10:00', '2027-01-06', '01-06 10:01'],
  ['in the closing auction', 'koreanIndex', '2027-01-06 15:20', '2027-01-06', '01-06 15:40'],
  ['after the close, since tomorrow may be a holiday', 'koreanIndex', '2027-01-06 15:31', '2027-01-06', 'never'],
  ['over Thanksgiving', 'us', '2026-11-26 06:00', null, '11-27 23:32'],
  ['after a half day', 'us', '2026-11-28 03:00', null, '11-30 23:32'],
  ['past the table of closures', 'us', '2029-03-06 06:00', null, 'never'],
  ['on Saturday morning', 'fx', '2027-01-09 06:00', '2027-01-08', '01-11 09:15'],
])(
  'lets a figure that stands still %s (%s) do so until its market must move',
  (_when, name, since, tradingOn, limit) => {
    const at = mustMoveBy(name, kst(since), tradingOn);
    expect(at === Infinity ? 'never' : formatKst(at, 'MM-DD HH:mm')).toBe(limit);
  },
);
