import { Platform } from 'react-native';
import * as z from 'zod/mini';

import { codeSchema } from '@/domain/contract';
import type { WatchItem } from '@/domain/watchlist';
import { nextCardUpdate } from '@/domain/widgets';
import { liveCard } from '@/integrations/liveCard';
import type { CardContent } from '@/integrations/liveCard/types';
import { liveCardMessages } from '@/locales/liveCard';
import { clockOffset, now } from '@/services/app/clock';
import { languagePreference } from '@/services/app/languagePreference';
import { foreground } from '@/services/app/state';
import { quotesResource } from '@/services/quotes/quotes';
import { heldReply, isDue } from '@/services/relay/resources';
import { TURN } from '@/services/relay/turn';
import { createTurns } from '@/services/state/inTurn';
import { createStored } from '@/services/storage/stored';
import { watchlist } from '@/services/watchlist/watchlist';
import { snapshotLanguage, snapshotOf, loadSnapshotSource, refreshQuotesIfDue } from '@/services/widgets/snapshot';

import { liveCodePreference } from './codePreference';
import { sayCardIsOff, sayCardIsOn, type OffReason } from './notice';

/** The stock on the card, or null while it is off. Stored, because the card outlives the app's process. */
export const cardCode = createStored({ key: 'live-card', version: 1, schema: z.nullable(codeSchema), fallback: null });

const inTurn = createTurns();
/** For the next round, and for when the price on the card runs out. */
const timers: Partial<Record<'round' | 'stale', ReturnType<typeof setTimeout>>> = {};

const watched = (code: string | null): WatchItem | undefined => watchlist.get().find((item) => item.code === code);

function contentOf(stock: WatchItem): CardContent {
  const { rows, colors } = snapshotOf('card', [stock]);
  const { url, sample, looks, quotedAt } = rows[0]!;
  const stale = looks.find(({ delayed }) => delayed) ?? looks[0]!;
  const onDevice = (at: number): number | undefined => (at > 0 ? Math.round(at - clockOffset.get()) : undefined);
  const { liveCard: title, running, turnOff } = liveCardMessages[snapshotLanguage()];
  const times = { staleAt: onDevice(stale.from), quotedAt: onDevice(quotedAt) };
  return { url, sample, colors, current: looks[0]!, stale, ...times, labels: { title, running, turnOff } };
}

async function end(reason?: OffReason): Promise<void> {
  Object.values(timers).forEach(clearTimeout);
  sayCardIsOff(reason);
  await Promise.all([cardCode.set(null), liveCard.end()]);
}

async function start(): Promise<void> {
  const [picked] = await Promise.all([liveCodePreference.load(), loadSnapshotSource()]);
  const stock = watched(picked) ?? watchlist.get()[0];
  if (!stock) return end('noStock');
  const content = contentOf(stock);
  try {
    await liveCard.start(content);
  } catch {
    return end(Platform.OS === 'ios' ? 'noActivities' : 'noNotifications');
  }
  await Promise.all([cardCode.set(stock.code), sayCardIsOn(content.current.name)]);
  void keepCardFresh();
}

/** The card's stock. Ends the card if the system or the watchlist no longer has it. */
async function confirmStock(): Promise<WatchItem | undefined> {
  const [code, readable] = await Promise.all([cardCode.load(), loadSnapshotSource()]);
  if (!readable) return undefined;
  const [stock, on] = [watched(code), await liveCard.isOn()];
  if (stock && on) return stock;
  if (code !== null) await end(stock ? 'ended' : 'stockDeleted');
  else if (on) await end();
  return undefined;
}

async function draw(): Promise<void> {
  const stock = await confirmStock();
  if (!stock) return;
  const content = contentOf(stock);
  await liveCard.update(content);
  clearTimeout(timers.stale);
  if (content.staleAt !== undefined) timers.stale = setTimeout(updateCard, content.staleAt - Date.now());
}

function attempt(job: () => Promise<unknown>): Promise<unknown> {
  return inTurn(job).catch((error: unknown) => console.warn('The live card was not updated', error));
}

export const startCard = (): Promise<unknown> => attempt(start);
export const endCard = (reason?: OffReason): Promise<unknown> => attempt(() => end(reason));
/** Draws what is held, and fetches nothing. */
export const updateCard = (): Promise<unknown> => attempt(draw);

/** One round, which books the next for as long as the card is on. */
async function keepCardFresh(): Promise<void> {
  await attempt(confirmStock);
  if (cardCode.get() === null) return;
  const askedAt = isDue(quotesResource) ? now() : (heldReply(quotesResource)?.askedAt ?? now());
  clearTimeout(timers.round);
  timers.round = setTimeout(keepCardFresh, nextCardUpdate(now(), askedAt, TURN, Math.random()) - now());
  await refreshQuotesIfDue();
  await updateCard();
}

/** Takes over a card left from an earlier run. It never starts one. */
export async function startCardSync(): Promise<void> {
  await liveCodePreference.load();
  liveCodePreference.subscribe(() => void attempt(async () => cardCode.get() !== null && start()));
  watchlist.subscribe(() => void attempt(confirmStock));
  languagePreference.subscribe(updateCard);
  foreground.subscribe(keepCardFresh);
  await keepCardFresh();
}
