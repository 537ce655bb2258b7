import * as z from 'zod/mini';

import { SAMPLE_HEADER } from '@/domain/contract';
import { SECOND } from '@/domain/time';

import { RELAY_URL } from './address';

export { rowsOf } from '@/domain/contract';

const TIME_LIMIT = 5 * SECOND;

export interface RelayAnswer<Data> {
  data: Data;
  sample: boolean;
  /** The relay's time by `Date` plus `Age`, rounded down to a second; NaN without the header. */
  relayTime: number;
}

/**
 * UNREACHABLE: no whole reply from the relay in time. SOURCE_DOWN: it answers, but its source does not.
 * NOT_OFFERED: it has no such route or thing, as with an older relay. REFUSED: any other refusal or bad reply.
 */
export type Failure = 'UNREACHABLE' | 'SOURCE_DOWN' | 'NOT_OFFERED' | 'REFUSED';

const FAILURES: Record<number, Failure> = { 400: 'NOT_OFFERED', 404: 'NOT_OFFERED', 503: 'SOURCE_DOWN' };

export class RelayError extends Error {
  constructor(readonly failure: Failure) {
    super(`The relay's reply is no use: ${failure}`);
  }
}

export function failureOf(error: unknown): Failure {
  return error instanceof RelayError ? error.failure : 'UNREACHABLE';
}

/** Rejects on a refusal, a reply of the wrong shape, or no whole reply within 5 s. */
export async function getFromRelay<Data>(path: string, schema: z.ZodMiniType<Data>): Promise<RelayAnswer<Data>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIME_LIMIT);
  try {
    const response = await fetch(RELAY_URL + path, {
      headers: { Accept: 'application/json' },
      signal: controller.signal,
    });
    // The relay's errors are JSON too. Anything else is a proxy or a captive portal in its place.
    const body: unknown = await response.json();
    const parsed = response.ok ? schema.safeParse(body) : undefined;
    if (!parsed?.success) throw new RelayError(FAILURES[response.status] ?? 'REFUSED');
    const { headers } = response;
    return {
      data: parsed.data,
      sample: headers.get(SAMPLE_HEADER) === '1',
      relayTime: Date.parse(headers.get('Date') ?? '') + Number(headers.get('Age')) * SECOND,
    };
  } finally {
    clearTimeout(timer);
  }
}
