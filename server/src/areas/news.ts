import type { RelayPlugin } from '../context';
import { newsRoute } from '../http/news';
import { topIssuesRoute } from '../http/topIssues';
import { startNewsJob } from '../jobs/news';
import { createNewsService } from '../news/service';
import { loadFeeds } from '../providers/feeds';

export const news: RelayPlugin = async (app, { context }) => {
  const { sample, feedsFile } = context.settings;
  // The sample market never reaches for the real outlets.
  const service = createNewsService(context, context.listing, sample && !feedsFile ? [] : loadFeeds(feedsFile));

  startNewsJob(context, service);
  await app.register(newsRoute, { service });
  await app.register(topIssuesRoute, { service });
};
