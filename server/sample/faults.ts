import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyReply } from 'fastify';

import { SECOND } from '@/domain/time';

import { compactTime } from './portal/wire';

/** A way for the sample market to misbehave. A delay combines with any of the others. */
export interface Fault {
  /** Milliseconds of real time. `Infinity` never answers. */
  delay?: number;
  status?: number;
  /** Seconds, sent with `status`. */
  retryAfter?: number;
  /** A 200 with an HTML page, with half the body, or with nothing. */
  body?: 'html' | 'cut-off' | 'empty';
  /** The portal's figures stay as they were at this instant, inside a fresh envelope. */
  frozenAt?: number;
  /** With `frozenAt`: rows that were trading carry the time of each reply. */
  restamped?: boolean;
  /** Edits the parsed JSON in place, or returns what to send instead. */
  rewrite?: (json: never, url: URL) => unknown;
}

export const HTML_PAGE = '<!doctype html><html lang="ko"><title>안내</title><p>페이지를 찾을 수 없습니다.</p></html>';

const LONGEST_TIMER = 2 ** 31 - 1;

/** The portal's JSON at `now`, or a frozen portal's. */
export function freeze(replyAt: (at: number) => unknown, now: number, { frozenAt, restamped }: Fault = {}): unknown {
  const json = replyAt(frozenAt ?? now) as object;
  if (frozenAt === undefined || !('time' in json)) return json;
  const text = JSON.stringify({ ...json, time: compactTime(now) });
  return JSON.parse(text, (key, stamp: string) => {
    if (!restamped || key !== 'localTradedAt' || Date.parse(stamp) <= frozenAt - SECOND) return stamp;
    return new Date(Date.parse(`${stamp.slice(0, 19)}Z`) + now - frozenAt).toISOString().slice(0, 19) + stamp.slice(-6);
  });
}

/** What to send in place of `payload`. */
export async function spoil(reply: FastifyReply, payload: string, url: URL, fault: Fault): Promise<string> {
  const { delay, status, retryAfter, body, rewrite } = fault;
  if (delay) await sleep(Math.min(delay, LONGEST_TIMER), null, { ref: false });
  if (retryAfter !== undefined) reply.header('Retry-After', retryAfter);
  if (status || body === 'html') {
    reply.code(status ?? 200).type('text/html');
    return HTML_PAGE;
  }
  if (body) return payload.slice(0, body === 'empty' ? 0 : payload.length / 2);
  if (!rewrite || reply.statusCode !== 200) return payload;
  const json: unknown = JSON.parse(payload);
  return JSON.stringify(rewrite(json as never, url) ?? json);
}
