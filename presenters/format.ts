import type { Language } from '@/domain/contract';
import { roundTo } from '@/domain/numbers';
import { calendarDay, formatKst, kstMidnight, type IsoDate } from '@/domain/time';
import { commonMessages } from '@/locales/common';

export const MISSING = '—';

type Figure = number | null | undefined;

export type Direction = 'up' | 'down' | 'flat';

/** Also the name of its colour. A missing figure is grey, like a flat one. */
export function directionOf(change: Figure): Direction {
  if (!change) return 'flat';
  return change > 0 ? 'up' : 'down';
}

/** `1,238.37`, with a true minus sign. */
export function formatNumber(value: Figure, places = 0): string {
  if (value == null) return MISSING;
  const rounded = roundTo(value, places);
  const digits = Math.abs(rounded)
    .toFixed(places)
    .replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
  return rounded < 0 ? `−${digits}` : digits;
}

/** `+7,540`, `−16,149`, `0`. */
export function formatSigned(value: Figure, places = 0): string {
  return (value != null && roundTo(value, places) > 0 ? '+' : '') + formatNumber(value, places);
}

/** A share, such as `46.47%`. */
export function formatPercent(value: Figure, places = 2): string {
  return value == null ? MISSING : `${formatNumber(value, places)}%`;
}

/** A move, such as `+2.20%`. */
export function formatSignedPercent(value: Figure): string {
  return value == null ? MISSING : `${formatSigned(value, 2)}%`;
}

const ARROWS: Record<Direction, string> = { up: '▲ ', down: '▼ ', flat: '' };

/** `▲ 6,000`, `▼ 9,000`, `0`. */
export function formatChange(value: Figure, places = 0): string {
  if (value == null) return MISSING;
  return ARROWS[directionOf(roundTo(value, places))] + formatNumber(Math.abs(value), places);
}

/** `1,284만` or `12.84M`; small volumes in full. */
export function formatVolume(value: Figure, language: Language): string {
  if (value == null) return MISSING;
  const step = commonMessages[language].volumeUnits.find(({ from }) => value >= from);
  return step ? formatNumber(value / step.unit, step.places) + step.suffix : formatNumber(value);
}

/** `9/29`, in both languages. */
export function formatDay(date: IsoDate | null | undefined): string {
  return date ? calendarDay(date).format('M/D') : MISSING;
}

export function formatWeekday(date: IsoDate, language: Language): string {
  return commonMessages[language].weekdays[calendarDay(date).day()] ?? '';
}

/** A KST time, with its date when that is not today: `10:15` or `9/29 20:00`. */
export function formatStamp(at: number, now: number, pattern = 'HH:mm'): string {
  return formatKst(at, kstMidnight(at) === kstMidnight(now) ? pattern : `M/D ${pattern}`);
}
