import { movesIn, type Alert } from '@/domain/alerts';
import type { TodayBrief } from '@/domain/contract';
import { kstIso } from '@/domain/time';
import { notifications } from '@/integrations/notifications';
import { now } from '@/services/app/clock';
import { receivedBrief, todayResource } from '@/services/overview/resources';
import type { Reply } from '@/services/relay/ask';
import { refresh } from '@/services/relay/resources';

import { claimRealMoves, claimSampleMoves } from './history';
import { alertThresholds } from './thresholds';

type AlertListener = (alert: Alert) => void | Promise<void>;

export interface AlertChannel {
  /** Asks for permission to notify. Resolves to this device's token, or to null when that is refused. */
  register(): Promise<string | null>;
  /** Hears each alert once. Returns the function that stops it. */
  onAlert(listener: AlertListener): () => void;
}

/** No server sends to the local channel, so its token only says that permission was given. */
const LOCAL_TOKEN = 'local';

const listeners = new Set<AlertListener>();

async function examine({ data, sample }: Reply<TodayBrief>): Promise<void> {
  const thresholds = await alertThresholds.load();
  const at = now();
  const moves = movesIn(data, at);
  if (moves.length === 0) return;
  const claim = sample ? claimSampleMoves : claimRealMoves;
  for (const { kind, pct, price, settledOn } of await claim(moves, thresholds, at)) {
    const alert = { kind, pct, price, settledOn, firedAt: kstIso(at), sample };
    await Promise.all([...listeners].map((listener) => listener(alert)));
  }
}

// Briefs are examined in turn, so two at once cannot both fire. After a failure the next brief tries again.
let examining = Promise.resolve();
receivedBrief.subscribe(() => {
  const reply = receivedBrief.get();
  if (reply) examining = examining.then(() => examine(reply)).catch(() => undefined);
});

/** The local `AlertChannel`: it examines each brief that the app receives, whoever asked for it. */
export const alertChannel: AlertChannel = {
  register: async () => ((await notifications.requestPermission()) === 'GRANTED' ? LOCAL_TOKEN : null),
  onAlert(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};

/** Asks for a brief, and resolves once the listeners have dealt with what it raised. Never rejects. */
export async function pollLocalChannel(): Promise<void> {
  await refresh(todayResource);
  await examining;
}
