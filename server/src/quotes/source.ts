import { SECOND } from '@/domain/time';

import { backOff, isWaiting, type Backoff } from '../cache/backoff';
import { isRefusalOfKey, messageOf, SourceError } from '../errors';
import { fetchQuoteRows, type QuoteReply } from '../providers/portal/quotes';
import type { Runtime } from '../runtime';
import { currentAt, FROZEN_AFTER, toReading, type Reading } from './reading';
import type { Listing } from '../stocks/listing';
import type { Entry, Table } from '../store/types';

/** More than there are listed stocks. */
export const MOST_STOCKS = 6000;

/** Why a call brought no quote for a code. */
export interface Miss {
  error: unknown;
  unknown: boolean;
}

export interface QuoteSource {
  table: Table<Reading>;
  /** Listed, or quoted before. */
  isKnown(code: string): boolean;
  /** Set from a failed call until a good one. */
  outage(): Backoff | undefined;
  isPaused(): boolean;
  /** One portal call. Stores what is good, and says which codes it missed. Never rejects. */
  call(codes: string[]): Promise<Map<string, Miss>>;
}

const LEFT_OUT = new SourceError('the reply leaves the stock out');
const UNREADABLE = new SourceError('its row could not be read');
const OUTDATED = new SourceError('the reply is older than the last one');

export function createQuoteSource({ clock, health, portal, store }: Runtime, listing: Listing): QuoteSource {
  const table = store.table<Reading>('quotes.v1', MOST_STOCKS);
  const source = health.source('quotes');
  let outage: Backoff | undefined;

  const isKnown = (code: string): boolean => Boolean(listing.find(code) ?? table.get(code));

  async function accept(
    codes: string[],
    reply: QuoteReply,
    calledAt: number,
    warnings: string[],
  ): Promise<Map<string, Miss>> {
    const readAt = currentAt(calledAt, reply.builtAt);
    if (readAt < calledAt)
      warnings.unshift(`the portal's replies are ${Math.round((calledAt - readAt) / SECOND)} s old`);

    const rows = new Map(reply.rows.map((row) => [row.code, row]));
    const entries: Entry<Reading>[] = [];
    const misses = new Map<string, Miss>();
    for (const code of codes) {
      const row = rows.get(code);
      const held = table.get(code)?.value;
      if (!row) {
        const unreadable = reply.unreadable.includes(code);
        misses.set(code, { error: unreadable ? UNREADABLE : LEFT_OUT, unknown: !unreadable && !isKnown(code) });
      } else if (row.lostNxt && held?.venue === 'NXT' && readAt < held.liveUntil) {
        misses.set(code, { error: UNREADABLE, unknown: false });
      } else if (held && held.readAt - readAt > FROZEN_AFTER && held.readAt <= clock.now()) {
        misses.set(code, { error: OUTDATED, unknown: false });
      } else {
        const stock = listing.find(code);
        row.name ??= stock?.name ?? null;
        row.market ??= stock?.market ?? null;
        entries.push([code, { value: toReading(row, readAt), fetchedAt: calledAt }]);
      }
    }

    // A stock that has left the listing is expected to be left out.
    const lost = [...misses].filter(([code, miss]) => !miss.unknown && (listing.find(code) || !listing.peek()));
    if (lost.length > 0) warnings.push(`${lost.length} of ${codes.length} stocks brought no new quote`);
    if (lost.length > 0 && entries.length === 0) source.failed(warnings[0]!);
    else source.succeeded(warnings);
    await table.put(entries);
    return misses;
  }

  async function call(codes: string[]): Promise<Map<string, Miss>> {
    const calledAt = clock.now();
    const warnings: string[] = [];
    try {
      const reply = await fetchQuoteRows(portal, codes, (problem) => warnings.push(problem));
      outage = undefined;
      return await accept(codes, reply, calledAt, warnings);
    } catch (error) {
      // How the portal answers a call of invented codes alone is not known. It must not pause real stocks.
      if (listing.peek() && !codes.some(isKnown)) {
        const unknown = isRefusalOfKey(error);
        if (!unknown) source.failed(messageOf(error));
        return new Map(codes.map((code) => [code, { error, unknown }]));
      }
      outage = backOff(outage, error, clock.now());
      source.failed(messageOf(error));
      return new Map();
    }
  }

  return { table, isKnown, call, outage: () => outage, isPaused: () => isWaiting(outage, clock.now()) };
}
