import { damagedWatchlistSchema, watchlistSchema, withItemsAtEnd, type Watchlist } from '@/domain/watchlist';
import { createStored } from '@/services/storage/stored';

export const watchlist = createStored<Watchlist>({
  key: 'watchlist',
  version: 1,
  schema: watchlistSchema,
  fallback: [],
  subject: 'watchlist',
  salvage: damagedWatchlistSchema,
  merge: withItemsAtEnd,
});
