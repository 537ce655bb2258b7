import type { Headline } from '@/domain/contract';
import { STARTER_LISTING } from '@/domain/listing';
import { indexNames } from '@/domain/news';

import { WAIT_WITH_NOTHING } from '../cache/lastGood';
import { within } from '../cache/within';
import type { RelayContext } from '../context';
import { HttpError } from '../errors';
import { createArchive, POLL_INTERVAL } from './archive';
import { compileEdition, type Edition } from './edition';
import type { Feed } from '../providers/feeds';

/** How long the very first reply waits for the other feeds, once one has answered. */
const WAIT_FOR_THE_REST = 300;

export interface NewsService {
  /** Starts the polls that are due, and compiles what has arrived, so that no request has to. */
  keepUp(): Promise<unknown>;
  /** The same array for as long as nothing changes. Waits for the outlets only when it has nothing to give. */
  headlines(): Promise<Headline[]>;
}

export function createNewsService(context: RelayContext, feeds: Feed[]): NewsService {
  const { clock, listing } = context;
  const archives = feeds.map((feed) => createArchive(context, feed));
  let names = { stocks: STARTER_LISTING, index: indexNames(STARTER_LISTING) };
  let latest: { inputs: unknown[]; edition: Edition } | undefined;
  let compiling: Promise<Edition> | undefined;
  let starting: Promise<void> | undefined;

  const inputs = () => [listing.peek()?.value, ...archives.map(({ articles }) => articles.peek()?.value)];
  const poll = () => archives.map(({ articles }) => articles.refresh());
  const isHeard = () =>
    archives.some(({ articles }) => clock.now() - (articles.peek()?.fetchedAt ?? -Infinity) < 2 * POLL_INTERVAL);

  async function compile(): Promise<Edition> {
    const used = inputs();
    const stocks = listing.peek()?.value ?? STARTER_LISTING;
    if (stocks !== names.stocks) names = { stocks, index: indexNames(stocks) };
    const credited = archives.flatMap(
      ({ outlet, articles }) => articles.peek()?.value.map((article) => ({ ...article, outlet })) ?? [],
    );
    latest = { inputs: used, edition: await compileEdition(credited, names.index, clock.now()) };
    return latest.edition;
  }

  async function edition(): Promise<Edition> {
    // One under way began with older inputs.
    if (compiling) await compiling;
    const unchanged = inputs().every((input, place) => input === latest?.inputs[place]);
    if (latest && unchanged && clock.now() < latest.edition.expiresAt) return latest.edition;
    return (compiling ??= compile().finally(() => (compiling = undefined)));
  }

  /** Ends when every feed has answered or failed, or soon after the first answer. */
  async function hearFirstAnswers(): Promise<void> {
    const polls = poll();
    const all = Promise.all(polls);
    const first = new Promise((resolve) => polls.forEach((done) => done.then(() => isHeard() && resolve(true))));
    await within(WAIT_WITH_NOTHING, Promise.race([first, all]));
    if (isHeard()) await within(WAIT_FOR_THE_REST, all);
  }

  async function update(): Promise<Edition> {
    if (!isHeard() && (await edition()).headlines.length === 0) {
      starting ??= hearFirstAnswers().finally(() => (starting = undefined));
    }
    await starting;
    return edition();
  }

  return {
    keepUp() {
      poll();
      return update();
    },
    async headlines() {
      const { headlines } = await update();
      if (headlines.length > 0 || isHeard() || feeds.length === 0) return headlines;
      throw new HttpError(503, 'No news feed answers, and no headline of the last 24 hours is held. See /health.');
    },
  };
}
