import type { NameTick } from '@/domain/chart';
import type { Language } from '@/domain/contract';
import { calendarDay, type IsoDate } from '@/domain/time';
import { chartMessages } from '@/locales/chart';

import { formatDay, formatWeekday } from './format';

/** `2026년 9월 30일 (수)` or `Wed, Sep 30, 2026`. */
export function formatFullDay(date: IsoDate, language: Language): string {
  const t = chartMessages[language];
  return t.withWeekday(calendarDay(date).format(t.patterns.fullDay), formatWeekday(date, language));
}

/** `9/30`, with the year when that is not the year of `seenFrom`. */
export function formatDayFrom(date: IsoDate, seenFrom: IsoDate, language: Language): string {
  const sameYear = date.slice(0, 4) === seenFrom.slice(0, 4);
  return sameYear ? formatDay(date) : calendarDay(date).format(chartMessages[language].patterns.dayOfYear);
}

export function tickNamer(language: Language): NameTick {
  const { patterns } = chartMessages[language];
  return (date, unit) => (unit === 'day' ? formatDay(date) : calendarDay(date).format(patterns[unit]));
}
