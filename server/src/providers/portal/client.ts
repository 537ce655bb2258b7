import type { Clock } from '../../clock';
import { SourceError } from '../../errors';
import type { Download, DownloadOptions } from '../download';

const ORIGINS = {
  poll: 'https://polling.finance.naver.com',
  mobile: 'https://m.stock.naver.com',
  api: 'https://api.stock.naver.com',
  web: 'https://stock.naver.com',
};
export type PortalHost = keyof typeof ORIGINS;

const HEADERS = {
  accept: 'application/json',
  referer: `${ORIGINS.web}/`,
  'user-agent': 'Mozilla/5.0 (compatible; stock-quote-widget)',
};

export interface Portal {
  /** The parsed JSON at a full path, such as `/api/realtime/domestic/index/KOSPI`. Throws a `SourceError`. */
  get(host: PortalHost, path: string, limits?: Pick<DownloadOptions, 'maxBytes' | 'timeoutMs'>): Promise<unknown>;
}

function parseJson(body: Buffer): unknown {
  if (body.length === 0) throw new SourceError('the reply is empty');
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new SourceError('the reply is not JSON, or is cut off');
  }
}

/** A `Retry-After` silences every call to that host, whichever source met it. */
export function createPortal(download: Download, clock: Clock, origin?: string): Portal {
  const quietUntil: Partial<Record<PortalHost, number>> = {};

  return {
    async get(host, path, limits) {
      const retryAfterMs = (quietUntil[host] ?? 0) - clock.monotonic();
      if (retryAfterMs > 0) throw new SourceError('the portal asked for a pause', { retryAfterMs });
      try {
        const url = (origin ?? ORIGINS[host]) + path;
        return parseJson((await download(url, { ...limits, headers: HEADERS, redirect: 'manual' })).body);
      } catch (error) {
        const asked = error instanceof SourceError && error.details.retryAfterMs;
        if (asked) quietUntil[host] = clock.monotonic() + asked;
        throw error;
      }
    },
  };
}
