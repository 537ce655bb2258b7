import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { escapeUTF8 } from 'entities';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { tidyTitle } from '@/domain/news';
import { formatKst, MINUTE } from '@/domain/time';
import { systemClock } from '@/server/src/clock';
import { createDownload } from '@/server/src/providers/download';
import { loadFeeds, readFeed } from '@/server/src/providers/feeds';
import { parseFeedDate } from '@/server/src/providers/feeds/dates';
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
    '2026-09-15T00:30:00.000+00:00',
    '15 Sep 26 09:30 +0900 (KST)',
    'September 15, 2026 9:30 AM',
    'Tue Sep 15 2026 09:30:00 GMT+0900',
    '20260915093000',
    '202609150930',
    '2026년 09월 15일 09:30',
    '2026년 9월 15일 화요일 오전 9시 30분',
    '2026. 9. 15.(화) 09:30',
    '화, 15 9월 2026 09:30:00 +0900',
    '화, 15 Sep 2026 09:30:00',
    '화요일, 9월 15, 2026 09:30',
  ])('has its time %s read whatever the zone of the host', async (date) => {
    expect((await parsed({ date }))[0].publishedAt).toBe(kst('2026-09-15 09:30'));
  });

  it('has any instant read back from Korean, on any weekday and at any hour', () => {
    fc.assert(
      fc.property(fc.nat(600_000), (minutes) => {
        const at = kst('2026-01-01 00:00') + minutes * MINUTE;
        const [weekday, half] = ['일월화수목금토'[formatKst(at, 'd')], formatKst(at, 'A') === 'AM' ? '오전' : '오후'];
        for (const pattern of [
          'YYYYMMDDHHmmss',
          `${weekday}, D M월 YYYY H:mm`,
          `YYYY년 M월 D일 (${weekday}) ${half} h시 m분`,
        ]) {
          expect(parseFeedDate(formatKst(at, pattern))).toBe(at);
        }
      }),
    );
  });

  it.each(['방금 전', '2026-13-45 09:30', '1', '2026-09-15 25:00'])('has the time %s taken as none', async (date) => {
    expect((await parsed({ date }))[0].publishedAt).toBeNull();
  });

  it('has entities decoded, and tags dropped, but not a heading in angle brackets', async () => {
    expect(
      (
        await parsed({
          title:
            '\ufeff<속보> S&amp;P<BR />&amp;#039;경고&amp;#039; <font color="red">R&D</font> &lt;b&gt;<2> <A 기업>',
        })
      )[0].title,
    ).toBe("<속보> S&P '경고' R&D <2> <A 기업>");
  });

  it('gives back any escaped title as it was written', async () => {
    const title = fc.stringOf(fc.constantFrom(...'가힣 Z01.e<>&"\'[]…美📈'), { minLength: 1 }).map(tidyTitle);
    await fc.assert(
      fc.asyncProperty(title.filter(Boolean), async (written) => {
        const xml = `<rss version="2.0"><channel><item><title>${escapeUTF8(written)}</title><link>${link}</link></item></channel></rss>`;
        expect((await parseItems(Buffer.from(xml)))[0].title).toBe(written);
      }),
    );
  });

  it.each([{ link: 'javascript:alert(1)' }, { link: '' }, { title: ' ' }, { title: '가'.repeat(301) }])(
    'loses an item that is no headline (%#)',
    async (item) => expect(await parsed(item)).toEqual([]),
  );

  it('may have bare tags and ampersands in a title, and a relative link', async () => {
    const xml =
      '<rss><channel><item><title>&lt;속보&gt; R&D <b>확대</b></title><link>/1?a=1&b=2</link></item></channel></rss>';
    expect(await parseItems(Buffer.from(xml), undefined, 'https://news.example/rss')).toMatchObject([
      { title: '<속보> R&D 확대', link: `${link}?a=1&b=2` },
    ]);
  });

  it.each(['<link>/1</link>', `<guid>${link}</guid>`])('may link to an article on its site by %s', async (field) => {
    const xml = `<rss><channel><link>https://news.example</link><item><title>기사</title>${field}</item></channel></rss>`;
    expect(await parseItems(Buffer.from(xml), undefined, 'https://rss.example')).toMatchObject([{ link }]);
  });

  it('is refused when it is cut off', async () => {
    await expect(parseItems(Buffer.from(rss([{ title: '기사', link }]).slice(0, -30)))).rejects.toThrow(/not a whole/);
  });

  it('of 5,000 items lets other work run while it is read', async () => {
    const items = Array.from({ length: 5000 }, (_, place) => ({ title: `기사 📈 ${place}`, link: link + place }));
    let [turns, read] = [0, undefined];
    void parseItems(Buffer.from(rss(items))).then((all) => (read = all));
    for (; !read; turns++) await new Promise(setImmediate);
    expect(read).toMatchObject(items);
    expect(turns).toBeGreaterThan(20);
  });

  it('may be Atom', async () => {
    const atom = `<feed xmlns="http://www.w3.org/2005/Atom"><entry><title>기사</title><link href="${link}"/>
      <updated>2026-09-15T09:30:00+09:00</updated></entry></feed>`;
    expect(await parseItems(Buffer.from(atom))).toEqual([
      { title: '기사', link, publishedAt: kst('2026-09-15 09:30') },
    ]);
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
