import { parseFeed } from '@rowanmanning/feed-parser';
import { decodeBuffer } from 'encoding-sniffer';
import { decodeHTMLStrict } from 'entities';

import { articleLink, tidyTitle } from '@/domain/news';

/** Past these it is a body or a fault, not a headline. */
const MAX_TITLE_LENGTH = 300;
const MAX_LINK_LENGTH = 2000;

/** All that is kept of an article. `publishedAt` is null where the outlet gives no time. */
export type FeedItem = { title: string; link: string; publishedAt: number | null };

type ParsedItem = ReturnType<typeof parseFeed>['items'][number];

/** The usable items of an RSS or Atom document. Throws when it is not one. */
export function parseItems(bytes: Buffer, charset?: string): FeedItem[] {
  const xml = decodeBuffer(bytes, { defaultEncoding: 'utf-8', transportLayerEncodingLabel: charset });
  return parseFeed(xml).items.flatMap((item) => {
    // Some outlets escape their titles twice.
    const title = tidyTitle(decodeHTMLStrict(item.title ?? ''));
    const link = articleLink(item.url ?? '');
    if (!title || title.length > MAX_TITLE_LENGTH || !link || link.length > MAX_LINK_LENGTH) return [];
    return { title, link, publishedAt: timeOf(item) };
  });
}

/** Korean outlets mean KST when they name no zone. The parser would read that in the host's zone, and refuse "KST". */
function timeOf(item: ParsedItem): number | null {
  const written = (item.element.findElementWithName('pubdate') ?? item.element.findElementWithName('date'))
    ?.textContent;
  const local = /^([^+]*[ T]\d\d?:\d\d(?::\d\d(?:\.\d+)?)?)(?: KST)?$/.exec(written?.trim() ?? '')?.[1];
  return (local ? Date.parse(`${local}+0900`) : (item.published ?? item.updated)?.getTime()) || null;
}
