import Fastify from 'fastify';

import type { Stock } from '@/domain/contract';
import type { IsoDate } from '@/domain/time';

import { freeze, HTML_PAGE, spoil, type Fault } from './faults';
import { sampleFeeds, serveSampleFeeds } from './feeds';
import { koreanCalendar } from './model/days';
import { createInstruments } from './model/instruments';
import { defaultListing, describeStock } from './model/listing';
import type { Scenario } from './model/stocks';
import { portalReply, Refusal, type World } from './portal';

export interface SampleOptions {
  /** Epoch milliseconds. */
  now: () => number;
  listing?: readonly Stock[];
  /** By stock code. */
  scenarios?: Record<string, Scenario>;
  /** Closures that the calendar does not know of. */
  holidays?: IsoDate[];
  /** How many the outlets publish in 24 hours. */
  headlines?: number;
  /** Off for a long run, where the log would only grow. */
  logCalls?: boolean;
  /** 127.0.0.1 unless set. */
  host?: string;
}

export interface SampleCall {
  /** By the injected clock. */
  at: number;
  /** With its query. */
  path: string;
}

/** A part of a path and query, or a pattern for them. The empty string matches every call. */
export type PathMatch = string | RegExp;

export interface SampleMarket {
  /** The origin that stands for all of the portal's hosts. */
  url: string;
  /** The made-up outlets, as the relay's feeds file lists them. */
  feeds: { outlet: string; url: string }[];
  /** What really happens in it, whatever its faults make it say. */
  world: World;
  calls: SampleCall[];
  callsTo(path: PathMatch): SampleCall[];
  /** The newest matching fault applies. Returns a function that lifts it. */
  fail(path: PathMatch, fault: Fault): () => void;
  /** Lifts every fault. */
  heal(): void;
  close(): Promise<void>;
}

const matches = (path: string, match: PathMatch): boolean =>
  typeof match === 'string' ? path.includes(match) : match.test(path);

/** A made-up market in the portal's and the outlets' wire formats, on a free port. */
export async function startSampleMarket(options: SampleOptions): Promise<SampleMarket> {
  const { now, listing = defaultListing(), scenarios = {}, holidays = [], logCalls = true } = options;
  const world: World = {
    calendar: koreanCalendar(holidays),
    scenarios,
    stocks: new Map(listing.map((stock) => [stock.code, describeStock(stock)])),
    instruments: createInstruments(holidays),
  };
  const calls: SampleCall[] = [];
  let faults: { path: PathMatch; fault: Fault }[] = [];
  const faultOn = (path: string): Fault | undefined => faults.find((entry) => matches(path, entry.path))?.fault;

  const app = Fastify({ forceCloseConnections: true });
  app.addHook('onRequest', async ({ url: path }) => {
    if (logCalls) calls.push({ at: now(), path });
  });
  app.addHook('onSend', async ({ url: path }, reply, payload: string) => {
    const fault = faultOn(path);
    return fault ? spoil(reply, payload, new URL(origin + path), fault) : payload;
  });
  serveSampleFeeds(app, { now, headlines: options.headlines });
  app.get('/*', async (request, reply) => {
    try {
      return freeze((at) => portalReply(world, at, new URL(origin + request.url)), now(), faultOn(request.url));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return reply.code(error.status).type('text/html').send(HTML_PAGE);
    }
  });
  const origin: string = await app.listen({ host: options.host ?? '127.0.0.1', port: 0 });

  return {
    url: origin,
    feeds: sampleFeeds(origin),
    world,
    calls,
    callsTo: (match) => calls.filter(({ path }) => matches(path, match)),
    fail(path, fault) {
      const entry = { path, fault };
      faults.unshift(entry);
      return () => void (faults = faults.filter((other) => other !== entry));
    },
    heal: () => void (faults = []),
    close: () => app.close(),
  };
}
