import { parseArgs } from 'node:util';

import { dateSchema } from '@/domain/contract';
import { isTradingDay, previousTradingDay } from '@/domain/market';
import { kstDate, kstInstant } from '@/domain/time';

import { messageOf } from '../src/errors';

/** Inside the regular session on late-opening days too. */
const DEFAULT_TIME = '10:30';
const MOMENT = /^(?:(\d{4}-\d\d-\d\d)[ T]+)?([01]?\d|2[0-3])(?::?([0-5]\d)(?::([0-5]\d))?)?$/;

export const HELP = `Usage: stock-quote-widget [command] [options]

Commands
  (none)         Serve the web app and the relay on one port, on the sample market
  relay          Run the relay alone, on the real sources
  check          Call each real source once, and report what could be read

Options
  --at <time>    Start the sample market at this Korean time (${DEFAULT_TIME} unless given).
                 "16:00" is on the latest trading day; "2026-11-19 16:00" names the day
  --live         Serve the web app on the real sources
  --port <port>  The same as PORT
  -h, --help     Show this text
  -v, --version  Show the version

Settings (environment variables)
  HOST, PORT             Where to listen: 127.0.0.1 and 8787 unless set
  RELAY_PORTAL_URL       One origin in place of the portal's hosts
  RELAY_FEEDS_FILE       A JSON array of {"outlet", "url"} in place of the built-in feeds
  RELAY_DATA_DIR         The folder for last good data: .data unless set
  RELAY_REDIS_URL        A Redis or Valkey that several relays share
  RELAY_RATE_LIMIT       Requests a minute from one address
  RELAY_STOCK_CALL_RATE  Calls a second to the portal for single stocks: 10 unless set
  RELAY_TRUST_PROXY      Addresses or ranges of the proxies in front of the relay
  RELAY_LOG_LEVEL        debug, info, warn, error or silent`;

/** A mistake on the command line. Its message is written for the user. */
export class UsageError extends Error {}

export type Command = { port?: string } & (
  { name: 'help' | 'version' | 'live' | 'relay' | 'check' } | { name: 'sample'; startAt: number }
);

/** Without a date, the time is on the latest trading day. */
export function sampleStart(now: number, typed = DEFAULT_TIME): number {
  const [, date, hour, minute = '00', second = '00'] = MOMENT.exec(typed.normalize('NFKC').trim()) ?? [];
  if (!hour || (date && !dateSchema.safeParse(date).success)) {
    throw new UsageError(`--at takes a Korean time like 16:00 or "2026-11-19 16:00", not "${typed}".`);
  }
  const today = kstDate(now);
  const day = date ?? (isTradingDay(today) ? today : previousTradingDay(today));
  return kstInstant(day, `${hour.padStart(2, '0')}:${minute}:${second}`);
}

const OPTIONS = {
  at: { type: 'string' },
  live: { type: 'boolean' },
  port: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
} as const;

function parse(args: string[]): ReturnType<typeof parseArgs<{ options: typeof OPTIONS; allowPositionals: true }>> {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    // Node goes on to explain how to pass a positional that starts with a dash, which no command takes.
    throw new UsageError(`${messageOf(error).split(/\.\s/)[0]}.`);
  }
}

export function readCommand(args: string[], now: number): Command {
  const { values, positionals } = parse(args);
  const { at, live, port, help, version } = values;
  const word = positionals.join(' ');
  if (help || word === 'help') return { name: 'help' };
  if (version) return { name: 'version' };
  if (word !== '' && word !== 'relay' && word !== 'check') {
    const hint = MOMENT.test(word) ? ` For a time, write --at ${word} (through npm: npm start -- --at ${word}).` : '';
    throw new UsageError(`Unknown command "${word}".${hint}`);
  }
  const name = word || (live ? 'live' : 'sample');
  if (name === 'sample') return { name, port, startAt: sampleStart(now, at) };
  if (at !== undefined) throw new UsageError('--at sets the sample market’s time. The real sources have their own.');
  return { name, port };
}
