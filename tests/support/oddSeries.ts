import type { SeriesPoint } from '@/domain/contract';
import { calendarDay, shiftDate } from '@/domain/time';

/** One value for each weekday, the last of them on `end`. */
export function weekdayPoints(values: number[], end = '2026-09-30'): SeriesPoint[] {
  const dates: string[] = [];
  for (let date = end; dates.length < values.length; date = shiftDate(date, -1)) {
    if (calendarDay(date).day() % 6 !== 0) dates.push(date);
  }
  return dates.reverse().map((date, index) => ({ date, value: values[index]! }));
}

export function wave(count: number, level = 6000) {
  return Array.from({ length: count }, (_, day) => level * (1 + Math.sin(day / 9) / 25 + Math.sin(day * 1.7) / 120));
}

export const ODD_SERIES = {
  empty: [],
  onePoint: weekdayPoints([6006.25]),
  twoPoints: weekdayPoints([6117.58, 6006.25]),
  flat: weekdayPoints(Array(70).fill(1350)),
  nearlyFlat: weekdayPoints(wave(70).map((value) => 1350 + Math.round(value / 200) / 100)),
  gapped: weekdayPoints(wave(70)).filter((_, day) => day < 22 || day === 36 || day > 48),
  spiked: weekdayPoints(wave(70).map((value, day) => (day === 40 ? value * 9 : value))),
  highBesideLow: weekdayPoints([...wave(68), 9000, 3000]),
  huge: weekdayPoints(wave(270, 120_000).map((value, day) => value * (0.2 + day / 300))),
} satisfies Record<string, SeriesPoint[]>;
