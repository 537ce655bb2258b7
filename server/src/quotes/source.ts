import { FROZEN_AFTER } from '@/domain/quotes';
import { kstDate, SECOND } from '@/domain/time';

import { BUSIEST_STOCKS, createFreezeCheck } from './frozen';
import { backOff, isWaiting, type Backoff } from '../cache/backoff';
import type { LastGood } from '../cache/lastGood';
import { isRefusalOfKey, messageOf, SourceError } from '../errors';
import type { DailyBar } from '../providers/portal/dailyBars';
import { fetchQuoteRows, MOST_CODES_A_CALL, type QuoteReply } from '../providers/portal/quotes';
import type { Runtime } from '../runtime';
import { storedQuoteSchema, toStoredQuote, type StoredQuote } from './storedQuote';
import { MOST_STOCKS, type Listing } from '../stocks/listing';
import type { Entry, Table } from '../store/types';

export const MOST_WATCHED_A_CALL = MOST_CODES_A_CALL - BUSIEST_STOCKS.length;

/** Why a call brought no quote for a code. */
interface NoQuote {
  error: unknown;
  unknown: boolean;
}

export interface QuoteSource {
  table: Table<StoredQuote>;
  /** Listed, or quoted before. */
  isKnown(code: string): boolean;
  /** Set from a failed call until a good one. */
  outage(): Backoff | undefined;
  isBackingOff(): boolean;
  /** One portal call. Stores what is good, and says which codes it missed. Never rejects. */
  call(codes: string[]): Promise<Map<string, NoQuote>>;
}

const LEFT_OUT = new SourceError('the reply leaves the stock out');
const UNREADABLE = new SourceError('its row could not be read');
const OUTDATED = new SourceError('the reply is older than the last one');

export function createQuoteSource(runtime: Runtime, listing: Listing, kospiBars: LastGood<DailyBar[]>): QuoteSource {
  const { clock, health, portal, store } = runtime;
  const table = store.table('quotes.v1', MOST_STOCKS, storedQuoteSchema);
  const currentAt = createFreezeCheck(runtime, table, kospiBars);
  const source = health.source('quotes');
  let outage: Backoff | undefined;

  const isKnown = (code: string): boolean => Boolean(listing.find(code) ?? table.get(code));

  async function accept(
    codes: string[],
    reply: QuoteReply,
    calledAt: number,
    warnings: string[],
  ): Promise<Map<string, NoQuote>> {
    const readAt = await currentAt(reply, calledAt);
    if (readAt < calledAt)
      warnings.unshift(`the portal's replies are ${Math.round((calledAt - readAt) / SECOND)} s old`);

    const rows = new Map(reply.rows.map((row) => [row.code, row]));
    const entries: Entry<StoredQuote>[] = [];
    const misses = new Map<string, NoQuote>();
    for (const code of codes) {
      const row = rows.get(code);
      const held = table.get(code)?.value;
      if (!row) {
        const unreadable = reply.unreadable.includes(code);
        // The listing also lacks a stock on its first day, so one that was quoted today still counts.
        const isDelisted =
          rows.size > 0 && listing.peek() !== undefined && !listing.find(code) && held?.day !== kstDate(calledAt);
        misses.set(code, {
          error: unreadable ? UNREADABLE : LEFT_OUT,
          unknown: !unreadable && (isDelisted || !isKnown(code)),
        });
      } else if (row.lostNxt && held?.venue === 'NXT' && readAt < held.liveUntil) {
        misses.set(code, { error: UNREADABLE, unknown: false });
      } else if (held && held.readAt - readAt > FROZEN_AFTER && held.readAt <= clock.now()) {
        misses.set(code, { error: OUTDATED, unknown: false });
      } else {
        const stock = listing.find(code);
        row.name ??= stock?.name ?? null;
        row.market ??= stock?.market ?? null;
        entries.push([code, { value: toStoredQuote(row, readAt), fetchedAt: calledAt }]);
      }
    }

    const lost = [...misses.values()].filter(({ unknown }) => !unknown);
    if (lost.length > 0) warnings.push(`${lost.length} of ${codes.length} stocks brought no new quote`);
    if (lost.length > 0 && entries.length === 0) source.failed(warnings[0]!);
    else source.succeeded(warnings);
    await table.put(entries);
    return misses;
  }

  async function call(codes: string[]): Promise<Map<string, NoQuote>> {
    const calledAt = clock.now();
    const warnings: string[] = [];
    try {
      const asked = [...new Set([...codes, ...BUSIEST_STOCKS])];
      const reply = await fetchQuoteRows(portal, asked, (problem) => warnings.push(problem));
      outage = undefined;
      return await accept(codes, reply, calledAt, warnings);
    } catch (error) {
      // A call that was made for invented codes alone must not hold real stocks back.
      if (listing.peek() && !codes.some(isKnown)) {
        const unknown = isRefusalOfKey(error);
        if (!unknown) source.failed(messageOf(error));
        return new Map(codes.map((code) => [code, { error, unknown }]));
      }
      outage = backOff(outage, error, clock.monotonic());
      source.failed(messageOf(error));
      return new Map();
    }
  }

  return { table, isKnown, call, outage: () => outage, isBackingOff: () => isWaiting(outage, clock.monotonic()) };
}
