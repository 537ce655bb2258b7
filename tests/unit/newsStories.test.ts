import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { Headline } from '@/domain/contract';
import { STARTER_LISTING } from '@/domain/listing';
import { phaseAt } from '@/domain/market';
import {
  applyChanges,
  compareStory,
  countRows,
  groupBy,
  indexNames,
  markDifferences,
  nameGroups,
  nextHeadlineRefresh,
  topIssues,
  toSections,
} from '@/domain/news';
import { DAY, HOUR, kstInstant, kstIso, MINUTE, SECOND } from '@/domain/time';
import { sampleDay } from '@/server/sample/news/day';
import { changesSince, nextEdition, type Edition } from '@/server/src/news/edition';
import { toHeadlines } from '@/server/src/news/headlines';
import { inSlices } from '@/server/src/news/inSlices';

const NOW = kstInstant('2026-09-15', '15:00');
const names = indexNames(STARTER_LISTING);
const article = (title: string, link: number) => ({
  title,
  link: `https://a.example/${link}`,
  outlet: `${link % 7}`,
  at: NOW - link * MINUTE,
});

describe('a story', () => {
  const background = sampleDay(300).map(({ title }) => title);
  async function groupsOf(...titles: string[]) {
    const headlines = await inSlices(toHeadlines([...titles, ...background].map(article), names, [], NOW));
    const count = (field: string) => new Set(headlines.slice(0, titles.length).map((each) => each[field])).size;
    return { clusters: count('clusterId'), stories: count('storyId') };
  }

  it.each([
    ['가람조선, 美 해군 함정 정비 2천400억원에 수주', '미국 해군 뚫은 가람조선…2400억 규모 함정정비 따냈다'],
    ['LG에너지솔루션, 폴란드 배터리 재활용 공장 준공', 'LG엔솔 폴란드서 폐배터리 재활용 시작'],
  ])('joins one event in other words: %s', async (...titles) => {
    expect(await groupsOf(...titles)).toEqual({ clusters: 2, stories: 1 });
  });

  it.each([
    ['카카오 3분기 영업이익 1천200억원…작년 동기 대비 12%↓', '기아 3분기 영업이익 2조원…작년 동기 대비 7%↑'],
    ['도쿄 증시, 기술주 약세에 하락 마감', '대만 증시 차익 매물에 하락 마감…기술주 부진'],
    ['삼성전자·SK하이닉스 신입 연봉은', '외국인이 판 삼성전자·SK하이닉스, 개인이 받았다'],
  ])('keeps two events apart: %s', async (...titles) => {
    expect(await groupsOf(...titles)).toEqual({ clusters: 2, stories: 2 });
  });

  it('is of whole clusters, and any phone that asks for changes ends with the relay’s list', async () => {
    const feed = fc.uniqueArray(fc.tuple(fc.constantFrom(...background.slice(0, 12)), fc.nat(12)), {
      selector: ([, link]) => link,
    });
    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(feed, fc.boolean()), { maxLength: 6 }), async (reads) => {
        const editions: Edition[] = [];
        for (const [items, restarted] of reads) {
          const previous = restarted ? undefined : editions.at(-1);
          const articles = items.map((item) => article(...item));
          const headlines = await inSlices(toHeadlines(articles, names, previous?.headlines ?? [], NOW));
          const edition = await inSlices(nextEdition(previous, headlines));
          editions.push(edition);
          for (const held of editions)
            expect(applyChanges(held.headlines, changesSince(edition, held.id))).toEqual(headlines);
          for (const cluster of groupBy(headlines, ({ clusterId }) => clusterId).values()) {
            expect(new Set(cluster.map(({ storyId }) => storyId)).size).toBe(1);
          }
        }
      }),
    );
  });
});

describe('a group’s id', () => {
  const after = (...steps: string[]) =>
    Object.fromEntries(
      steps.reduce(
        (ids, step) =>
          nameGroups(
            step.split(' ').map((group) => [...group]),
            ids,
          ),
        new Map(),
      ),
    );

  it('outlives its first headline, and goes to the larger side of a merge or a split', () => {
    expect(after('ab', 'bc', 'cd')).toEqual({ c: 'a', d: 'a' });
    expect(after('a bc', 'abc')).toEqual({ a: 'b', b: 'b', c: 'b' });
    expect(after('abc', 'a bc')).toEqual({ a: 'a-', b: 'a', c: 'a' });
  });

  it('is never shared by two groups, and never changes while the groups stay the same', () => {
    fc.assert(
      fc.property(fc.array(fc.array(fc.nat(3), { maxLength: 7 })), (steps) => {
        let ids = new Map();
        for (const step of steps) {
          const groups = [...groupBy(Object.keys(step), (member) => step[member]).values()];
          ids = nameGroups(groups, ids);
          expect(new Set(ids.values()).size).toBe(groups.length);
          expect(nameGroups(groups, ids)).toEqual(ids);
        }
      }),
    );
  });
});

/** Its story is named after the headline whose id has the same letter and a 1. */
const headline = (id: string, outlet: string, hoursAgo: number, rest = {}): Headline => ({
  ...{ id, outlet, title: id, link: '', publishedAt: kstIso(NOW - hoursAgo * HOUR), codes: [], filler: false },
  ...{ clusterId: `cluster-${id}`, storyId: `${id[0]}1`, ...rest },
});

describe('the news list', () => {
  const headlines = [
    headline('a3', 'North', 0),
    headline('b2', 'North', 1),
    headline('a2', 'South', 2, { codes: ['005930'] }),
    headline('b3', 'North', 3, { title: 'b2' }),
    headline('c2', 'North', 3, { filler: true, codes: ['005930'] }),
    headline('c1', 'South', 3, { filler: true }),
    headline('b1', 'North', 4),
    headline('a1', 'North', 5),
  ];
  const rows = (codes?: string[]) =>
    Object.values(toSections(headlines, codes)).map((section) =>
      section.map(({ lead, outlets }) => `${lead.id}:${outlets}`).join(' '),
    );

  it('counts distinct outlets, hides only a word-for-word repeat, and sets filler apart', () => {
    expect(rows()).toEqual(['a3:2', 'b2:1 b1:1', 'c2:1 c1:1']);
  });

  it('leads with the headline that names a saved stock, or a preferred share’s company', () => {
    for (const code of ['005930', '005935']) expect(rows([code])).toEqual(['', 'a2:2', 'c2:1']);
    expect(rows([])).toEqual(['', '', '']);
    expect(countRows(headlines, ['005935', '000660'])).toEqual([1, 0]);
  });

  it('ranks by outlets and by how lately, and one outlet’s follow-ups make no issue', () => {
    const story = (letter: string, outlets: string, hoursAgo: number) =>
      [...outlets].map((outlet, place) => headline(letter + place, outlet, hoursAgo));
    const day = [
      ...story('a', 'NNNNNN', 0),
      ...story('b', 'NS', 0),
      ...story('c', 'NSEW', 2),
      ...story('d', 'NSE', 20),
    ];
    expect(topIssues(day).map(({ storyId }) => storyId)).toEqual(['c1', 'b1', 'd1']);
  });

  it('compares a story under its own id, a cluster’s or a headline’s', () => {
    for (const id of ['a1', 'cluster-a2', 'a3']) {
      expect(compareStory(headlines, id).coverage).toMatchObject([
        { outlet: 'North', isFirst: true, headlines: [{ id: 'a1' }, { id: 'a3' }] },
        { outlet: 'South', isFirst: false, headlines: [{ id: 'a2' }] },
      ]);
    }
    expect(compareStory(headlines, 'gone')).toBeNull();
  });

  it('calls no outlet first once the first headline has passed', () => {
    expect(compareStory(headlines.slice(0, -1), 'a1').coverage.map(({ isFirst }) => isFirst)).toEqual([false, false]);
  });
});

describe('wording', () => {
  const sharedBy = (...titles: string[]) =>
    compareStory(titles.map((title, place) => headline(`a${place}`, title, 0, { title })).reverse(), 'a1').shared;
  const marked = (title: string, shared: string[]) =>
    markDifferences(title, shared)
      .map(({ text, differs }) => (differs ? `{${text}}` : text))
      .join('');

  it('names the shared words once, as they are written', () => {
    expect(sharedBy('SK가 기준금리 5% 전망', '[속보] SK, 기준금리 15% 예상', '[속보] 금리 오를까')).toEqual([
      'SK',
      '기준금리',
    ]);
  });

  it('marks the words that differ, and not labels, particles or short forms', () => {
    expect(marked('[속보] 한은이 금리 연 2.5% 동결…"1,400원 부담"', ['한은', '기준금리', '동결', '5%'])).toBe(
      '[속보] 한은이 금리 {연 2.5%} 동결…"{1,400원 부담}"',
    );
  });

  it('gives back any title whole', () => {
    const title = fc.stringOf(fc.constantFrom(...'한은이 <b>[]().,%&1A…李📈\\'));
    fc.assert(
      fc.property(title, title, (a, b) => {
        expect(
          markDifferences(a, sharedBy(a, b))
            .map(({ text }) => text)
            .join(''),
        ).toBe(a);
      }),
    );
  });
});

it('asks for headlines on the side every five to seven minutes, and never near a session boundary', () => {
  fc.assert(
    fc.property(fc.nat(DAY), fc.nat(100), fc.nat(100), (time, seconds, percent) => {
      const askedAt = phaseAt(NOW + time).end - 280 * SECOND - seconds * SECOND;
      const due = nextHeadlineRefresh(askedAt, percent / 100);
      expect(due - askedAt).toBeGreaterThanOrEqual(5 * MINUTE);
      expect(due - askedAt).toBeLessThan(7 * MINUTE);
      expect(Math.min(due - phaseAt(due).start, phaseAt(due).end - due)).toBeGreaterThanOrEqual(15 * SECOND);
    }),
  );
});
