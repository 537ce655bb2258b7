/** Every listed code starts with four digits, which tells it from a word such as KODEX2. */
const WRITTEN_CODE = /\b(?:KR7(\d{4}[\dA-Z]{2})\d{3}|A?(\d{4}[\dA-Z]{2}))\b/g;

/** An ISIN numbers a company's first three preferred shares 1, 2 and 3, where their codes end in 5, 7 and 9. */
function codeOfIsin(part: string): string {
  return part.replace(/[123]$/, (issue) => String(2 * Number(issue) + 3));
}

/** The codes in a text, bare or as other tools write them: A051915, 005930.KS, KR7005930003, 삼성전자(005930). */
export function codesIn(text: string): string[] {
  const matches = text.normalize('NFKC').toUpperCase().matchAll(WRITTEN_CODE);
  return [...matches].map(([, isin, code]) => code ?? codeOfIsin(isin!));
}

/** A spreadsheet takes 005930 for a number, and writes 5930, 5,930 or 5930.0. */
export function codeOfNumber(cell: string): string | undefined {
  const digits = cell.replace(/[.,]00?$/, '').replace(/[\s,.'’]/g, '');
  return /^\d{2,6}$/.test(digits) ? digits.padStart(6, '0') : undefined;
}
