import type { Headline } from '@/domain/contract';

/** A preferred share's code is its company's with another last character, and headlines name the company. */
export function companyCode(code: string): string {
  return `${code.slice(0, 5)}0`;
}

/** Whether a headline is news of a stock: it names the stock, or a preferred share's company. */
export function isAbout({ codes }: Pick<Headline, 'codes'>, code: string): boolean {
  return codes.includes(code) || codes.includes(companyCode(code));
}

/** Of headlines given newest first, a stock's latest that is not a routine notice. */
export function latestAbout(headlines: readonly Headline[], code: string): Headline | undefined {
  return headlines.find((headline) => !headline.filler && isAbout(headline, code));
}
