import { size } from '@/constants/theme';
import { clamp } from '@/domain/numbers';

import { lineHeight } from './textFit';

// Stand mode never scrolls, so every size comes from the room there is. As the room shrinks, the headline goes first,
// then the market strip, then the ladder's spare height, and only then does the price get smaller.

export interface StandRoom {
  width: number;
  height: number;
  /** The system's text size. */
  textScale: number;
  hasWarning: boolean;
}

/** Tall: all in one column. Wide: the price beside the ladder. Small: the ladder beside the figures. */
export type StandShape = 'tall' | 'wide' | 'small';

/** What one stock and the board have in common: the type, and the bars above and below. */
export interface StandFrame {
  shape: StandShape;
  width: number;
  /** One point on a 390 × 844 phone. */
  unit: number;
  gap: number;
  /** The largest font size of each role. */
  font: Record<'name' | 'zone' | 'value' | 'label', number>;
  topHeight: number;
  footHeight: number;
  /** Between the bars. */
  bodyHeight: number;
  /** Of the market strip inside the top bar; 0 where it does not fit there. */
  topStripWidth: number;
  /** Of the market strip on a row of its own. */
  stripHeight: number;
}

const STATUS_WIDTH = 190;

export function standFrame({ width, height, textScale, hasWarning }: StandRoom): StandFrame {
  const shape = width >= 520 && width >= height * 1.25 ? 'wide' : height >= 520 ? 'tall' : 'small';
  const scale = {
    tall: Math.min(width / 358, height / 760),
    wide: Math.min(width / 718, height / 356),
    small: Math.min(width / 400, height / 480),
  }[shape];
  // On a large screen the small print grows by less than the room, which goes to the price and the line.
  const unit = Math.min(scale, scale ** 0.75);
  // Small text follows the system's size as far as the room allows.
  const boost = clamp(textScale, 1, unit < 0.8 ? 1 : shape === 'tall' ? 1.15 : 1.1);
  const small = (points: number, least: number): number =>
    Math.round(Math.max(shape === 'small' ? least - 1 : least, points * unit) * boost);
  const font = {
    name: Math.round((shape === 'small' ? 26 : 31) * unit),
    zone: small(shape === 'tall' ? 20 : 17, 14),
    value: small(shape === 'tall' ? 16 : 15, 12),
    label: small(12, 11),
  };
  const gap = Math.round((unit < 0.9 || shape !== 'tall' ? 6 : 12) * unit);
  const stripHeight = lineHeight(font.label) + lineHeight(font.value);
  const besideStatus = width - (shape === 'wide' ? 5 : 3) * size.target - STATUS_WIDTH * unit;
  const topStripWidth = besideStatus >= font.label * 24 ? Math.min(besideStatus, font.label * 32) : 0;
  const topHeight = Math.max(size.target, topStripWidth && stripHeight + 2 * gap);
  const footHeight = 2 * lineHeight(font.label);
  const bodyHeight = height - topHeight - footHeight - gap - (hasWarning ? lineHeight(font.label) + gap : 0);
  return { shape, width, unit, gap, font, topHeight, footHeight, bodyHeight, topStripWidth, stripHeight };
}

export interface StockLayout extends StandFrame {
  hasStripRow: boolean;
  hasHeadline: boolean;
  hero: { width: number; nameHeight: number; priceSize: number; changeSize: number };
  ladder: { width: number; height: number };
  /** One column is a list; 4 and 8 are cells. Unless `across` the screen, they share a column with the 52-week bar. */
  stats: { width: number; columns: 1 | 4 | 8; across: boolean; headHeight: number; rowHeight: number };
}

/** Digits need less of a line than letters do. */
export const FIGURE_LINE = 1.12;
/** The % change as a share of the price's size: enough to be read from as far. */
const CHANGE_SHARE = 0.48;
/** `278,500` in ems. */
const PRICE_WIDTH = 4.17;

export function stockLayout(frame: StandFrame): StockLayout {
  const { shape, width, unit, gap, font, bodyHeight, topStripWidth, stripHeight } = frame;
  const [label, value] = [lineHeight(font.label), lineHeight(font.value)];
  const gutter = Math.round((shape === 'wide' ? 32 : 16) * unit);
  const left = Math.round(width * (shape === 'wide' ? 0.53 : 0.57));
  const right = width - left - gutter;
  const heroWidth = shape === 'wide' ? left : width;
  const nameHeight = Math.max(lineHeight(font.name), 22);

  const across = shape === 'tall' || (shape === 'wide' && bodyHeight < 380 * unit);
  const columns = shape === 'small' ? 1 : across && (shape === 'wide' || width >= font.value * 40) ? 8 : 4;
  const rowHeight = label + value + gap / 2;
  // A low screen saves a row by heading the figures with the 52-week bar.
  const [statsHead, yearRow] = shape === 'wide' && across ? [value + gap, 0] : [label, value + 2 * gap];
  const statsHeight = columns === 1 ? 0 : statsHead + (8 / columns) * rowHeight;

  const ladderHead = lineHeight(font.zone) + label;
  // What lies above or below the price: the name, the notes, the 52-week bar and the figures.
  const free = bodyHeight - nameHeight - label - yearRow - statsHeight;
  const leastLadder = shape === 'wide' ? 0 : ladderHead + 5.4 * font.label * (shape === 'small' ? 1.15 : 1.5);
  const perPoint = FIGURE_LINE * (1 + CHANGE_SHARE);
  const tallest = shape === 'wide' ? Infinity : bodyHeight * (shape === 'tall' ? 0.15 : 0.2);
  const priceSize = Math.floor(Math.min(heroWidth / PRICE_WIDTH, (free - leastLadder) / perPoint, tallest));

  const spare = free - Math.ceil(priceSize * perPoint);
  const roomy = ladderHead + 140 * unit;
  const strip = shape === 'tall' && !topStripWidth && spare - stripHeight - gap >= roomy ? stripHeight + gap : 0;
  const hasHeadline =
    (strip > 0 || topStripWidth > 0) &&
    (shape === 'wide' || (shape === 'tall' && spare - strip - size.target >= roomy));
  const ladder =
    shape === 'wide'
      ? { width: right, height: bodyHeight - (across ? statsHeight : 0) }
      : { width: shape === 'tall' ? width : left, height: spare - strip - (hasHeadline ? size.target : 0) };

  return {
    ...frame,
    hasStripRow: strip > 0,
    hasHeadline,
    hero: { width: heroWidth, nameHeight, priceSize, changeSize: Math.floor(priceSize * CHANGE_SHARE) },
    ladder,
    stats: {
      width: across ? width : shape === 'wide' ? left : right,
      columns,
      across,
      headHeight: statsHead,
      rowHeight,
    },
  };
}
