import * as z from 'zod/mini';

export interface Settings {
  host: string;
  port: number;
  /** One origin in place of all four portal hosts. */
  portalUrl?: string;
  feedsFile?: string;
  dataDir: string;
  redisUrl?: string;
  /** Requests a minute from one address. */
  rateLimit: number;
  /** Calls a second to the portal for single stocks, from all relays together. */
  stockCallRate: number;
  /** Addresses and ranges whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  logLevel: string;
  /** The sources are the sample market: every reply says so, and nothing is stored. No variable sets this. */
  sample: boolean;
}

/** Its message is written for the operator. */
export class SettingsError extends Error {}

/** A carrier can put 2,000 phones behind one address, and a phone's busiest minute has under 40 requests. */
const RATE_LIMIT = 2000 * 40;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

function wholeNumber(min: number, max: number): z.ZodMiniType<number> {
  const digits = z.pipe(z.string().check(z.regex(/^\d+$/)), z.transform(Number));
  return z.pipe(digits, z.number().check(z.gte(min), z.lte(max)));
}

const origin = z.pipe(
  z
    .url({ protocol: /^https?$/, abort: true })
    .check(z.refine((url) => new URL(url).href === `${new URL(url).origin}/`)),
  z.transform((url) => new URL(url).origin),
);

const addressList = z.pipe(
  z.pipe(
    z.string(),
    z.transform((list) => list.split(/[\s,]+/).filter(Boolean)),
  ),
  z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])),
);

/** Throws a `SettingsError` that names every bad variable. A blank variable counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const problems: string[] = [];

  function read<T>(name: string, schema: z.ZodMiniType<T>, expected: string): T | undefined {
    const text = env[name]?.trim();
    if (!text) return undefined;
    const { success, data } = schema.safeParse(text);
    // An address can hold a password, so it is not repeated.
    if (!success) problems.push(`${name} must be ${expected}${name.endsWith('_URL') ? '' : `, not "${text}"`}.`);
    return data;
  }

  const settings: Settings = {
    host: read('HOST', z.union([z.hostname(), z.ipv6()]), 'a host name or an IP address') ?? '127.0.0.1',
    port: read('PORT', wholeNumber(0, 65535), 'a whole number from 0 to 65535') ?? 8787,
    portalUrl: read('RELAY_PORTAL_URL', origin, 'an http or https origin with no path, like http://127.0.0.1:9000'),
    feedsFile: read('RELAY_FEEDS_FILE', z.string(), 'a path'),
    dataDir: read('RELAY_DATA_DIR', z.string(), 'a path') ?? '.data',
    redisUrl: read('RELAY_REDIS_URL', z.url({ protocol: /^rediss?$/ }), 'an address like redis://127.0.0.1:6379'),
    rateLimit:
      read('RELAY_RATE_LIMIT', wholeNumber(1, Number.MAX_SAFE_INTEGER), 'a whole number above 0') ?? RATE_LIMIT,
    stockCallRate: read('RELAY_STOCK_CALL_RATE', wholeNumber(1, 1000), 'a whole number from 1 to 1000') ?? 10,
    trustedProxies: read('RELAY_TRUST_PROXY', addressList, 'IP addresses or CIDR ranges, split by commas') ?? [],
    logLevel: read('RELAY_LOG_LEVEL', z.enum(LOG_LEVELS), `one of ${LOG_LEVELS.join(', ')}`) ?? 'info',
    sample: false,
  };
  if (problems.length > 0) throw new SettingsError(problems.join('\n'));
  return settings;
}
