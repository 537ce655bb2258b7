import * as z from 'zod/mini';

import { orNull, SAMPLE_HEADER } from '@/domain/contract';
import { SECOND } from '@/domain/time';

import { RELAY_URL } from './address';

const TIME_LIMIT = 5 * SECOND;

export interface RelayAnswer<Data> {
  data: Data;
  sample: boolean;
  /** The relay's time by `Date` plus `Age`, rounded down to a second; NaN without the header. */
  relayTime: number;
}

/** A list in which a malformed row costs only that row. */
export function rowsOf<Row>(row: z.ZodMiniType<Row>): z.ZodMiniType<Row[]> {
  return z.pipe(
    z.array(orNull(row)),
    z.transform((rows) => rows.filter((entry): entry is Row => entry !== null)),
  );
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
    if (!response.ok) throw new Error(`The relay answered ${response.status}`);
    const { headers } = response;
    return {
      data: schema.parse(await response.json()),
      sample: headers.get(SAMPLE_HEADER) === '1',
      relayTime: Date.parse(headers.get('Date') ?? '') + Number(headers.get('Age')) * SECOND,
    };
  } finally {
    clearTimeout(timer);
  }
}
