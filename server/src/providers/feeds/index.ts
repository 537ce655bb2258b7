export { type Feed, loadFeeds } from './list';
export type { FeedItem } from './parse';
export { readFeed } from './read';
