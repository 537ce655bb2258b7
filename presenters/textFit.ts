// Text is sized by arithmetic, not by measuring, so that a stock is right in its first frame on every platform.

/** Advance widths in ems: exact for the figure face's digits and signs, generous for everything else. */
const WIDTHS: [RegExp, number][] = [
  [/[\d+−]/, 0.647],
  [/[,.: ]/, 0.28],
  [/[ijlrtf/()·’]/, 0.4],
  [/[mwMW%&]/, 1.02],
  [/[a-z–-]/, 0.62],
  [/[A-Z]/, 0.76],
];
/** Hangul, arrows and the dash. */
const FULL_WIDTH = 1.05;

export function textWidth(text: string, fontSize: number): number {
  const ems = (letter: string): number => WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? FULL_WIDTH;
  return [...text].reduce((sum, letter) => sum + ems(letter), 0) * fontSize;
}

/** The largest whole font size, up to `largest`, at which every text fits on one line of `width`. */
export function fitSize(texts: string | string[], width: number, largest: number): number {
  return Math.floor(Math.min(largest, ...[texts].flat().map((text) => width / textWidth(text, 1))));
}

export function lineHeight(fontSize: number): number {
  return Math.round(fontSize * 1.3);
}
