export const colors = {
  page: '#0A0A0F',
  stand: '#000000',
  card: '#111118',
  inset: '#12121A',
  pressed: '#1A1A26',
  border: '#1E1E2A',
  rule: '#3A3A4C',
  text: '#E0E0F0',
  secondary: '#9494A6',
  accent: '#00C087',
  accentWash: '#00C08722',
  accentOutline: '#00C08755',
  onAccent: '#0A0A0F',
  up: '#FF5C6C',
  down: '#4D9FFF',
  flat: '#9494A6',
  caution: '#FFB547',
  cautionWash: '#FFB5471F',
  cautionOutline: '#FFB54755',
  cautionSurface: '#2A2116',
  danger: '#7A2E2E',
  glass: '#16161CD9',
  glassEdge: '#FFFFFF1A',
} as const;

export const TONES = ['text', 'secondary', 'accent', 'onAccent', 'up', 'down', 'flat', 'caution'] as const;
export type Tone = (typeof TONES)[number];

export const radius = { badge: 6, input: 8, control: 10, card: 12, tabBar: 22 } as const;

export const space = { tight: 4, small: 8, gap: 10, card: 14, gutter: 16 } as const;

export const size = { target: 44, column: 720, wideColumn: 1200, header: 58, tabBar: 64, banner: 50 } as const;

export const typeScale = {
  hero: { fontSize: 34, lineHeight: 41, fontWeight: '800' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  large: { fontSize: 19, lineHeight: 24, fontWeight: '800' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '500' },
} as const;

export type TextVariant = keyof typeof typeScale;

export const FIGURE_FONT = 'Inter-Bold';
