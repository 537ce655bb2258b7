import { SECOND } from '@/domain/time';

import type { RelayPlugin } from '../context';
import { newsRoute } from '../http/news';
import { createNewsService } from '../news/service';
import { loadFeeds } from '../providers/feeds';

export const news: RelayPlugin = async (app, { context }) => {
  const { sample, feedsFile } = context.settings;
  // The sample market never reaches for the real outlets.
  const service = createNewsService(context, sample && !feedsFile ? [] : loadFeeds(feedsFile));

  context.every('news', SECOND, () => service.keepUp());
  await app.register(newsRoute, { service });
};
