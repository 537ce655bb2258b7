import { clamp } from '@/domain/numbers';

/** Stand mode never scrolls, so every size comes from the room there is. The ladder takes what is left over. */
export interface StandLayout {
  landscape: boolean;
  width: number;
  /** Of the name, price and change. */
  heroWidth: number;
  /** Of the ladder and the 52-week bar. */
  sideWidth: number;
  gap: number;
  /** The height of the name: one line of a short one, or two of a long one. */
  nameBox: number;
  /** The largest font size of each role. */
  font: Record<'price' | 'name' | 'change' | 'zone' | 'value' | 'label', number>;
}

export interface StandRoom {
  width: number;
  height: number;
  /** The system's text size. */
  textScale: number;
}

export const LINE_HEIGHT = 1.3;
export const PRICE_LINE_HEIGHT = 1.12;

/** The room on a 390 × 844 phone, where one unit is one point. */
const REFERENCE = { portrait: { width: 358, height: 720 }, landscape: { width: 718, height: 356 } };

export function standLayout({ width, height, textScale }: StandRoom): StandLayout {
  const landscape = width > height;
  const reference = REFERENCE[landscape ? 'landscape' : 'portrait'];
  // A tablet is squarer than a phone, so upright it scales by less, to leave the ladder its room.
  const tallest = landscape ? Infinity : Math.max(0.95, height / 830);
  const unit = Math.min(width / reference.width, height / reference.height, tallest);
  // Small text follows the system's size as far as the room allows.
  const boost = clamp(textScale, 1, unit < 0.9 ? 1.05 : landscape ? 1.1 : 1.15);
  const gap = Math.round(unit < 0.9 ? 5 * unit : 10 * unit);
  const heroWidth = landscape ? Math.round(width * 0.58) : width;
  const small = (points: number, least: number): number => Math.round(Math.max(least, points * unit) * boost);

  return {
    landscape,
    width,
    heroWidth,
    sideWidth: landscape ? width - heroWidth - Math.round(28 * unit) : width,
    gap,
    nameBox: Math.round((landscape || unit < 0.9 ? 38 : 50) * unit),
    font: {
      price: Math.floor(
        landscape
          ? Math.min(heroWidth / 3.6, height * (unit < 0.9 ? 0.22 : 0.29 / boost))
          : Math.min(width / 3.8, height * 0.125),
      ),
      name: Math.round((landscape || unit < 0.9 ? 28 : 33) * unit),
      change: Math.round(28 * unit),
      zone: small(landscape ? 18 : 21, 14),
      value: small(landscape ? 15 : 17, 12),
      label: small(landscape ? 12 : 13, 11),
    },
  };
}
