import { isDelayed, quoteAge } from '@/domain/age';
import type { Language, Quote } from '@/domain/contract';
import { sessionAt } from '@/domain/market';
import { clamp } from '@/domain/numbers';

import { presentAge } from './age';
import { presentLadder, type LadderState } from './ladder';
import { presentQuote, type QuoteText } from './quote';
import type { StandFrame } from './standLayout';

export interface BoardLayout {
  hasStripRow: boolean;
  pageSize: number;
  columnGap: number;
  /** Low: the % is beside the name and the line beside the price. High: the line has a row of its own. */
  tile: { width: number; height: number; priceSize: number; shape: 'low' | 'usual' | 'high' };
}

/** The size of a price that can be read from a metre on a phone. */
const READABLE_PRICE = 42;
/** What a tile of each shape needs, as multiples of its price's size. */
const NEEDS = { low: { width: 6.8, height: 2.25 }, usual: { width: 4.4, height: 2.65 } };
const HIGH_TILE = 3.6;

function tileOf(width: number, height: number): BoardLayout['tile'] {
  const fit = (shape: keyof typeof NEEDS): number =>
    Math.floor(Math.min(width / NEEDS[shape].width, height / NEEDS[shape].height));
  if (fit('low') > fit('usual')) return { width, height, priceSize: fit('low'), shape: 'low' };
  return { width, height, priceSize: fit('usual'), shape: height >= fit('usual') * HIGH_TILE ? 'high' : 'usual' };
}

/** The fewest pages on which every price is readable, filled evenly, in the grid that makes the prices largest. */
export function boardLayout(frame: StandFrame, count: number): BoardLayout {
  const { shape, width, unit, gap, bodyHeight, topStripWidth, stripHeight } = frame;
  const hasStripRow = shape === 'tall' && !topStripWidth;
  const height = bodyHeight - (hasStripRow ? stripHeight + gap : 0);
  const columnGap = Math.round(24 * unit);
  const bestTile = (tiles: number): BoardLayout['tile'] =>
    Array.from({ length: tiles }, (_, gaps) =>
      tileOf(Math.floor((width - gaps * columnGap) / (gaps + 1)), Math.floor(height / Math.ceil(tiles / (gaps + 1)))),
    ).reduce((best, tile) => (tile.priceSize > best.priceSize ? tile : best));

  // A larger screen stands further away.
  const readable = READABLE_PRICE * clamp(unit, 1, 1.25);
  for (let pages = 1; ; pages++) {
    const pageSize = Math.ceil(count / pages);
    const tile = bestTile(pageSize);
    if (tile.priceSize >= readable || pageSize === 1) return { hasStripRow, pageSize, columnGap, tile };
  }
}

export interface TileText extends QuoteText {
  /** The zone, unless there is something to say first: Delayed, a halt, or Closed while others trade. */
  note: string;
  noteTone: 'accent' | 'caution' | 'secondary';
}

export function presentTile(
  stock: { code: string; name: string },
  quote: Quote | undefined,
  ladder: LadderState,
  now: number,
  language: Language,
): TileText {
  const text = presentQuote(stock, quote, now, language);
  const { title, place } = presentLadder(ladder, quote, now, language);
  const tile = { ...text, spoken: place ? `${text.spoken}, ${title}` : text.spoken };
  const caution = (quote && presentAge(quoteAge(quote, now), now, language).note) ?? text.statusLabel;
  if (caution) return { ...tile, note: caution, noteTone: 'caution' };
  if (text.session !== sessionAt(now)) return { ...tile, note: text.sessionLabel, noteTone: 'secondary' };
  return { ...tile, note: place ? title : '', noteTone: 'accent' };
}

/** The quote whose session and time stand for the whole board: a current one, and if possible one that is trading. */
export function leadingQuote(quotes: Quote[], now: number): Quote | undefined {
  const current = quotes.filter((quote) => !isDelayed(quote, now));
  return current.find(({ session }) => session !== 'CLOSED') ?? current[0] ?? quotes[0];
}
