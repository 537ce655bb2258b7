import { expect, onTestFinished } from 'vitest';

import type { Quote } from '@/domain/contract';
import { startSampleMarket, type SampleOptions } from '@/server/sample';

import { testClock } from './clock';
import { startRelay, type TestRelayOptions } from './relay';

export * from '../../support/portalCalls';

type Options = Omit<SampleOptions, 'now'> & Pick<TestRelayOptions, 'env' | 'sample'>;

/** A relay that has read its listing, in front of the sample market, on one standing clock. */
export async function startOnSample(at: string, { env, sample, ...marketOptions }: Options = {}) {
  const clock = testClock(at);
  const market = await startSampleMarket({ now: clock.now, ...marketOptions });
  onTestFinished(() => market.close());
  const relay = await startRelay({ clock, portalUrl: market.url, env, sample });
  await expect.poll(async () => (await relay.get('/listing')).status, { timeout: 20_000 }).toBe(200);

  async function quotes(...codes: string[]): Promise<Quote[]> {
    const { status, body } = await relay.get(`/quote?codes=${codes.join(',')}`);
    expect(status, body.message).toBe(200);
    return body;
  }

  return {
    clock,
    market,
    relay,
    quotes,
    quote: async (code: string) => (await quotes(code))[0]!,
    pivot: (code: string) => relay.get(`/pivot?code=${code}`),
    /** What the portal itself says now. */
    portal: async (path: string) => (await fetch(market.url + path)).json(),
  };
}

/** For a condition that background work brings about. */
export function eventually<T>(read: () => T) {
  return expect.poll(read, { timeout: 15_000, interval: 25 });
}
