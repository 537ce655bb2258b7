import type { Clock } from '../clock';
import type { Health } from '../health';
import type { Settings } from '../settings';
import { fileStore } from './files';
import { memoryStore } from './memory';
import { redisStore } from './redis';
import type { Store } from './types';

/** Sample data stays in memory, so it can never be served later as real. */
export async function openStore(settings: Settings, clock: Clock, health: Health): Promise<Store> {
  if (settings.sample) return memoryStore(clock);
  if (!settings.redisUrl) return fileStore(settings.dataDir, clock, health.source('store'));
  return redisStore(settings.redisUrl, clock, health.source('store'));
}
