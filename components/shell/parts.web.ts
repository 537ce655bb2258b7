import { online } from '@/services/app/state';
import { askAheadForLadders } from '@/services/stand/ladders';
import { createObservable } from '@/services/state/observable';

import type * as Parts from './laterParts';

const RELOADED = 'stock-quote-widget/reloaded';

export const parts = createObservable<typeof Parts | 'FAILED' | undefined>(undefined);

/** After an upgrade this page's chunk is gone. With the server away, a reload would lose the saved prices too. */
async function reloadOnce(): Promise<void> {
  const page = await fetch('/', { method: 'HEAD', cache: 'no-store' }).catch(() => undefined);
  if (!page?.ok || sessionStorage.getItem(RELOADED)) return;
  sessionStorage.setItem(RELOADED, 'true');
  location.reload();
}

async function importParts(): Promise<void> {
  try {
    parts.set(await import('./laterParts'));
  } catch (error) {
    console.error(error);
    parts.set('FAILED');
    return reloadOnce();
  }
  sessionStorage.removeItem(RELOADED);
}

let isWorking = false;

/** A screen calls it once it is drawn. App-wide work is in the chunk, and starts then. */
export async function loadParts(): Promise<void> {
  await importParts();
  const loaded = parts.get();
  if (typeof loaded !== 'object' || isWorking) return;
  isWorking = true;
  loaded.startAppWideWork();
}

online.subscribe(() => online.get() && parts.get() === 'FAILED' && void loadParts());

/** Only the Watchlist can be drawn without the chunk, so a page that opens elsewhere asks for it at once. */
export function startParts(): void {
  if (location.pathname === '/stand') askAheadForLadders(new URLSearchParams(location.search).get('code') ?? '');
  if (location.pathname !== '/') void importParts();
}
