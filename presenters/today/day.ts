import type { Language } from '@/domain/contract';
import { dayPartAt, nextBell } from '@/domain/overview';
import { formatKst, kstDate, MINUTE } from '@/domain/time';
import { todayMessages } from '@/locales/today';

import { formatDay, formatWeekday } from '../format';

export interface DayText {
  title: string;
  date: string;
  part: string;
  /** The time to the bell or, on a closed day, the next open. */
  bell: { label: string; text: string } | null;
  /** When the countdown next changes. */
  until: number;
}

/** What Today says by the calendar alone, so also with no brief. */
export function presentDay(now: number, language: Language): DayText {
  const t = todayMessages[language];
  const dayOf = (at: number): string => `${formatDay(kstDate(at))} (${formatWeekday(kstDate(at), language)})`;
  const [part, opensAt] = [dayPartAt(now), nextBell(now)];
  const time = formatKst(opensAt, 'HH:mm');
  const day = { title: t.title, date: dayOf(now), part: t.dayPart[part], bell: null, until: Infinity };
  if (part === 'CLOSED_DAY') return { ...day, bell: { label: t.bell.next, text: `${dayOf(opensAt)} ${time}` } };
  if (part !== 'BEFORE_OPEN') return day;
  const minutes = Math.ceil((opensAt - now) / MINUTE);
  const bell = { label: t.bell.today(time), text: t.bell.wait(Math.floor(minutes / 60), minutes % 60) };
  return { ...day, bell, until: opensAt - (minutes - 1) * MINUTE };
}
