import { SECOND } from '@/domain/time';

import type { NewsService } from '../news/service';
import type { Runtime } from '../runtime';

/** Starts the feed reads that are due, and compiles what has arrived, so that no request has to. */
export function startNewsJob({ every }: Runtime, news: NewsService): void {
  every('news', SECOND, () => {
    news.readFeeds();
    return news.update();
  });
}
