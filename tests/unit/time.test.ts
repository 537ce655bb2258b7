import fc from 'fast-check';
import { expect, it } from 'vitest';

import { formatKst, kstDate, kstInstant, kstIso, kstMidnight } from '@/domain/time';

const instant = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
const nearMidnight = fc.integer({ min: -2000, max: 2000 }).map((ms) => kstInstant('2027-01-01') + ms);

it('writes any run of instants as dayjs does', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(instant, nearMidnight)), (instants) => {
      for (const at of instants) {
        expect(kstIso(at)).toBe(formatKst(at, 'YYYY-MM-DDTHH:mm:ss[+09:00]'));
        expect(kstMidnight(at)).toBe(kstInstant(kstDate(at)));
      }
    }),
  );
});
