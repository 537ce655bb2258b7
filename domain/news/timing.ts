import type { Headline } from '@/domain/contract';
import { phaseAt } from '@/domain/market';
import { DAY, MINUTE, SECOND } from '@/domain/time';

/** How long a headline is kept, and how far apart two can be and still tell one story. */
export const NEWS_WINDOW = DAY;

export function isInWindow({ publishedAt }: Pick<Headline, 'publishedAt'>, now: number): boolean {
  return now - Date.parse(publishedAt) < NEWS_WINDOW;
}

/** How often the relay reads each feed, and so how often an open News tab asks. */
export const FEED_INTERVAL = 2 * MINUTE;

const SLOW_INTERVAL = 5 * MINUTE;
/** So long on either side of a session boundary is left to the quotes. */
const QUIET = 15 * SECOND;

/**
 * When a screen that shows headlines on the side asks again: in five to six minutes, and never at a session boundary.
 * `turn` is the phone's place in the crowd, so phones that opened together drift apart.
 */
export function nextHeadlineRefresh(askedAt: number, turn: number): number {
  const due = askedAt + SLOW_INTERVAL + turn * MINUTE;
  return phaseAt(due - QUIET).end <= due + QUIET ? due + 2 * QUIET : due;
}
