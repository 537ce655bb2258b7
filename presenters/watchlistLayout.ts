import { size, space, typeScale } from '@/constants/theme';
import { clamp } from '@/domain/numbers';

import { fitSize, lineHeight } from './textFit';

/** A row's figures follow the system's text size this far, and its name further. */
export const MOST_SCALE = { figures: 1.3, name: 1.5 };
export const ROW_HEIGHT = 70;
export const LINE_HEIGHT = { besideName: 32, underName: 22 };

const LEAST_ROW_WIDTH = 350;
const FIGURES_WIDTH = 132;
const LEAST_NAME_SIZE = 14;
const LINE_WIDTH = { least: 40, most: 140 };
/** The code and a badge side by side, and one above the other. */
const TAGS_WIDTH = { beside: 122, stacked: 64 };

export type Box = Record<'width' | 'height', number>;

/** Worked out, not measured, so that the first frame leaves the right room for the strip and the lines. */
export interface WatchlistLayout {
  /** One column is one card with rules between its rows. In two, each row is a card. */
  columns: number;
  gap: number;
  figuresWidth: number;
  /** Zero where the figures leave it no room. */
  lineWidth: number;
  /** Beside the line, in points of unscaled text. */
  nameWidth: number;
  strip: { width: number; labelSize: number; valueSize: number };
  stripHeight: number;
  /** Too narrow to name the sort beside the counts. */
  compact: boolean;
}

const inside = (width: number): number => width - 2 * (space.card + 1);

export function watchlistLayout(windowWidth: number, fontScale: number): WatchlistLayout {
  const scale = clamp(fontScale, 1, MOST_SCALE.figures);
  const nameScale = clamp(fontScale, 1, MOST_SCALE.name);
  const width = Math.min(windowWidth, size.wideColumn) - 2 * space.gutter;
  const columns = width >= 2 * LEAST_ROW_WIDTH * scale ? 2 : 1;
  const gap = columns > 1 ? space.gap : 0;
  const rowWidth = (width - gap * (columns - 1)) / columns;
  const figuresWidth = FIGURES_WIDTH * scale;

  const room = inside(rowWidth) - figuresWidth - 2 * space.small;
  const wanted = Math.floor(
    clamp(Math.min(room - TAGS_WIDTH.beside * nameScale, room * 0.4), LINE_WIDTH.least, LINE_WIDTH.most),
  );
  const lineWidth = room - wanted >= TAGS_WIDTH.stacked * nameScale ? wanted : 0;
  const strip = { width: inside(width), labelSize: Math.round(12 * scale), valueSize: Math.round(16 * scale) };
  return {
    columns,
    gap,
    figuresWidth,
    lineWidth,
    nameWidth: (room - lineWidth) / nameScale,
    strip,
    stripHeight: lineHeight(strip.labelSize) + lineHeight(strip.valueSize) + 2 * (space.gap + 1),
    compact: width / scale < 300,
  };
}

/** A name that would run into the line is set smaller, and the line keeps below it. */
export function rowLayout(name: string, layout: WatchlistLayout): { nameSize: number; line: Box | null } {
  const fitting = fitSize(name, layout.nameWidth, typeScale.heading.fontSize);
  const height = LINE_HEIGHT[fitting >= LEAST_NAME_SIZE ? 'besideName' : 'underName'];
  return {
    nameSize: Math.max(fitting, LEAST_NAME_SIZE),
    line: layout.lineWidth > 0 ? { width: layout.lineWidth, height } : null,
  };
}
