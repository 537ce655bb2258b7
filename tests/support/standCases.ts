import type { StandIn } from '@/server/stand-in/standIn';

const levels = (p: number, step: number) => ({ p, r1: p + step, r2: p + 2 * step, s1: p - step, s2: p - 2 * step });
const none = { p: null, r1: null, r2: null, s1: null, s2: null };

/** Stocks at the edges of what Stand mode must lay out: `[quote fields, pivot]`. */
const EXTREMES: Record<string, [object, object]> = {
  '005930': [{}, { ...levels(271_500, 5_000) }],
  '000660': [
    {
      name: 'SK하이닉스',
      price: 1_688_000,
      change: -388_000,
      changePct: -18.69,
      open: 2_076_000,
      high: 2_088_000,
      low: 1_680_000,
      regularClose: 1_690_000,
      high52: 2_410_000,
      low52: 1_680_000,
      estPer: 1238.37,
      per: -1238.37,
      foreignExhaustPct: 100,
    },
    levels(2_050_000, 60_000),
  ],
  '900110': [
    {
      name: '동전',
      price: 85,
      change: 0,
      changePct: 0,
      open: 85,
      high: 86,
      low: 84,
      volume: 1_234_567_890,
      high52: 85,
      low52: 85,
    },
    levels(85, 0),
  ],
  '0126Z0': [
    {
      name: '새내기바이오홀딩스',
      price: 104_000,
      change: 78_000,
      changePct: 300,
      high52: 104_000,
      low52: 26_000,
      status: 'LIMIT_UP',
    },
    { ...none, reason: 'NO_TRADES' },
  ],
  '423920': [
    {
      name: 'TIGER 미국필라델피아반도체레버리지(합성 H)',
      kind: 'ETF',
      price: 12_345,
      change: 1_230,
      changePct: 11.07,
      per: null,
      estPer: null,
      pbr: null,
      foreignExhaustPct: null,
    },
    levels(11_000, 150),
  ],
  '001570': [
    {
      name: '멈춘산업',
      price: 9_900,
      change: 0,
      changePct: 0,
      open: null,
      high: null,
      low: null,
      volume: null,
      status: 'HALTED',
    },
    { ...none, reason: 'PRICE_ADJUSTED' },
  ],
};

export const EXTREME_CODES = Object.keys(EXTREMES).sort((a, b) => a.localeCompare(b));

export function serveExtremes({ data }: StandIn) {
  const { regular } = data.quotes[0]!;
  data.quotes = Object.entries(EXTREMES).map(([code, [fields]]) => ({
    regular: { ...regular, ...fields, code },
    extended: { venue: 'NXT' },
  })) as typeof data.quotes;
  data.pivots = Object.fromEntries(Object.entries(EXTREMES).map(([code, [, pivot]]) => [code, pivot]));
}

export const STAND_SIZES = [
  [320, 320],
  [320, 420],
  [360, 380],
  [412, 450],
  [320, 545],
  [500, 560],
  [560, 680],
  [320, 1024],
  [320, 568],
  [360, 640],
  [390, 844],
  [430, 932],
  [768, 1024],
  [1024, 1366],
  [1080, 1920],
].flatMap(([short, long]) => [
  { width: short!, height: long! },
  { width: long!, height: short! },
]);
