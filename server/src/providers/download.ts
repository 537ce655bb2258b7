import { HOUR, SECOND } from '@/domain/time';

import type { Clock } from '../clock';
import { messageOf, SourceError } from '../errors';

const TIME_LIMIT = 3 * SECOND;
const SIZE_LIMIT = 2 * 1024 * 1024;
/** A mistaken `Retry-After` must not silence a relay for days. */
const LONGEST_RETRY_AFTER = HOUR;

export interface DownloadOptions {
  headers?: Record<string, string>;
  /** For the whole exchange, body included; 3 s unless set. */
  timeoutMs?: number;
  /** After decompression; 2 MiB unless set. */
  maxBytes?: number;
  /** Followed unless set to `manual`, which makes a redirect a failure. */
  redirect?: 'follow' | 'manual';
}

export interface Downloaded {
  /** 2xx, or 304 for a conditional request. */
  status: number;
  headers: Headers;
  body: Buffer;
}

/** A GET with a time and a size limit. Every failure is a `SourceError` whose message holds no address. */
export type Download = (url: string, options?: DownloadOptions) => Promise<Downloaded>;

function retryAfterMs(header: string | null, now: number): number | undefined {
  if (!header) return undefined;
  const wait = /^\d+$/.test(header) ? Number(header) * SECOND : Date.parse(header) - now;
  return wait > 0 ? Math.min(wait, LONGEST_RETRY_AFTER) : undefined;
}

async function readBody(response: Response, maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > maxBytes) throw new SourceError(`the reply is larger than ${maxBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** `closing` aborts what is under way and refuses the rest. */
export function createDownload(clock: Clock, closing?: AbortSignal): Download {
  const running = new Set<AbortController>();
  const stopping = new SourceError('the relay is stopping');
  closing?.addEventListener('abort', () => running.forEach((call) => call.abort(stopping)));

  return async (url, { headers, timeoutMs = TIME_LIMIT, maxBytes = SIZE_LIMIT, redirect } = {}) => {
    if (closing?.aborted) throw stopping;
    const call = new AbortController();
    const timer = setTimeout(() => call.abort(new SourceError(`no answer in ${timeoutMs / SECOND} s`)), timeoutMs);
    running.add(call);
    try {
      const response = await fetch(url, { headers, redirect, signal: call.signal });
      const { status } = response;
      if (response.ok || status === 304) {
        return { status, headers: response.headers, body: await readBody(response, maxBytes) };
      }
      call.abort();
      const wait = retryAfterMs(response.headers.get('retry-after'), clock.now());
      throw new SourceError(`HTTP ${status}`, { status, retryAfterMs: wait });
    } catch (error) {
      if (error instanceof SourceError) throw error;
      const cause = (error as { cause?: NodeJS.ErrnoException }).cause;
      throw new SourceError(`the connection failed: ${cause?.code ?? messageOf(cause ?? error)}`);
    } finally {
      clearTimeout(timer);
      running.delete(call);
    }
  };
}
