import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import type { Headline } from '@/domain/contract';
import {
  applyChanges,
  clusterByWording,
  FEED_INTERVAL,
  groupBy,
  indexNames,
  joinIntoStories,
  STORY_LIKENESS,
  titleTokens,
  topIssues,
} from '@/domain/news';
import { HOUR, kstInstant } from '@/domain/time';
import { changesSince, nextEdition } from '@/server/src/news/edition';
import { toHeadlines } from '@/server/src/news/headlines';
import { inSlices } from '@/server/src/news/inSlices';

import { capturePath } from '../support/captures';
import { capturedArticles, capturedListing } from '../support/newsCaptures';

const { score } = await import(capturePath('../tools/score-stories.mjs'));
const labels = JSON.parse(readFileSync(capturePath('news/stories-2026-08-19.json'), 'utf8'));

const names = indexNames(capturedListing());
const headlinesAt = (now: number, before = []) => inSlices(toHeadlines(capturedArticles(now), names, before, now));
const MIDNIGHT = kstInstant('2026-08-20');
const day = capturedArticles(MIDNIGHT);
const headlines = await headlinesAt(MIDNIGHT);
const lineOf = ({ link }) => day.findIndex((article) => article.link === link) + 1;

/** Groups a part of the day by itself, and scores it against the labels of that part. */
async function scoreOf(part: Headline[], threshold?: number) {
  const reports = part.map((each) => ({ ...each, at: Date.parse(each.publishedAt), tokens: titleTokens(each.title) }));
  const groups = await inSlices(joinIntoStories(await inSlices(clusterByWording(reports.reverse())), threshold));
  const held = new Set(part.map(lineOf));
  const stories = labels.stories
    .map((story) => story.lines.filter((line) => held.has(line)))
    .filter((lines) => lines.length > 1)
    .map((lines) => ({ lines, outlets: new Set(lines.map((line) => day[line - 1].outlet)).size }));
  return score(
    { stories },
    groups.map((group) => group.map(lineOf)),
  );
}

function expectAtLeast(scores, precision: number, recall: number, bigFound: number) {
  expect(scores.precision).toBeGreaterThanOrEqual(precision);
  expect(scores.recall).toBeGreaterThanOrEqual(recall);
  expect(scores.bigFound).toBeGreaterThanOrEqual(bigFound);
}

describe('the stories of the model-labelled day', () => {
  it('reach a precision of 0.95, a recall of 0.75 and 85% of the large stories', () => {
    const groups = [...groupBy(headlines, ({ storyId }) => storyId).values()];
    expectAtLeast(
      score(
        labels,
        groups.map((group) => group.map(lineOf)),
      ),
      0.95,
      0.75,
      0.85,
    );
  });

  it.each([0.9, 1.1])('change little with the threshold times %d', async (factor) => {
    expectAtLeast(await scoreOf(headlines, STORY_LIKENESS * factor), 0.93, 0.72, 0.84);
  });

  it.each([0, 1])('hold on half %i of the day, grouped by itself', async (half) => {
    expectAtLeast(await scoreOf(headlines.slice(half * 519, (half + 1) * 519)), 0.94, 0.73, 0.8);
  });

  it('lead with the day’s main news', () => {
    const leads = topIssues(headlines).map(({ lead }) => lead.title);
    expect(leads.slice(0, 3)).toEqual(
      [/하이닉스.*자사주/, /코스피.*사이드카/, /환율/].map((words) => expect.stringMatching(words)),
    );
  });

  it('mark four in five routine notices, and beyond the labels only the wire’s notice board', () => {
    const marked = headlines.filter(({ filler }) => filler);
    const others = marked.filter((headline) => !labels.filler.includes(lineOf(headline)));
    expect(marked.length - others.length).toBeGreaterThanOrEqual(0.8 * labels.filler.length);
    expect(others.filter(({ title }) => !title.startsWith('[게시판]'))).toEqual([]);
  });

  it('cost a phone under 150 kB in the busiest hour, with a kilobyte of headers a request', async () => {
    const start = kstInstant('2026-08-19', '09:00');
    let edition = await inSlices(nextEdition(undefined, await headlinesAt(start)));
    let [held, bytes] = [edition.headlines, 0];
    for (let now = start + FEED_INTERVAL; now <= start + HOUR; now += FEED_INTERVAL) {
      const since = edition.id;
      edition = await inSlices(nextEdition(edition, await headlinesAt(now, edition.headlines)));
      const changes = { ...changesSince(edition, since), fetchedAt: null };
      held = applyChanges(held, changes);
      bytes += 1000 + gzipSync(JSON.stringify(changes)).length;
    }
    expect(held).toEqual(edition.headlines);
    expect(bytes).toBeLessThan(150_000);
  }, 120_000);
});
