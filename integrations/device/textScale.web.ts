const DEFAULT_FONT_SIZE = 16;

export function textScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
}
