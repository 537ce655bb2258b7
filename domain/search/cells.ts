import { codesIn } from './codes';

/** A table uses the first of these that it holds, since its cells may hold the later ones: 1,234 and 2027/01/06. */
export const SEPARATORS = '\t;|,/、';

const LINK = /\b[a-z]{2,20}:\/\/\S+/gi;
const BULLET = /^(?:\d{1,3}[.)]\s+|[•*-]\s*)(?=\D|\d{4})/;

/** The lines that hold something. A link, such as a shared list's, stands for the codes in it. */
export function linesOf(text: string): string[] {
  return text
    .replace(/[，；／]/g, (wide) => wide.normalize('NFKC'))
    .replace(LINK, (link) => codesIn(link.replace(/%[\dA-F]{2}/gi, ' ')).join(' '))
    .replace(/"[^"]*"/g, (quoted) => quoted.replace(/[\r\n]+/g, ' '))
    .split(/[\r\n\u2028]+/)
    .filter((line) => cellsOf(line, SEPARATORS).some(Boolean));
}

export function separatorOf(line: string): string {
  return (
    [...SEPARATORS].find((separator) => line.includes(separator) && cellsOf(line, separator).length > 1) ?? SEPARATORS
  );
}

/** Splits at any of the separators, except within quotes. */
export function cellsOf(line: string, separators: string): string[] {
  const cells = `${line}${separators[0]}`.matchAll(new RegExp(`( *"[^"]*" *|[^${separators}]*)[${separators}]`, 'g'));
  return [...cells].map(([, cell]) => cell!.replace(/"/g, '').trim().replace(BULLET, ''));
}
