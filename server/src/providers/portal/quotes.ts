import { CODE_PATTERN, type Market, type Quote } from '@/domain/contract';
import type { TradingSession } from '@/domain/market';
import { isFarOutsideRange, type KrxState, type VenueFigures, type Venues } from '@/domain/quotes';

import type { Portal } from './client';
import {
  fieldsOf,
  isBlank,
  missedFields,
  toInstant,
  toNumber,
  toPositive,
  toText,
  type Fields,
  type Miss,
} from './values';
import { SourceError } from '../../errors';
import type { Warn } from '../../health';

/** The portal refuses more. */
export const MOST_CODES_A_CALL = 1000;
/** A row is about 3 kB. */
const SIZE_LIMIT = 8 * 1024 * 1024;

export interface QuoteRow extends Venues {
  code: string;
  name: string | null;
  market: Market | null;
  /** The NXT block is there in a form that cannot be read, so its price is passed over for no good reason. */
  lostNxt: boolean;
}

export interface QuoteReply {
  /** When the portal says it built the reply. */
  builtAt: number | null;
  /** Codes that the portal does not know are left out. */
  rows: QuoteRow[];
  /** Codes that came with no usable price. */
  unreadable: string[];
}

const MARKETS = new Map<unknown, Market>([
  ['KS', 'KOSPI'],
  ['KQ', 'KOSDAQ'],
]);
const NXT_SESSIONS = new Map<unknown, TradingSession>([
  ['PRE_MARKET', 'PRE'],
  ['REGULAR_MARKET', 'REGULAR'],
  ['AFTER_MARKET', 'AFTER'],
]);
/** By `tradableStatus`. A restricted stock is only barred from the after-market. */
const STOPS = new Map<unknown, 'HALTED' | 'PAUSED' | null>([
  ['tradable', null],
  ['sessionRestricted', null],
  ['stop', 'PAUSED'],
  ['halt', 'HALTED'],
]);
/** Without any of these, NXT's price cannot be carried. */
const NXT_ESSENTIALS = ['overPrice', 'tradingSessionType', 'accumulatedTradingVolume'];
/** By the code of `compareToPreviousPrice`. */
const DIRECTIONS = new Map<unknown, { sign: number; status: Quote['status'] }>([
  ['1', { sign: 1, status: 'LIMIT_UP' }],
  ['2', { sign: 1, status: 'NORMAL' }],
  ['3', { sign: 0, status: 'NORMAL' }],
  ['4', { sign: -1, status: 'LIMIT_DOWN' }],
  ['5', { sign: -1, status: 'NORMAL' }],
]);

/** Takes the unformatted `…Raw` twin where there is one. A blank is the portal's way to say "none". */
function readNumber(block: Fields, field: string, rawTwin: string, miss: Miss): number | null {
  const number = toNumber(block[rawTwin]) ?? toNumber(block[field]);
  return number !== null || isBlank(block[rawTwin]) || isBlank(block[field]) ? number : miss(field);
}

/** `tradeStopType` says HALTED of a pause too, so it counts only where `tradableStatus` is absent or new to us. */
function readStop(block: Fields): 'HALTED' | 'PAUSED' | null {
  const stop = STOPS.get(block.tradableStatus);
  if (stop !== undefined) return stop;
  return fieldsOf(block.tradeStopType).name === 'HALTED' ? 'HALTED' : null;
}

/** Null with no price, or one far outside the block's own range. */
function readFigures(block: Fields, priceField: string, rawPrice: string, miss: Miss): VenueFigures | null {
  const price = toPositive(readNumber(block, priceField, rawPrice, miss));
  if (!price) return null;
  const high = toPositive(readNumber(block, 'highPrice', 'highPriceRaw', miss));
  const low = toPositive(readNumber(block, 'lowPrice', 'lowPriceRaw', miss));
  if (isFarOutsideRange({ price, high, low })) return miss(priceField);
  const direction = DIRECTIONS.get(fieldsOf(block.compareToPreviousPrice).code) ?? miss('compareToPreviousPrice');
  const volume = readNumber(block, 'accumulatedTradingVolume', 'accumulatedTradingVolumeRaw', miss);

  /** A move that has lost its minus sign would show a fall as a rise. */
  function readMove(field: string, rawTwin: string, below: number): number | null {
    const move = readNumber(block, field, rawTwin, miss);
    return move && (move >= below || move * (direction?.sign ?? 0) < 0) ? miss(field) : move;
  }

  return {
    price,
    change: readMove('compareToPreviousClosePrice', 'compareToPreviousClosePriceRaw', price),
    changePct: readMove('fluctuationsRatio', 'fluctuationsRatioRaw', Infinity),
    open: toPositive(readNumber(block, 'openPrice', 'openPriceRaw', miss)),
    high,
    low,
    volume:
      volume === null || (Number.isSafeInteger(volume) && volume >= 0) ? volume : miss('accumulatedTradingVolume'),
    status: readStop(block) ?? direction?.status ?? null,
    tradedAt: toInstant(block.localTradedAt) ?? miss('localTradedAt'),
  };
}

function readKrxState(row: Fields, miss: Miss): KrxState | null {
  const { marketStatus, marketStatusDetailType: detail } = row;
  if (marketStatus === 'PREOPEN') return 'PREOPEN';
  if (marketStatus !== 'OPEN' && marketStatus !== 'CLOSE') return miss('marketStatus');
  if (typeof row.marketSessionType !== 'string') miss('marketSessionType');
  const trading = marketStatus === 'OPEN' && detail !== 'break' && detail !== 'close';
  if (row.marketSessionType === 'afterMarket') {
    return trading && row.tradableStatus !== 'sessionRestricted' ? 'AFTER' : 'AFTER_ENDED';
  }
  return trading ? 'REGULAR' : 'REGULAR_ENDED';
}

function readNxt(value: unknown, missInRow: Miss): Pick<QuoteRow, 'nxt' | 'lostNxt'> {
  if (value === null) return { nxt: null, lostNxt: false };
  if (value === undefined) return { nxt: missInRow('overMarketPriceInfo'), lostNxt: true };
  let lostNxt = false;
  const miss: Miss = (field) => {
    lostNxt ||= NXT_ESSENTIALS.includes(field);
    return missInRow(`overMarketPriceInfo.${field}`);
  };
  const block = fieldsOf(value);
  const figures = readFigures(block, 'overPrice', 'overPriceRaw', miss);
  const nxt =
    figures &&
    Object.assign(figures, {
      // Blank on a morning with no pre-market.
      session:
        block.tradingSessionType === ''
          ? null
          : (NXT_SESSIONS.get(block.tradingSessionType) ?? miss('tradingSessionType')),
      isOpen: typeof block.overMarketStatus === 'string' ? block.overMarketStatus === 'OPEN' : miss('overMarketStatus'),
    });
  return { nxt, lostNxt };
}

function readRow(code: string, row: Fields, miss: Miss): QuoteRow | null {
  const figures = readFigures(row, 'closePrice', 'closePriceRaw', miss);
  if (!figures) return null;
  return {
    code,
    name: toText(row.stockName) ?? miss('stockName'),
    market: MARKETS.get(fieldsOf(row.stockExchangeType).code) ?? null,
    krx: Object.assign(figures, { state: readKrxState(row, miss) }),
    ...readNxt(row.overMarketPriceInfo, miss),
  };
}

/** A row with no price costs that row, and any other bad field that field. */
export async function fetchQuoteRows(portal: Portal, codes: string[], warn: Warn): Promise<QuoteReply> {
  const path = `/api/realtime/domestic/stock/${codes.join(',')}`;
  const { datas, time } = fieldsOf(await portal.get('poll', path, { maxBytes: SIZE_LIMIT }));
  if (!Array.isArray(datas)) throw new SourceError('the reply has no list of quotes (datas)');

  const { miss, named } = missedFields();
  const reply: QuoteReply = { builtAt: toInstant(time) ?? miss('time'), rows: [], unreadable: [] };
  for (const fields of datas.map(fieldsOf)) {
    const code = toText(fields.itemCode);
    const row = code && CODE_PATTERN.test(code) ? readRow(code, fields, miss) : miss('itemCode');
    if (row) reply.rows.push(row);
    else if (code) reply.unreadable.push(code);
  }

  const fields = named();
  const lost = datas.length - reply.rows.length;
  if (lost > 0 && reply.rows.length + reply.unreadable.length === 0) {
    throw new SourceError(`none of the quotes could be read${fields}`);
  }
  if (lost > 0) warn(`${lost} of ${datas.length} quotes could not be read${fields}`);
  else if (fields) warn(`some quotes were read only in part${fields}`);
  return reply;
}
