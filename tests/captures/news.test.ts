import { readdirSync, readFileSync } from 'node:fs';

import { describe, expect, it, vi } from 'vitest';

import type { Headline } from '@/domain/contract';
import { companyCode, countOutlets, groupBy, indexNames, mentionedCodes } from '@/domain/news';
import { kstIso } from '@/domain/time';
import { parseItems } from '@/server/src/providers/feeds/parse';

import { startRelay, startSource, testClock } from '../relay/support';
import { rss } from '../relay/support/rss';
import { capturePath } from '../support/captures';
import { capturedDay, capturedListing } from '../support/newsCaptures';

/** Each file's number of items, and of its first item a word of the title, the end of the link and the time. */
const FILES = [
  ['acnnewswire.euc-kr.xml', 8, '카드회원들은', '&Art_ID=29790', '2005-12-27T13:30:33'],
  ['chosun-all.excerpt.xml', 2, '에이스', 'NTBGI/', '2026-11-23T05:40:00'],
  ['donga-all.excerpt.xml', 2, '與…', '/135070388/2', '2026-11-23T04:30:00'],
  ['edaily-all.excerpt.xml', 5, 'IAEA “', '?newsid=05569446645418088', '2026-04-20T22:16:27'],
  ['hani-all.rebuilt.xml', 1, '[.txt]', '/1283967.html', null],
  ['hankyung-finance.xml', 30, '稅혜택', '/2026080325521', '2026-08-03T18:00:16'],
  ['khan-politics.excerpt.xml', 3, '한·미', '/202610282137005/', '2026-10-28T21:37:00'],
  ['mk-stock.xml', 30, '코스피', '/12115462', '2026-08-03T18:02:00'],
  ['newsis-economy.xml', 31, '종부세', '_0003733549', '2026-08-03T18:00:00'],
  ['sbs-newsflash.rebuilt.xml', 1, '고물가', '?news_id=N1008813447', '2026-10-25T06:16:26'],
  ['yonhap-politics.excerpt.xml', 4, '(종합2보)', '/AKR20261028090952504', '2026-10-28T21:55:43'],
] as const;

async function relayOn(time: string, bodies: Record<string, string | Buffer>, count: number): Promise<Headline[]> {
  const outlets = Object.keys(bodies);
  const source = await startSource(({ pathname }) => bodies[outlets[pathname.slice(1)]]);
  const feeds = outlets.map((outlet, place) => ({ outlet, url: `${source.url}/${place}` }));
  const relay = await startRelay({ clock: testClock(time), portalUrl: source.url, feeds });
  return vi.waitFor(async () => {
    const { body } = await relay.get('/news');
    expect(body).toHaveLength(count);
    return body;
  }, 20_000);
}

const bytesOf = (file: string) => readFileSync(capturePath('news', file));

describe('real feeds', () => {
  it('are all listed here', () => {
    expect(readdirSync(capturePath('news')).filter((file) => file.endsWith('.xml'))).toEqual(FILES.map(([f]) => f));
  });

  it.each(FILES)('%s is read right', async (file, count, word, linkEnd, time) => {
    const items = await parseItems(bytesOf(file));
    expect(items).toHaveLength(count);
    expect(items[0].title).toContain(word);
    expect(items[0].link.slice(-linkEnd.length)).toBe(linkEnd);
    expect(items[0].publishedAt && kstIso(items[0].publishedAt)).toBe(time && `${time}+09:00`);
    for (const { title, link, publishedAt } of items) {
      expect(title).not.toMatch(/&#?\w+;|CDATA|<br|[\ufeff\ufffd]|\s\s/i);
      expect(link).not.toMatch(/utm_|plink|cooper|&amp;/);
      expect(publishedAt === null).toBe(time === null);
    }
  });

  it('reach /news together', async () => {
    const files = ['hankyung-finance.xml', 'mk-stock.xml', 'newsis-economy.xml'];
    const news = await relayOn('2026-08-03 18:30', Object.fromEntries(files.map((file) => [file, bytesOf(file)])), 91);
    expect(news.some(({ title }) => title.startsWith('R&D'))).toBe(true);
    expect(news.some(({ codes }) => codes.includes('005930'))).toBe(true);
  });
});

describe('a real day of headlines', () => {
  const day = capturedDay();

  it('gives at least 30 issues with two or more outlets, none of them a runaway chain', async () => {
    const feedOf = (outlet: string) =>
      rss(day.filter((item) => item.outlet === outlet).map(({ title, link, time }) => ({ title, link, date: time })));
    const outlets = [...new Set(day.map(({ outlet }) => outlet))];
    const news = await relayOn('2026-08-20 00:00', Object.fromEntries(outlets.map((o) => [o, feedOf(o)])), 1038);

    const issues = [...groupBy(news, ({ clusterId }) => clusterId).values()].filter(
      (cluster) => countOutlets(cluster) >= 2,
    );
    expect(issues.length).toBeGreaterThanOrEqual(30);
    const sizes = issues.map(({ length }) => length);
    expect(Math.max(...sizes)).toBeLessThan(15);
  });

  const names = indexNames(capturedListing());
  const codesWhere = (pattern: RegExp) =>
    day.filter(({ title }) => pattern.test(title)).map(({ title }) => mentionedCodes(names, title));

  it('marks SK하이닉스, and for it neither SK nor 이닉스', () => {
    const marked = codesWhere(/SK하이닉스/);
    expect(marked.length).toBeGreaterThan(10);
    for (const codes of marked) {
      expect(codes).toContain('000660');
      expect(codes.filter((code) => ['034730', '452400'].includes(code))).toEqual([]);
    }
  });

  it('marks NAVER for 네이버', () => {
    const marked = codesWhere(/네이버[, ]/);
    expect(marked.length).toBeGreaterThan(2);
    for (const codes of marked) expect(codes).toContain('035420');
  });
});

it('finds each preferred share’s company by its code, and gives no other stock one', () => {
  const listing = new Map(capturedListing().map(({ code, name }) => [code, name]));
  const preferred = [...listing].filter(([code]) => companyCode(code) !== code);
  expect(preferred.length).toBeGreaterThan(100);
  for (const [code, name] of preferred) {
    expect(name).toContain('우');
    expect(name.slice(0, 2)).toBe(listing.get(companyCode(code))?.slice(0, 2));
  }
});
