import { DAY } from '@/domain/time';

import { OLDEST_DAYS, type Probe } from './probe';
import { SourceError } from '../../src/errors';
import { feedSourceName } from '../../src/news/archive';
import type { Download } from '../../src/providers/download';
import { readFeed, type Feed } from '../../src/providers/feeds';

export function feedProbes(download: Download, feeds: Feed[], now: number): Record<string, Probe> {
  const probe =
    ({ outlet, url }: Feed): Probe =>
    async (warn) => {
      const items = await readFeed(download, url).catch((error: Error) => {
        throw new SourceError(`${error.message} (${outlet}, ${url})`);
      });
      if (items.length === 0) warn('it has no headlines');
      else if (items.every(({ publishedAt }) => (publishedAt ?? now) < now - OLDEST_DAYS * DAY))
        warn('it has only old headlines');
      return `${items.length} headlines (${outlet}, ${url})`;
    };
  return Object.fromEntries(feeds.map((feed) => [feedSourceName(feed.url), probe(feed)]));
}
