import { setImmediate as letOthersRun } from 'node:timers/promises';

import { decodeBuffer } from 'encoding-sniffer';
import { decodeHTMLStrict } from 'entities';
import { DomHandler, DomUtils, Parser } from 'htmlparser2';

import { articleLink, tidyTitle, withoutMarkup } from '@/domain/news';

import { parseFeedDate } from './dates';

/** Past these it is a body or a fault, not a headline. */
const MAX_TITLE_LENGTH = 300;
const MAX_FIELD_LENGTH = 2000;
/** Quotes are served from the same thread, so a feed is parsed a few milliseconds' worth at a time. */
const CHARACTERS_AT_A_TIME = 16_000;

/** All that is kept of an article. `publishedAt` is null where the outlet gives no time. */
export type FeedItem = { title: string; link: string; publishedAt: number | null };

type Element = ReturnType<typeof DomUtils.getElementsByTagName>[number];

/** The usable items of the RSS or Atom document at `url`. Rejects when it is not a whole one. */
export async function parseItems(bytes: Buffer, charset?: string, url?: string): Promise<FeedItem[]> {
  const xml = decodeBuffer(bytes, { defaultEncoding: 'utf-8', transportLayerEncodingLabel: charset });
  const items: FeedItem[] = [];
  let base = url;
  let isWhole = false;
  const handler = new DomHandler(null, { xmlMode: true }, (closed) => {
    if (closed.name === 'item' || closed.name === 'entry') items.push(...readItem(closed, base));
    if (closed.name === 'link' && (closed.parent as Element).name === 'channel') {
      base = articleLink(DomUtils.textContent(closed), url) ?? base;
    }
    isWhole ||= /^(rss|feed|rdf:rdf)$/.test(closed.name);
  });
  const parser = new Parser(handler, { xmlMode: true, lowerCaseTags: true });
  for (let at = 0; at < xml.length; at += CHARACTERS_AT_A_TIME) {
    await letOthersRun();
    parser.write(xml.slice(at, at + CHARACTERS_AT_A_TIME));
  }
  if (!isWhole) throw new Error('the reply is not a whole RSS or Atom feed');
  return items;
}

function readItem({ children }: Element, base?: string): FeedItem[] {
  const all = (name: string): Element[] => DomUtils.getElementsByTagName(name, children, false);
  const texts = (...names: string[]): string[] => names.flatMap(all).map((field) => DomUtils.textContent(field).trim());
  const first = (fields: string[]): string => fields.find((text) => text && text.length <= MAX_FIELD_LENGTH) ?? '';
  const hrefs = all('link').map(({ attribs: { rel = 'alternate', href = '' } }) => (rel === 'alternate' ? href : ''));
  const permalinks = texts('guid').filter((guid) => /^https?:/.test(guid));

  // Some outlets escape their titles twice.
  const title = tidyTitle(withoutMarkup(decodeHTMLStrict(decodeHTMLStrict(first(texts('title'))))));
  const link = articleLink(first([...texts('link'), ...hrefs, ...permalinks]), base);
  if (!title || title.length > MAX_TITLE_LENGTH || !link) return [];
  return [{ title, link, publishedAt: parseFeedDate(first(texts('pubdate', 'dc:date', 'published', 'updated'))) }];
}
