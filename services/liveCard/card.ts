import * as z from 'zod/mini';

import { codeSchema } from '@/domain/contract';
import type { WatchItem } from '@/domain/watchlist';
import { nextCardUpdate } from '@/domain/widgets';
import { liveCard } from '@/integrations/liveCard';
import type { CardContent } from '@/integrations/liveCard/types';
import { widgetMessages } from '@/locales/widgets';
import { clockOffset, now } from '@/services/app/clock';
import { languagePreference } from '@/services/app/languagePreference';
import { foreground } from '@/services/app/state';
import { createTurns } from '@/services/state/inTurn';
import { createStored } from '@/services/storage/stored';
import { watchlist } from '@/services/watchlist/watchlist';
import { snapshotLanguage, snapshotOf, loadSnapshotSource, refreshQuotesIfDue } from '@/services/widgets/snapshot';

import { liveCodePreference, pickedStock } from './codePreference';

/** The stock on the card, or null while it is off. Stored, because the card outlives the app's process. */
export const cardCode = createStored({ key: 'live-card', version: 1, schema: z.nullable(codeSchema), fallback: null });

export type CardOutcome = { state: 'ON'; name: string } | { state: 'OFF' | 'NO_STOCK' | 'REFUSED' };

const inTurn = createTurns();
let timer: ReturnType<typeof setTimeout> | undefined;
let drawn: CardContent | undefined;

function contentOf(stock: WatchItem): CardContent {
  const { rows, colors } = snapshotOf('card', [stock]);
  const { url, sample, looks, quotedAt } = rows[0]!;
  const stale = looks.find(({ delayed }) => delayed) ?? looks[0]!;
  const onDevice = (at: number): number | undefined => (at > 0 ? Math.round(at - clockOffset.get()) : undefined);
  const { liveCard: title, turnOff } = widgetMessages[snapshotLanguage()];
  const times = { staleAt: onDevice(stale.from), quotedAt: onDevice(quotedAt) };
  return { url, sample, colors, current: looks[0]!, stale, ...times, labels: { title, turnOff } };
}

async function end(): Promise<CardOutcome> {
  clearTimeout(timer);
  drawn = undefined;
  await Promise.all([cardCode.get() !== null && cardCode.set(null), liveCard.end()]);
  return { state: 'OFF' };
}

async function start(): Promise<CardOutcome> {
  await Promise.all([loadSnapshotSource(), liveCodePreference.load()]);
  const stock = pickedStock(watchlist.get(), liveCodePreference.get()) ?? watchlist.get()[0];
  if (!stock) return { state: 'NO_STOCK' };
  try {
    drawn = contentOf(stock);
    await liveCard.start(drawn);
  } catch {
    await end();
    return { state: 'REFUSED' };
  }
  await cardCode.set(stock.code);
  void keepCardFresh();
  return { state: 'ON', name: drawn.current.name };
}

/** The card's stock. Ends the card if the system or the watchlist no longer has it. */
async function confirmStock(): Promise<WatchItem | undefined> {
  const [code, readable] = await Promise.all([cardCode.load(), loadSnapshotSource()]);
  if (!readable) return undefined;
  const stock = watchlist.get().find((item) => item.code === code);
  const showing = await liveCard.isShowing();
  if (stock && showing) return stock;
  if (code !== null || showing) await end();
  return undefined;
}

async function draw(): Promise<void> {
  const stock = await confirmStock();
  const content = stock && contentOf(stock);
  if (!content || JSON.stringify(content) === JSON.stringify(drawn)) return;
  await liveCard.update(content);
  drawn = content;
}

function attempt(job: () => Promise<unknown>): Promise<unknown> {
  return inTurn(job).catch((error: unknown) => console.warn('The live card was not updated', error));
}

/** Draws what is held, and fetches nothing. Never rejects. */
export function updateCard(): Promise<unknown> {
  return attempt(draw);
}

/** One round, which books the next for as long as the card is on. */
async function keepCardFresh(): Promise<void> {
  const [began, pace] = [Date.now(), nextCardUpdate(now(), Math.random()) - now()];
  // First what is held, so that a price that has run out says so without waiting for the request.
  await updateCard();
  if (cardCode.get() === null) return;
  await refreshQuotesIfDue();
  await updateCard();
  clearTimeout(timer);
  if (cardCode.get() === null) return;
  const untilStale = (drawn?.staleAt ?? Infinity) - Date.now();
  const wait = Math.min(pace, began + pace - Date.now(), untilStale > 0 ? untilStale : Infinity);
  timer = setTimeout(keepCardFresh, wait);
}

export function setCardOn(on: boolean): Promise<CardOutcome> {
  return inTurn(on ? start : end);
}

/** Takes over a card left from an earlier run. It never starts one. */
export async function startCardSync(): Promise<void> {
  liveCard.onEnded(() => void attempt(end));
  await liveCodePreference.load();
  liveCodePreference.subscribe(() => void attempt(async () => cardCode.get() !== null && start()));
  watchlist.subscribe(() => void attempt(confirmStock));
  languagePreference.subscribe(updateCard);
  foreground.subscribe(keepCardFresh);
  await keepCardFresh();
}
