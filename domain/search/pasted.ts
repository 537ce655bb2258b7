import type { Stock } from '@/domain/contract';

import { cellsOf, linesOf, separatorOf, SEPARATORS } from './cells';
import { codeOfNumber, codesIn } from './codes';
import { fold } from './fold';
import type { SearchIndex } from './searchIndex';

/** In characters: a few hundred rows of a broker's export. */
export const MAX_PASTE_LENGTH = 20_000;

const CODE_HEADING = /^(?:(?:종목|단축|표준)?코드|종목번호|티커|(?:stock|item)?(?:code|ticker|symbol)s?|isin)$/;
const NAME_HEADING =
  /^(?:(?:한글|관심|보유)?종목(?:약?명|이름)?|(?:회사|기업|상품)명|이름|(?:stock|item|company)?names?|stocks?|company)$/;
const TOTAL = /^(?:[합총소]계|total)$/;

/** One stock that a list asks for. */
export interface ListItem {
  /** As the list has it. */
  text: string;
  stock: Stock | undefined;
  /** The code that was written, which the relay may know though the table does not. */
  code: string | undefined;
}

export interface PastedList {
  /** In the list's order, each once. */
  items: ListItem[];
  /** A table's other columns, such as prices, which can look like codes. */
  unreadColumns: number;
}

/** Only a whole code or name counts, since one tap adds them all. */
function itemOf({ byCode, byName }: SearchIndex, name: string, codeCell: string, mayBeNumber: boolean): ListItem {
  const code = codesIn(codeCell)[0] ?? codesIn(name)[0];
  const padded = mayBeNumber ? codeOfNumber(codeCell) : undefined;
  const stock = byCode.get(code ?? '') ?? byName.get(fold(name)) ?? byCode.get(padded ?? '');
  return { text: name || codeCell, stock, code };
}

function readCells(index: SearchIndex, cells: string[]): ListItem[] {
  const texts = cells.flatMap((cell) => (codesIn(cell).length > 1 ? codesIn(cell) : cell)).filter(fold);
  // Beside names, a short number is more likely a quantity than a code that has lost its zeros.
  const allNumbers = texts.every((text) => /^\d/.test(text));
  return texts.map((text) => itemOf(index, text, text, allNumbers));
}

function headingsOf(line: string): { code: number; name: number; width: number } {
  const cells = cellsOf(line, separatorOf(line)).map(fold);
  const place = (heading: RegExp): number => cells.findIndex((cell) => heading.test(cell));
  return { code: place(CODE_HEADING), name: place(NAME_HEADING), width: cells.filter(Boolean).length };
}

function isHeader(line: string): boolean {
  const { code, name } = headingsOf(line);
  return code >= 0 || name >= 0;
}

function readUnderHeader(index: SearchIndex, header: string, lines: string[]): PastedList {
  const { code, name, width } = headingsOf(header);
  const separator = separatorOf(header);
  const columns = cellsOf(header, separator).length;
  function readLine(line: string): ListItem[] {
    const cells = cellsOf(line, separator);
    // A line typed under the table has no columns, or has stocks beyond them.
    const isRow = cells.length > 1 && !cells.slice(columns).some((cell) => itemOf(index, cell, cell, false).stock);
    if (!isRow) return readCells(index, cellsOf(line, SEPARATORS));
    return [itemOf(index, cells[name] ?? '', cells[code] ?? '', true)];
  }
  const items = lines.flatMap(readLine).filter(({ text }) => fold(text) && !TOTAL.test(fold(text)));
  return { items, unreadColumns: width - [code, name].filter((place) => place >= 0).length };
}

/** Rows of one width are a table, whose stocks are in the columns that hold a name or mostly codes. */
function readWithoutHeader(index: SearchIndex, lines: string[]): PastedList {
  const separator = separatorOf(lines[0] ?? '');
  const rows = lines.map((line) => cellsOf(line, separator));
  const places = [...(rows[0] ?? []).keys()];
  const holdsStocks = (place: number): boolean =>
    rows.some((cells) => index.byName.has(fold(cells[place]!))) ||
    rows.filter((cells) => index.byCode.has(codesIn(cells[place]!)[0] ?? '')).length > rows.length / 2;

  const isTable = rows.length > 1 && places.length > 1 && rows.every((cells) => cells.length === places.length);
  const read = isTable ? places.filter(holdsStocks) : [];
  const texts = read.length > 0 ? rows.flatMap((cells) => read.map((place) => cells[place]!)) : lines;
  const cells = texts.flatMap((text) => cellsOf(text, SEPARATORS));
  return { items: readCells(index, cells), unreadColumns: read.length > 0 ? places.length - read.length : 0 };
}

/** Reads text that names several stocks, or one under a header or in a link. Null for an ordinary query. */
export function readList(index: SearchIndex, text: string): PastedList | null {
  const lines = linesOf(text);
  const header = lines.find((line) => isHeader(line) && headingsOf(line).width > 1);
  // What stands above a header is the sheet's title.
  const body = lines.slice(header ? lines.indexOf(header) : 0).filter((line) => !isHeader(line));
  const { items, unreadColumns } = header ? readUnderHeader(index, header, body) : readWithoutHeader(index, body);
  const least = lines.length > 1 || text.includes('://') ? 1 : 2;
  if (items.length < least) return null;
  const distinct = new Map(items.map((item) => [item.stock?.code ?? item.code ?? fold(item.text), item]));
  return { items: [...distinct.values()], unreadColumns };
}
