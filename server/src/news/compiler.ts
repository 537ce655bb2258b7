import * as z from 'zod/mini';

import type { Headline } from '@/domain/contract';
import { STARTER_LISTING } from '@/domain/listing';
import { indexNames, isInWindow } from '@/domain/news';

import type { Archive } from './archive';
import { nextEdition, type Edition } from './edition';
import { membershipSchema, toHeadlines } from './headlines';
import { inSlices } from './inSlices';
import type { Runtime } from '../runtime';
import type { Listing } from '../stocks/listing';

/** Gives the edition of what the archives hold now. It regroups only when they or the listing have changed. */
export function createCompiler(
  { clock, store }: Runtime,
  listing: Listing,
  archives: Archive[],
): () => Promise<Edition> {
  const memberships = store.table('news-groups.v1', 1, z.array(membershipSchema));
  let names = { stocks: STARTER_LISTING, index: indexNames(STARTER_LISTING) };
  let latest: { inputs: unknown[]; edition: Edition } | undefined;
  let compiling: Promise<Edition> | undefined;

  const inputs = (): unknown[] => [listing.peek()?.value, ...archives.map(({ articles }) => articles.peek()?.value)];
  const unchanged = (): Edition | undefined =>
    inputs().every((input, place) => input === latest?.inputs[place]) ? latest?.edition : undefined;

  async function regroup(now: number): Promise<Headline[]> {
    const stocks = listing.peek()?.value ?? STARTER_LISTING;
    if (stocks !== names.stocks) names = { stocks, index: indexNames(stocks) };
    const held = archives.flatMap(
      ({ outlet, articles }) => articles.peek()?.value.map((article) => ({ ...article, outlet })) ?? [],
    );
    await memberships.pull(['']);
    const before = memberships.get('')?.value ?? [];
    const headlines = await inSlices(toHeadlines(held, names.index, before, now));

    // A relay that has just started lacks some feeds, and must not wipe what the others know of those.
    const listed = new Set(headlines.map(({ id }) => id));
    const value = headlines
      .map(({ id, publishedAt, clusterId, storyId }) => ({ id, publishedAt, clusterId, storyId }))
      .concat(before.filter((member) => !listed.has(member.id) && isInWindow(member, now)));
    await memberships.put([['', { value, fetchedAt: now }]]);
    return headlines;
  }

  async function compile(): Promise<Edition> {
    const [used, now] = [inputs(), clock.now()];
    const headlines = unchanged()?.headlines.filter((headline) => isInWindow(headline, now)) ?? (await regroup(now));
    latest = { inputs: used, edition: await inSlices(nextEdition(latest?.edition, headlines)) };
    return latest.edition;
  }

  return async () => {
    // One under way began with older inputs.
    if (compiling) await compiling;
    const edition = unchanged();
    const oldest = edition?.headlines.at(-1);
    if (edition && (!oldest || isInWindow(oldest, clock.now()))) return edition;
    return (compiling ??= compile().finally(() => (compiling = undefined)));
  };
}
