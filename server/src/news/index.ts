import { SECOND } from '@/domain/time';

import type { RelayPlugin } from '../context';
import { newsRoute } from '../http/news';
import { loadFeeds } from '../providers/feeds';
import { createNewsDesk } from './desk';

export const news: RelayPlugin = async (app, { context }) => {
  const { sample, feedsFile } = context.settings;
  // The sample market never reaches for the real outlets.
  const desk = createNewsDesk(context, sample && !feedsFile ? [] : loadFeeds(feedsFile));

  context.every('news', SECOND, () => desk.keepUp());
  await app.register(newsRoute, { desk });
};
