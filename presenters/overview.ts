import { gone, isFinal, type Age, type FigureKind, type GoneReason } from '@/domain/age';
import type { Language } from '@/domain/contract';
import type { IsoDate } from '@/domain/time';
import { overviewMessages } from '@/locales/overview';

import { agedFigure, presentAge, type AgeText } from './age';
import { directionOf, formatDay, formatSignedPercent, formatStamp, type Direction } from './format';

/** When, and in which language, a screen is being read. */
export interface Reader {
  now: number;
  language: Language;
}

/** One figure of Today or Flows. */
export interface FigureText {
  label: string;
  hint?: string;
  /** What `text` says, for a bar. Null when it says "—". */
  value: number | null;
  text: string;
  /** After the text, in a smaller face. */
  unit?: string;
  tone: Direction | 'text';
  age: AgeText;
  /** The level that a change led to. */
  level?: string;
  /** Where a tap on it leads. */
  path?: `/quotes?symbol=${string}` | `/stand?code=${string}`;
}

export interface CardText<Figures extends FigureText[] = FigureText[]> {
  title: string;
  /** The day or time that its figures are of. */
  note: string;
  figures: Figures;
}

export interface FigureSource extends Pick<FigureText, 'label' | 'hint' | 'value' | 'unit' | 'level' | 'path'> {
  /** Of its source's last good read. */
  age: Age;
  /** What the relay says of a null value. */
  reason?: GoneReason | null;
  /** A signed percentage, unless set. */
  format?: (value: number) => string;
  /** A level or a share has no direction to be coloured by. */
  tone?: FigureText['tone'];
}

export function presentFigure(source: FigureSource, { now, language }: Reader): FigureText {
  const {
    value,
    age: read,
    reason,
    format = formatSignedPercent,
    tone = directionOf(value),
    level,
    unit,
    ...names
  } = source;
  const age = value === null ? gone(reason ?? read.reason ?? 'NO_DATA') : read;
  return {
    ...names,
    ...(age.state === 'GONE' ? { value: null } : { value, level, unit }),
    ...agedFigure(value === null ? '' : format(value), tone, age),
    age: presentAge(age, now, language),
  };
}

/** The mark that all of a card's figures have in common, so that the card can carry it once. */
export function sharedAge(figures: FigureText[]): AgeText | null {
  const age = figures[0]?.age;
  return age?.note && figures.every((figure) => figure.age.note === age.note) ? age : null;
}

export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Whether a figure was read after its session had ended. */
export function isClose(kind: FigureKind, date: IsoDate, { readAt }: Age): boolean {
  return readAt !== null && isFinal(kind, date, readAt);
}

/** `9/30 close`, or `As of 10:15` for a read from within the session, unless "Delayed" gives that time. */
export function sessionNote(
  date: IsoDate | null,
  age: Age,
  { now, language }: Reader,
  kind: FigureKind = 'koreanIndex',
): string {
  const t = overviewMessages[language];
  if (date === null) return '';
  if (age.readAt === null) return formatDay(date);
  if (isClose(kind, date, age)) return t.atClose(formatDay(date));
  return age.state === 'CURRENT' ? t.asOf(formatStamp(age.readAt, now)) : '';
}

export interface ScreenTimes {
  /** When time alone will change the text. */
  until: number;
  /** The newest read, for the offline bar. */
  updatedAt: number | null;
}

export function timesOf(ages: Age[]): ScreenTimes {
  return {
    until: Math.min(...ages.map(({ until }) => until)),
    updatedAt: Math.max(0, ...ages.map(({ readAt }) => readAt ?? 0)) || null,
  };
}
