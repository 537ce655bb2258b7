export const THRESHOLD_PCT = { min: 0.1, max: 30 } as const;

export type ThresholdProblem = 'EMPTY' | 'NOT_A_NUMBER' | 'NEGATIVE' | 'TOO_PRECISE' | 'OUT_OF_RANGE';

const TYPED_PERCENT = /^(±|\+\/?-|[+\-−–])?\s*(\d+[.,]?\d*|[.,]\d+)\s*(?:%|퍼센트|프로)?$/;
/** "1,500" reads as fifteen hundred in Korea, so its comma is no decimal mark. */
const THOUSANDS = /^[1-9]\d{0,2},\d{3}$/;

/** A percentage as people type it: `1.5`, `1,5`, `1.5%`, `±1.5`, in any width. Otherwise, what is wrong with it. */
export function parseThreshold(typed: string): number | ThresholdProblem {
  const text = typed.normalize('NFKC').trim();
  if (text === '') return 'EMPTY';
  const [, sign = '', digits] = TYPED_PERCENT.exec(text) ?? [];
  if (digits === undefined) return 'NOT_A_NUMBER';
  if (/^[-−–]/.test(sign)) return 'NEGATIVE';
  const value = Number(digits.replace(',', THOUSANDS.test(digits) ? '' : '.'));
  if (value < THRESHOLD_PCT.min || value > THRESHOLD_PCT.max) return 'OUT_OF_RANGE';
  // Daily changes come in hundredths.
  return value === Number(value.toFixed(2)) ? value : 'TOO_PRECISE';
}
