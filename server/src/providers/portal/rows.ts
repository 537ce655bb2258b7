import { readRows, type Fields } from './values';
import { messageOf, SourceError } from '../../errors';
import type { Warn } from '../../health';

/** A field without which its row says nothing. The error names it, so a change in the portal's shape can be traced. */
export function required<T>(row: Fields, key: string, parse: (value: unknown) => T | null): T {
  const value = parse(row[key]);
  if (value === null) throw new SourceError(`${key} is ${key in row ? 'unreadable' : 'missing'}`);
  return value;
}

/** As `readRows`, for a reader that throws on a row that it cannot use. */
export function readWholeRows<T>(list: unknown, what: string, warn: Warn, read: (row: Fields) => T): T[] {
  return readRows(list, what, warn, (row, miss) => {
    try {
      return read(row);
    } catch (error) {
      return miss(messageOf(error));
    }
  });
}
