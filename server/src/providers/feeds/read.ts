import { SECOND } from '@/domain/time';

import type { Download } from '../download';
import { type FeedItem, parseItems } from './parse';

/** Some outlets refuse a library's default agent. */
const HEADERS = { 'user-agent': 'stock-quote-widget-relay (RSS reader)' };

/** A feed's current items. Throws an error that names the cause. */
export async function readFeed(download: Download, url: string): Promise<FeedItem[]> {
  const { body, headers } = await download(url, { headers: HEADERS, timeoutMs: 10 * SECOND });
  return parseItems(body, /charset="?([\w-]+)/i.exec(headers.get('content-type') ?? '')?.[1], url);
}
