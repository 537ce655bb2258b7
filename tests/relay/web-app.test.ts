import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { expect, it, onTestFinished } from 'vitest';

import { startDemo } from '@/server/cli/demo';

import { tempDir, testClock } from './support';

const BROWSER = { accept: 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8' };
const PAGE = '<!doctype html><title>app</title>';
const SCRIPT = '/_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js';
const clock = testClock('2026-10-14 10:30');

async function start(env = {}) {
  const webDir = tempDir();
  mkdirSync(join(webDir, '_expo/static/js/web'), { recursive: true });
  writeFileSync(join(webDir, 'index.html'), PAGE);
  writeFileSync(join(webDir, 'index.html.gz'), gzipSync(PAGE));
  writeFileSync(join(webDir, SCRIPT), 'plain');
  writeFileSync(join(webDir, `${SCRIPT}.gz`), gzipSync('precompressed'));
  const demo = await startDemo({ clock, webDir, env: { RELAY_LOG_LEVEL: 'silent', ...env } });
  onTestFinished(demo.close);
  return { ...demo, get: (path, headers = {}) => fetch(demo.url + path, { headers }) };
}

it('serves the page at every path of the app, so that a reload works', async () => {
  const { get } = await start();
  const paths = '/ /today /quotes /flows /news /search /settings /stand?code=005930 /compare?cluster=a'.split(' ');
  for (const path of paths) {
    const reply = await get(path, BROWSER);
    expect([path, reply.status, await reply.text()]).toEqual([path, 200, PAGE]);
    expect(reply.headers.get('cache-control')).toBe('no-cache');
  }
  expect(await (await get('/')).text()).toBe(PAGE);
});

it('answers with JSON at a shared path unless a page is preferred, and says that it varies', async () => {
  const { get } = await start();
  for (const accept of ['*/*', 'application/json', 'text/html;q=0.5, application/json']) {
    const { headers } = await get('/today', { accept });
    expect(headers.get('content-type')).toContain('application/json');
  }
  expect((await get('/today', BROWSER)).headers.get('vary')).toMatch(/\bAccept(,|$)/i);
});

it('shows the relay’s own routes to a browser, marked as sample data', async () => {
  const reply = await (await start()).get('/listing', BROWSER);
  expect(reply.headers.get('x-sample-data')).toBe('1');
  expect(await reply.json()).toContainEqual({ code: '005930', name: '삼성전자', market: 'KOSPI' });
});

it('sends hashed files precompressed, to be kept for good', async () => {
  const { get } = await start();
  const reply = await get(SCRIPT, { 'accept-encoding': 'gzip' });
  expect(await reply.text()).toBe('precompressed');
  expect(reply.headers.get('cache-control')).toContain('immutable');
  expect(reply.headers.get('content-type')).toContain('javascript');
  expect(await (await get(SCRIPT, { 'accept-encoding': 'identity' })).text()).toBe('plain');
});

it('answers an unknown path with a 404: JSON for a client, the app for a browser', async () => {
  const { get } = await start();
  for (const path of ['/quotez?codes=005930', SCRIPT.replace('index', 'older')]) {
    const reply = await get(path);
    expect([reply.status, reply.headers.get('cache-control')]).toEqual([404, 'no-cache']);
    expect(await reply.json()).toEqual({ message: expect.stringContaining('/openapi.json') });
  }
  const page = await get('/nowhere', BROWSER);
  expect([page.status, await page.text()]).toEqual([404, PAGE]);
});

it('sends every page with a content policy and a frame rule, and lets no type be guessed', async () => {
  const { get } = await start();
  for (const path of ['/', '/index.html', '/today', '/stand?code=005930', '/nowhere', '/privacy']) {
    expect(Object.fromEntries((await get(path, BROWSER)).headers), path).toMatchObject({
      'content-security-policy': expect.stringMatching(/^default-src 'self';.*frame-ancestors 'none'/),
      'x-frame-options': 'DENY',
      'x-content-type-options': 'nosniff',
    });
  }
  for (const path of [SCRIPT, '/listing'])
    expect((await get(path)).headers.get('x-content-type-options')).toBe('nosniff');
});

it('names a taken port, a bad setting and a missing build', async () => {
  const { port } = new URL((await start()).url);
  await expect(start({ PORT: port })).rejects.toThrow(`Port ${port} is already in use`);
  await expect(start({ RELAY_RATE_LIMIT: 'many' })).rejects.toThrow('RELAY_RATE_LIMIT must be');
  await expect(startDemo({ clock, webDir: tempDir() })).rejects.toThrow('npm run build');
});
