import { readFileSync } from 'node:fs';

import { decodeBuffer } from 'encoding-sniffer';
import * as z from 'zod/mini';

import { tidyTitle } from '@/domain/news';

import { BUILT_IN_FEEDS } from './builtIn';
import { messageOf } from '../../errors';
import { SettingsError } from '../../settings';

const NEEDS_OUTLET = 'needs an "outlet", the name that readers see';

const feedSchema = z.object(
  {
    outlet: z.string(NEEDS_OUTLET).check(
      z.overwrite((outlet) => tidyTitle(outlet).normalize()),
      z.minLength(1, NEEDS_OUTLET),
      z.refine((outlet) => !outlet.includes('\ufffd'), 'has an unreadable "outlet": save the file as UTF-8'),
    ),
    url: z.url({ protocol: /^https?$/, error: 'needs a "url" that starts with http:// or https://' }),
  },
  'must be an object with "outlet" and "url"',
);
export type Feed = z.infer<typeof feedSchema>;

const feedListSchema = z.array(feedSchema, 'must hold a JSON array such as [{"outlet": "…", "url": "https://…"}]');

/** The feeds in the operator's file, each address once, or the built-in ones. Throws an error that names the cause. */
export function loadFeeds(file: string | undefined): Feed[] {
  if (!file) return BUILT_IN_FEEDS;
  const refusal = (cause: string) => new SettingsError(`RELAY_FEEDS_FILE (${file}) ${cause.replace(/\s+/g, ' ')}`);

  let json: unknown;
  try {
    json = JSON.parse(decodeBuffer(readFileSync(file), { defaultEncoding: 'utf-8' }));
  } catch (error) {
    throw refusal(`${error instanceof SyntaxError ? 'is not JSON' : 'cannot be read'}: ${messageOf(error)}`);
  }

  const { data: feeds, error } = feedListSchema.safeParse(json);
  if (error) {
    const causes = error.issues.map(({ path: [place], message }) =>
      place === undefined ? message : `entry ${Number(place) + 1} ${message}`,
    );
    throw refusal(causes.join('; '));
  }
  return feeds.filter((feed, place) => feeds.findIndex(({ url }) => url === feed.url) === place);
}
