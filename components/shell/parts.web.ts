import { online } from '@/services/app/state';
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

export async function loadParts(): Promise<void> {
  try {
    parts.set(await import('./laterParts'));
  } catch (error) {
    console.error(error);
    parts.set('FAILED');
    return reloadOnce();
  }
  sessionStorage.removeItem(RELOADED);
}

online.subscribe(() => online.get() && parts.get() === 'FAILED' && void loadParts());

/** Its code is in the later chunk, so it starts once a screen has asked for that. */
export function startAppWideWork(): void {
  const stop = parts.subscribe(() => {
    const loaded = parts.get();
    if (typeof loaded !== 'object') return;
    stop();
    loaded.startAppWideWork();
  });
}
