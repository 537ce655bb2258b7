// iOS. Android has its twin, and the web build imports neither.
import { createLiveActivity, type LiveActivity } from 'expo-widgets';

import { QuoteActivity } from './QuoteActivity';
import type { CardContent, LiveCard } from './types';

const activities = createLiveActivity<CardContent>('QuoteActivity', QuoteActivity);

/** An activity that iOS has ended is no longer listed, but stays on the lock screen for hours unless removed. */
let lastSeen: LiveActivity<CardContent> | undefined;
let lastSent: string | undefined;

function staleDate({ staleAt }: CardContent): Date | undefined {
  return staleAt === undefined ? undefined : new Date(staleAt);
}

async function end(): Promise<void> {
  const known = [...activities.getInstances(), lastSeen];
  lastSeen = undefined;
  // Ending one that is already gone rejects.
  await Promise.all(known.map((activity) => activity?.end('immediate').catch(() => undefined)));
}

export const liveCard: LiveCard = {
  isOn: async () => activities.getInstances().length > 0,
  async start(content) {
    // An activity's link is fixed when it starts, so another stock needs a new one.
    await end();
    lastSeen = activities.start(content, content.url, staleDate(content));
    lastSent = JSON.stringify(content);
  },
  async update(content) {
    if (JSON.stringify(content) === lastSent) return;
    lastSeen = activities.getInstances()[0] ?? lastSeen;
    await lastSeen?.update(content, staleDate(content));
    lastSent = JSON.stringify(content);
  },
  end,
};
