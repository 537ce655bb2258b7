import { once } from 'node:events';

import { DAY, SECOND } from '@/domain/time';

import type { Clock } from '../clock';
import { messageOf } from '../errors';
import type { SourceHealth } from '../health';
import { memoryTable } from './memory';
import type { Store, StoredSchema, Table } from './types';

/** Longer than the longest market holiday. Expiry is what bounds the keys. */
const KEEP_FOR = 14 * DAY;
const QUEUE_LIFE = 10 * SECOND;

function parseOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Memory in front of a Redis or Valkey. While that is away, each relay carries on by itself. */
export async function redisStore(url: string, clock: Clock, health: SourceHealth): Promise<Store> {
  // Imported here, so that a relay on files does not carry it in memory.
  const { Redis } = await import('ioredis');
  const redis = new Redis(url, {
    keyPrefix: 'stock-quote-widget:',
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    commandTimeout: SECOND / 2,
    // A server that hangs is dropped, so commands fail at once until it is back.
    socketTimeout: SECOND,
    retryStrategy: () => SECOND,
  });
  redis.on('error', (error: NodeJS.ErrnoException) => health.failed(`Redis: ${error.code ?? error.message}`));
  redis.on('ready', () => health.succeeded());
  // A Redis that is away does not hold up the start.
  await once(redis, 'ready', { signal: AbortSignal.timeout(2 * SECOND) }).catch(() => undefined);

  async function attempt<T>(command: () => Promise<T>, whenAway: T): Promise<T> {
    if (redis.status !== 'ready') return whenAway;
    try {
      const result = await command();
      health.succeeded();
      return result;
    } catch (error) {
      health.failed(`Redis: ${messageOf(error)}`);
      return whenAway;
    }
  }

  async function send(commands: (string | number)[][]): Promise<void> {
    if (commands.length === 0) return;
    await attempt(async () => {
      const failure = (await redis.pipeline(commands).exec())?.find(([error]) => error);
      if (failure) throw failure[0];
    }, undefined);
  }

  return {
    redis,
    table<T>(name: string, max: number, schema: StoredSchema<T>): Table<T> {
      const memory = memoryTable<T>(clock, max);
      return {
        get: memory.get,
        async put(entries) {
          void memory.put(entries);
          await send(entries.map(([key, held]) => ['set', `${name}:${key}`, JSON.stringify(held), 'PX', KEEP_FOR]));
        },
        async pull(keys) {
          if (keys.length === 0) return;
          const texts = await attempt(() => redis.mget(keys.map((key) => `${name}:${key}`)), []);
          const found = texts.flatMap((text, at) => (text ? [[keys[at], parseOrNull(text)]] : []));
          const refused = memory.merge(found, schema);
          if (refused > 0) health.succeeded([`${name}: ${refused} of the wrong shape left out`]);
        },
      };
    },
    peers: {
      claim: async (name, ms) => (await attempt(() => redis.set(`claim:${name}`, 1, 'PX', ms, 'NX'), 'OK')) === 'OK',
      extend: (name, ms) => send([['pexpire', `claim:${name}`, ms]]),
      release: (name) => send([['del', `claim:${name}`]]),
      async spend(name, limit, ms) {
        const key = `spent:${name}`;
        const replies = await attempt(() => redis.multi().set(key, 0, 'PX', ms, 'NX').incr(key).exec(), null);
        if (Number(replies?.[1]?.[1] ?? 0) <= limit) return true;
        // Given back, so that callers with a higher limit still find room.
        await attempt(() => redis.multi().set(key, 1, 'PX', ms, 'NX').decr(key).exec(), null);
        return false;
      },
      offer: (queue, items) =>
        send([
          ['zadd', `queue:${queue}`, ...items.flat()],
          ['pexpire', `queue:${queue}`, QUEUE_LIFE],
        ]),
      async take(queue, count) {
        const flat = await attempt(() => redis.zpopmin(`queue:${queue}`, count), []);
        return flat.filter((_item, at) => at % 2 === 0);
      },
    },
    async close() {
      redis.disconnect();
    },
  };
}
