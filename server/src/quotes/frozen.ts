import * as z from 'zod/mini';

import { phaseAt } from '@/domain/market';
import { FROZEN_AFTER, missedTheOpen, mustHaveTraded, tradesAtNight } from '@/domain/quotes';
import { kstDate, SECOND } from '@/domain/time';

import type { StoredQuote } from './storedQuote';
import type { LastGood } from '../cache/lastGood';
import { SourceError } from '../errors';
import type { DailyBar } from '../providers/portal/dailyBars';
import type { QuoteReply, QuoteRow } from '../providers/portal/quotes';
import type { Runtime } from '../runtime';
import type { Table } from '../store/types';

/** Samsung Electronics and SK hynix. Every call asks for them too: thin stocks alone could not show a freeze. */
export const BUSIEST_STOCKS = ['005930', '000660'];

const WAIT_FOR_KOSPI = SECOND / 2;

const lastMoveSchema = z.object({ figures: z.string(), at: z.number() });

/** By the reply's own stamp. Nothing moves while Closed, so any reply from after the close is current. */
function stampedAt({ builtAt }: QuoteReply, calledAt: number): number {
  if (builtAt === null || calledAt - builtAt <= FROZEN_AFTER) return calledAt;
  const { session, start } = phaseAt(calledAt);
  return session === 'CLOSED' && builtAt >= start ? calledAt : builtAt;
}

/** Returns a function that says when a reply's figures were current: at the call, unless the portal is frozen. */
export function createFreezeCheck(
  { clock, store }: Runtime,
  quotes: Table<StoredQuote>,
  kospiBars: LastGood<DailyBar[]>,
): (reply: QuoteReply, calledAt: number) => Promise<number> {
  const lastMove = store.table('last-move.v1', 1, lastMoveSchema);

  function hasMovedSince(since: number, { code, krx, nxt }: QuoteRow): boolean {
    const held = quotes.get(code);
    if (!held || held.fetchedAt < since) return false;
    const figures = held.value.venue === 'NXT' ? nxt : krx;
    return figures?.price !== held.value.price || figures.volume !== held.value.volume;
  }

  /** Rows that stand still through the open are a holiday's or a late open's, unless the index has moved today. */
  async function hasKospiMoved(now: number): Promise<boolean> {
    const bar = (await kospiBars.get('', WAIT_FOR_KOSPI))?.value.at(-1);
    return bar?.date === kstDate(now) && bar.high !== bar.low;
  }

  return async (reply, calledAt) => {
    const readAt = stampedAt(reply, calledAt);
    const busiest = BUSIEST_STOCKS.flatMap((busy) => reply.rows.find(({ code }) => code === busy) ?? []);
    if (busiest.length === 0) return readAt;

    await lastMove.pull(['']);
    const last = lastMove.get('')?.value;
    const venues = busiest.flatMap(({ krx, nxt }) => (nxt ? [krx, nxt] : [krx]));
    const figures = venues.map(({ price, volume }) => `${price} ${volume}`).join();
    const isStill = last?.figures === figures && !reply.rows.some((row) => hasMovedSince(last.at, row));
    if (!isStill && busiest.some(tradesAtNight)) throw new SourceError('its rows are of a session that has ended');
    // Rows that were frozen before this relay first saw them can still give themselves away by their stamps.
    const newestStamp = Math.max(...venues.map(({ tradedAt }) => tradedAt ?? Infinity));
    const at = Math.min(isStill ? last.at : clock.now(), newestStamp);
    if (!isStill) await lastMove.put([['', { value: { figures, at }, fetchedAt: calledAt }]]);
    const isFrozen =
      busiest.some((row) => mustHaveTraded(row, at, readAt)) ||
      (missedTheOpen(at, readAt) && (await hasKospiMoved(readAt)));
    return isFrozen ? at : readAt;
  };
}
