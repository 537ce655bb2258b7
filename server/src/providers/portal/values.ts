import { dateSchema } from '@/domain/contract';
import { kstInstant, type IsoDate } from '@/domain/time';

import { SourceError } from '../../errors';
import type { Warn } from '../../health';

export type Fields = Record<string, unknown>;

/** `248,500`, `+6,028`, `238.26배`, `14.86%`. Amounts with a scale word (`2조 7,633억`) do not match. */
const NUMBER = /^([+-]?(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?)[배%원]?$/;
const ISO_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

/** Anything but an object reads as one with no fields. */
export function fieldsOf(value: unknown): Fields {
  return typeof value === 'object' && value !== null ? (value as Fields) : {};
}

/** The ways in which the portal says "no value", as opposed to a field that is absent or malformed. */
export function isBlank(value: unknown): boolean {
  return value === null || value === '' || value === '-' || value === 'N/A';
}

/** Null, never 0, for `""`, `"-"`, `"N/A"` and whatever else is not a number. */
export function toNumber(value: unknown): number | null {
  const number = typeof value === 'string' ? Number(NUMBER.exec(value.trim())?.[1]?.replaceAll(',', '')) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number + 0 : null;
}

/** For prices, where the portal writes 0 for "none". */
export function toPositive(value: unknown): number | null {
  const number = toNumber(value);
  return number !== null && number > 0 ? number : null;
}

export function toText(value: unknown): string | null {
  return (typeof value === 'string' && value.trim()) || null;
}

/** The exchange's own date, from `20260915`, `20260915153000` or the start of an ISO time. */
export function toDate(value: unknown): IsoDate | null {
  const date = /^(\d{4})-?(\d\d)-?(\d\d)/
    .exec(toText(value) ?? '')
    ?.slice(1)
    .join('-');
  return date && dateSchema.safeParse(date).success ? date : null;
}

/** Epoch milliseconds, from an ISO time with an offset or from `YYYYMMDDHHmmss` in KST. */
export function toInstant(value: unknown): number | null {
  const text = toText(value) ?? '';
  const date = /^\d{14}$/.test(text) && toDate(text);
  if (date) return kstInstant(date, text.slice(8).replace(/(..)(..)(..)/, '$1:$2:$3')) || null;
  return (ISO_INSTANT.test(text) && Date.parse(text)) || null;
}

/** `YYYYMMDD`, as the portal's queries take it. */
export function compactDate(date: IsoDate): string {
  return date.replaceAll('-', '');
}

/** Records that a field is absent or malformed. */
export type Miss = (field: string) => null;

/** Gathers such fields, to name them at the end of a warning. */
export function missedFields(): { miss: Miss; named(): string } {
  const fields = new Set<string>();
  return {
    miss: (field) => (fields.add(field), null),
    named: () => (fields.size > 0 ? ` (missing or malformed: ${[...fields].join(', ')})` : ''),
  };
}

/**
 * Reads a list row by row. A row that `read` gives null for costs that row and a warning.
 * Throws when it is no list, or has rows and none of them can be read. An empty list gives an empty one.
 */
export function readRows<T>(list: unknown, what: string, warn: Warn, read: (row: Fields, miss: Miss) => T | null): T[] {
  if (!Array.isArray(list)) throw new SourceError(`the reply has no list of ${what}`);
  const { miss, named } = missedFields();
  const rows = list.map((row) => read(fieldsOf(row), miss)).filter((row) => row !== null);
  const lost = list.length - rows.length;
  if (lost > 0 && rows.length === 0) throw new SourceError(`none of the ${what} could be read${named()}`);
  if (lost > 0) warn(`${lost} of ${list.length} ${what} could not be read${named()}`);
  else if (named()) warn(`some ${what} were read only in part${named()}`);
  return rows;
}
