import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { escapeUTF8 } from 'entities';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { tidyTitle } from '@/domain/news';
import { systemClock } from '@/server/src/clock';
import { createDownload } from '@/server/src/providers/download';
import { loadFeeds, readFeed } from '@/server/src/providers/feeds';
import { parseItems } from '@/server/src/providers/feeds/parse';

import { kst, startRelay, startSource, tempDir } from './support';
import { rss, type RssItem } from './support/rss';

const link = 'https://news.example/1';
const parsed = (item: Partial<RssItem>) => parseItems(Buffer.from(rss([{ title: '기사', link, ...item }])));

describe('a feed', () => {
  it.each([
    'Tue, 15 Sep 2026 09:30:00 +0900',
    'Tue, 15 Sep 2026 09:30:00 +09:00',
    'Tue, 15 Sep 2026 00:30:00 GMT',
    'Mon, 14 Sep 2026 20:30:00 -0400',
    'Tue, 15 Sep 2026 09:30:00 KST',
    '2026-09-15T00:30:00Z',
    '2026-09-15T09:30:00',
    '2026-09-15 09:30:00',
    '2026.09.15 09:30',
  ])('has its time %s read whatever the zone of the host', (date) => {
    expect(parsed({ date })[0].publishedAt).toBe(kst('2026-09-15 09:30'));
  });

  it('has an unreadable time taken as none', () => {
    expect(parsed({ date: '방금 전' })[0].publishedAt).toBeNull();
  });

  it('has entities decoded, and markup kept as text', () => {
    expect(parsed({ title: '\ufeffS&amp;P &amp;#039;경고&amp;#039; <b>R&D</b> <2>' })[0].title).toBe(
      "S&P '경고' <b>R&D</b> <2>",
    );
  });

  it('gives back any escaped title as it was written', () => {
    const title = fc.stringOf(fc.constantFrom(...'가힣 A01.e<>&"\'[]…美📈'), { minLength: 1 }).map(tidyTitle);
    fc.assert(
      fc.property(title.filter(Boolean), (written) => {
        const xml = `<rss version="2.0"><channel><item><title>${escapeUTF8(written)}</title><link>${link}</link></item></channel></rss>`;
        expect(parseItems(Buffer.from(xml))[0].title).toBe(written);
      }),
    );
  });

  it.each([{ link: 'javascript:alert(1)' }, { link: '' }, { title: ' ' }, { title: '가'.repeat(301) }])(
    'loses an item that is no headline (%#)',
    (item) => expect(parsed(item)).toEqual([]),
  );

  it('may be Atom', () => {
    const atom = `<feed xmlns="http://www.w3.org/2005/Atom"><entry><title>기사</title><link href="${link}"/>
      <updated>2026-09-15T09:30:00+09:00</updated></entry></feed>`;
    expect(parseItems(Buffer.from(atom))).toEqual([{ title: '기사', link, publishedAt: kst('2026-09-15 09:30') }]);
  });

  it('is asked under the name of the relay, and read in the charset of its header', async () => {
    const eucKr = Buffer.from(rss([{ title: '\xb1\xe2\xbb\xe7', link }], ''), 'latin1');
    let agent;
    const source = await startSource((_url, request) => {
      agent = request.headers['user-agent'];
      return (response) => response.writeHead(200, { 'content-type': 'text/xml; charset=EUC-KR' }).end(eucKr);
    });
    expect(await readFeed(createDownload(systemClock), source.url)).toMatchObject([{ title: '기사' }]);
    expect(agent).toMatch(/^stock-quote-widget/);
  });
});

describe('the list of feeds', () => {
  const feed = { outlet: '샘플경제', url: 'http://127.0.0.1/rss' };
  function fileOf(content: string | Buffer) {
    const file = join(tempDir(), 'feeds.json');
    writeFileSync(file, content);
    return file;
  }

  it('is built in, with each address once', () => {
    const feeds = loadFeeds(undefined);
    expect(loadFeeds(fileOf(JSON.stringify(feeds)))).toEqual(feeds);
    expect(new Set(feeds.map(({ outlet }) => outlet)).size).toBeGreaterThan(10);
  });

  it('is read as Windows saves it, with stray spaces and a repeat', () => {
    const text = `\ufeff${JSON.stringify([{ outlet: ` ${feed.outlet} `, url: `${feed.url} ` }, feed], null, 2)}\r\n`;
    for (const encoding of ['utf8', 'utf16le'] as const) {
      expect(loadFeeds(fileOf(Buffer.from(text, encoding)))).toEqual([feed]);
    }
  });

  it.each([
    ['[{"outlet": "A",}]', /is not JSON/],
    ['{"feeds": []}', /must hold a JSON array/],
    ['["https://a.example"]', /entry 1 must be an object/],
    [JSON.stringify([feed, { url: feed.url }]), /entry 2 needs an "outlet"/],
    ['[{"outlet": "A", "url": "a.example/rss"}]', /entry 1 needs a "url" that starts with http/],
    ['[{"outlet": "A", "url": "ftp://a.example/rss"}]', /entry 1 needs a "url"/],
    [Buffer.from(`[{"outlet": "\xb1\xe2", "url": "${feed.url}"}]`, 'latin1'), /save the file as UTF-8/],
  ])('is refused with the cause (%#)', (content, cause) => {
    expect(() => loadFeeds(fileOf(content))).toThrow(cause);
  });

  it('stops the relay at start when it cannot be read', async () => {
    const { url } = await startSource(() => undefined);
    const env = { RELAY_FEEDS_FILE: join(tempDir(), 'missing.json') };
    await expect(startRelay({ clock: systemClock, portalUrl: url, env })).rejects.toThrow(
      /RELAY_FEEDS_FILE \(.*missing.json\) cannot be read/,
    );
  });
});
