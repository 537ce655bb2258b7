import { SECOND } from '@/domain/time';

import type { CacheOptions, LastGood } from '../cache/lastGood';
import type { Clock } from '../clock';

/** Nothing market-wide is polled: a source is read when someone asks, and at most this often. */
export const READ_LIFE = 15 * SECOND;
/** In a crowd, a value is served for this long past its life while the next is read. */
const SERVED_WHILE_READ = 5 * SECOND;

interface Caches {
  clock: Clock;
  cache<T>(options: CacheOptions<T>): LastGood<T>;
}

type Options<T> = Pick<CacheOptions<T>, 'name' | 'schema' | 'load'> & Partial<Pick<CacheOptions<T>, 'fresh'>>;

/** A cache of one thing that every phone asks for. Only a request that follows a quiet spell waits for the portal. */
export function createSingle<T>({ cache, clock }: Caches, options: Options<T>): LastGood<T> {
  const source = cache<T>({ max: 1, fresh: READ_LIFE, ...options });
  let undueAt = -Infinity;

  const get: LastGood<T>['get'] = async (key, waitMs) => {
    const held = source.peek();
    if (!source.isDue()) undueAt = clock.monotonic();
    else if (held && clock.monotonic() - undueAt < SERVED_WHILE_READ) void source.refresh();
    else return source.get(key, waitMs);
    return held;
  };

  return {
    ...source,
    get,
    async require(key, waitMs) {
      const held = await get(key, waitMs);
      if (held) return held;
      throw source.unavailable();
    },
  };
}
