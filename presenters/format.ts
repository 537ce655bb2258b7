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

/** `1,284만`, `1억` or `12.84M`; small volumes in full. */
export function formatVolume(value: Figure, language: Language): string {
  if (value == null) return MISSING;
  const steps = [...commonMessages[language].volumeUnits, { from: 0, unit: 1, places: 0, suffix: '' }];
  // A step applies once the step below would round up to it.
  const { unit, places, suffix } = steps.find(({ from }, index) => {
    const below = steps[index + 1];
    return !below || roundTo(Math.abs(value) / below.unit, below.places) >= from / below.unit;
  })!;
  return formatNumber(value / unit, places).replace(/\.0+$/, '') + suffix;
}

/** `350만 주` or `3.50M shares`; with `signed`, `+38만 주`. */
export function formatShares(value: Figure, language: Language, signed = false): string {
  if (value == null) return MISSING;
  return (signed && value > 0 ? '+' : '') + commonMessages[language].shares(formatVolume(value, language));
}

/** A signed amount in KRW 100 million: `−1조 4,598억`. English has no word for the unit, so there it is `−14,598`. */
export function formatAmount(value: Figure, language: Language): string {
  if (value == null || language === 'en') return formatSigned(value);
  const amount = roundTo(value);
  const [jo, eok] = [Math.trunc(amount / 1e4), Math.abs(amount % 1e4)];
  if (jo === 0) return `${formatSigned(amount)}억`;
  return `${formatSigned(jo)}조${eok === 0 ? '' : ` ${formatNumber(eok)}억`}`;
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
