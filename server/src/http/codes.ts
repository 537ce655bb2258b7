import * as z from 'zod/mini';

import { MAX_CODES, parseCode } from '@/domain/contract';

const CLEAN_LIST = /^[0-9A-Z]{6}(?:,[0-9A-Z]{6})*$/;
const CODE_AND_COMMA = 7;
/** Room for a full list with spaces and repeats. */
const LONGEST_LIST = 1000;

/** Several times faster than `split`. */
function cutCleanList(list: string): string[] {
  const codes: string[] = [];
  for (let at = 0; at < list.length; at += CODE_AND_COMMA) codes.push(list.slice(at, at + CODE_AND_COMMA - 1));
  return codes;
}

/** The codes, or what is wrong with the list. */
function readCodes(list: string, most: number): string[] | string {
  const tooMany = `give at most ${most === 1 ? 'one code' : `${most} codes`}`;
  if (list.length > LONGEST_LIST) return `is too long: ${tooMany}`;
  if (list.length < most * CODE_AND_COMMA && CLEAN_LIST.test(list)) return cutCleanList(list);
  const typed = list
    .normalize('NFKC')
    .split(',')
    .filter((part) => part.trim());
  const bad = typed.find((part) => !parseCode(part));
  if (bad) return `"${bad.trim().slice(0, 20)}" is not a stock code, which is six characters of 0-9 and A-Z`;
  const distinct = [...new Set(typed.map((part) => parseCode(part)!))];
  if (distinct.length === 0) return 'give a stock code, such as 005930';
  return distinct.length > most ? `${tooMany}, not ${distinct.length}` : distinct;
}

/** A query parameter of up to `most` stock codes, split by commas, in any case or width. */
export function codesParameter(most = MAX_CODES): z.ZodMiniType<string[], string> {
  const text = z.string({ error: 'give this parameter once, with a stock code such as 005930' });
  return z.pipe(
    text.register(z.globalRegistry, {
      description: most === 1 ? 'A stock code' : `1 to ${most} codes, split by commas`,
    }),
    z.transform((list, context) => {
      const codes = readCodes(list, most);
      if (typeof codes !== 'string') return codes;
      context.issues.push({ code: 'custom', input: list, message: codes });
      return z.NEVER;
    }),
  );
}
