import { escapeUTF8 } from 'entities';
import type { FastifyInstance } from 'fastify';

import { DAY, formatKst } from '@/domain/time';

import { OUTLETS, sampleDay } from './news/day';
import type { Feed } from '../src/providers/feeds';

/** The made-up outlets' feeds, as the sample market at `origin` serves them. */
export function sampleFeeds(origin: string): Feed[] {
  return OUTLETS.map((outlet, place) => ({ outlet, url: `${origin}/feeds/${place}` }));
}

/**
 * Serves an RSS feed for each made-up outlet, and the page that its links open. `headlines` appear in any 24 hours,
 * evenly spaced; a headline's number counts them from the epoch, so its link and time never change.
 */
export function serveSampleFeeds(app: FastifyInstance, options: { now: () => number; headlines?: number }): void {
  const day = sampleDay(options.headlines ?? 120);
  const spacing = DAY / day.length;

  app.get<{ Params: { outlet: string } }>('/feeds/:outlet', (request, reply) => {
    const outlet = Number(request.params.outlet);
    const name = OUTLETS[outlet];
    if (!name) return reply.callNotFound();
    const origin = escapeUTF8(`${request.protocol}://${request.host}`);
    const newest = Math.floor(options.now() / spacing);
    const items = day.map((_, age) => {
      const number = newest - age;
      const headline = day[number % day.length];
      if (headline?.outlet !== outlet) return '';
      return `<item>
  <title><![CDATA[${headline.title}]]></title>
  <link>${origin}/articles/${number}?utm_source=rss</link>
  <pubDate>${formatKst(number * spacing, 'ddd, DD MMM YYYY HH:mm:ss')} +0900</pubDate>
</item>`;
    });
    return reply.type('application/rss+xml; charset=utf-8').send(`<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0"><channel><title>${name}</title><link>${origin}</link>${items.join('')}</channel></rss>`);
  });

  app.get<{ Params: { number: string } }>('/articles/:number', (request, reply) => {
    const headline = day[Number(request.params.number) % day.length];
    if (!headline) return reply.callNotFound();
    return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="ko">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark light">
<title>샘플 기사 · Sample article</title>
<body style="font: 16px/1.6 system-ui, sans-serif; max-width: 36em; margin: 2em auto; padding: 0 1em; word-break: keep-all">
<p>${OUTLETS[headline.outlet]} · 샘플 기사</p>
<h1 style="font-size: 1.4em; line-height: 1.4">${escapeUTF8(headline.title)}</h1>
<p>언론사와 제목 모두 지어낸 샘플입니다. 실제 뉴스에서는 이 자리에 언론사의 기사 페이지가 열립니다.</p>
<p lang="en">This is a sample: the outlet and the headline are made up. With real news, the outlet's own page opens here.</p>`);
  });
}
