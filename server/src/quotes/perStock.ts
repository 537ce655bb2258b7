import { SECOND, type IsoDate } from '@/domain/time';

import type { Watch, Watches } from './watches';
import type { LastGood } from '../cache/lastGood';
import type { Clock } from '../clock';
import { HttpError } from '../errors';
import type { CallBudget, StockCall } from '../stocks/callBudget';
import type { StoredFundamentals } from '../stocks/fundamentals';
import { sessionKey, type RegularSessions } from '../stocks/regularSessions';

/** A list is sent with what is ready by then, and the phone asks again for the rest. */
const WAIT_FOR_LIST = 2.5 * SECOND;

export interface StockSources {
  clock: Clock;
  watches: Watches;
  budget: CallBudget;
  fundamentals: LastGood<StoredFundamentals>;
  sessions: RegularSessions;
}

/** A kind of row that costs portal calls for each stock: a ladder, a line, net buying. */
export interface StockRows<Row> {
  /** Reads what all stocks' rows depend on. */
  prepare?(): Promise<unknown>;
  /** The calls that the stock's row still depends on. */
  calls(watch: Watch): StockCall[];
  /** Undefined while it is not ready. */
  row(watch: Watch): Row | undefined;
  /** What is wrong with a reply that came and made no row. */
  flaw?(watch: Watch): string | false;
}

export interface Asker {
  ip: string;
  socket: object;
}

/** In the order asked, without unknown codes and rows that are not ready. A 503 when a source fails and none is. */
export type GetRows<Row> = (codes: string[], asker: Asker, waitMs?: number) => Promise<Row[]>;

export function fundamentalsCall({ fundamentals }: StockSources, watch: Watch): StockCall {
  return { cache: fundamentals, key: watch.code, changed: () => void (watch.jsonUntil = 0) };
}

export function sessionCall({ sessions }: StockSources, watch: Watch, date: IsoDate): StockCall {
  return { cache: sessions, key: sessionKey(watch.code, date), changed: () => void (watch.jsonUntil = 0) };
}

export function serveRows<Row>({ clock, watches, budget }: StockSources, rows: StockRows<Row>): GetRows<Row> {
  /** Undefined for a stock that is only waiting for its turn. */
  function failureOf(watch: Watch): HttpError | undefined {
    const [flaw, calls] = [rows.flaw?.(watch), rows.calls(watch)];
    if (flaw) return new HttpError(503, `The source ${flaw} for ${watch.code}.`);
    if (calls.length === 0) return watches.unavailable(watch);
    const failed = calls.find(({ cache, key }) => !cache.isDue(key));
    return failed?.cache.unavailable(failed.key);
  }

  return async (codes, { ip, socket }, waitMs = WAIT_FOR_LIST) => {
    const deadline = performance.now() + waitMs;
    const asked = watches.ask(codes);
    await Promise.all([rows.prepare?.(), watches.areReady(asked, clock.now()) || watches.untilReady(asked)]);
    const stocks = asked.filter(({ unknown }) => !unknown);
    await budget.load(stocks.flatMap(rows.calls), ip, deadline - performance.now(), socket);

    const ready = stocks.flatMap((watch) => rows.row(watch) ?? []);
    if (ready.length > 0) return ready;
    for (const watch of stocks) {
      const failure = failureOf(watch);
      if (failure) throw failure;
    }
    return [];
  };
}
