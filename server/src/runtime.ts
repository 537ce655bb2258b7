import type { FastifyBaseLogger, FastifyInstance } from 'fastify';

import { createLastGood, type CacheOptions, type LastGood } from './cache/lastGood';
import { systemClock, type Clock } from './clock';
import { createHealth, type Health } from './health';
import { createDownload, type Download } from './providers/download';
import { createPortal, type Portal } from './providers/portal/client';
import type { Settings } from './settings';
import { openStore } from './store';
import type { Store } from './store/types';
import { createTimers, type Every } from './timers';

/** Each part left out is made from the settings. */
export interface RelayOptions {
  settings: Settings;
  clock?: Clock;
  store?: Store;
  download?: Download;
  portal?: Portal;
  /** Where log lines go; standard output unless set. */
  logStream?: { write(line: string): void };
}

export interface Runtime {
  settings: Settings;
  clock: Clock;
  log: FastifyBaseLogger;
  health: Health;
  store: Store;
  download: Download;
  portal: Portal;
  every: Every;
  cache<T>(options: CacheOptions<T>): LastGood<T>;
}

/** Its jobs, calls and store end when the app closes. */
export async function createRuntime(app: FastifyInstance, options: RelayOptions): Promise<Runtime> {
  const { settings, clock = systemClock } = options;
  const closing = new AbortController();
  const health = createHealth(clock, app.log);
  const store = options.store ?? (await openStore(settings, clock, health));
  const download = options.download ?? createDownload(clock, closing.signal);

  app.addHook('onClose', async () => {
    closing.abort();
    await store.close();
  });

  return {
    settings,
    clock,
    log: app.log,
    health,
    store,
    download,
    portal: options.portal ?? createPortal(download, clock, settings.portalUrl),
    every: createTimers(app, closing.signal),
    cache: (cacheOptions) => createLastGood({ clock, store, health }, cacheOptions),
  };
}
