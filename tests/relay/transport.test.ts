import { describe, expect, test } from 'vitest';

import { defaultListing, SAMPLE_STOCKS } from '@/server/sample';

import { QUOTE_CALLS, startOnSample, startRelay, startSource, testClock } from './support';

const AT = '2026-09-15 16:05';
const A = SAMPLE_STOCKS.nxt.code;
const codes = (count: number) =>
  defaultListing()
    .slice(0, count)
    .map(({ code }) => code);

describe('headers', () => {
  test("every reply carries the relay's own time, can be read across origins, and is never reused unasked", async () => {
    const { relay } = await startOnSample(AT);
    for (const path of [`/quote?codes=${A}`, '/quote', '/health', '/listing', '/openapi.json', '/nowhere']) {
      const { headers } = await relay.get(path, { origin: 'https://app.example' });
      expect(Object.fromEntries(headers), path).toMatchObject({
        date: 'Tue, 15 Sep 2026 07:05:00 GMT',
        'cache-control': 'no-cache',
        'access-control-allow-origin': '*',
        'access-control-expose-headers': 'Date, Age, ETag, Retry-After, X-Sample-Data',
      });
      expect(headers.has('x-sample-data')).toBe(false);
    }
  });

  test('a preflight for a conditional request is allowed', async () => {
    const { relay } = await startOnSample(AT);
    const asking = { 'access-control-request-method': 'GET', 'access-control-request-headers': 'if-none-match' };
    const { status, headers } = await fetch(`${relay.url}/listing`, {
      method: 'OPTIONS',
      headers: { origin: 'https://app.example', ...asking },
    });
    expect([status, headers.get('access-control-allow-headers')]).toEqual([204, 'if-none-match']);
  });

  test('the paths that the web app shares vary by Accept', async () => {
    const { relay } = await startOnSample(AT);
    for (const path of ['/today', '/flows', '/news?x=1']) {
      expect((await relay.get(path)).headers.get('vary'), path).toMatch(/^Accept, Accept-Encoding/);
    }
  });

  test('a sample relay says so on every reply', async () => {
    const { relay } = await startOnSample(AT, { sample: true });
    for (const path of [`/quote?codes=${A}`, '/pivot', '/health']) {
      expect((await relay.get(path)).headers.get('x-sample-data'), path).toBe('1');
    }
  });

  test.each([
    ['gzip, deflate, br', 'gzip'],
    ['identity', null],
    ['gzip;q=0, identity', null],
  ])('with Accept-Encoding "%s" large replies are sent as %s', async (accepted, encoding) => {
    const { relay } = await startOnSample(AT);
    for (const path of [`/quote?codes=${codes(30)}`, '/listing']) {
      const { headers, body } = await relay.get(path, { 'accept-encoding': accepted });
      expect(headers.get('content-encoding')).toBe(encoding);
      expect(body.length).toBeGreaterThanOrEqual(30);
    }
  });

  test("nothing of a phone's request is passed on to the portal", async () => {
    const seen: string[] = [];
    const portal = await startSource((_url, { headers }) => void seen.push(JSON.stringify(headers)));
    const relay = await startRelay({ clock: testClock(AT), portalUrl: portal.url });
    await relay.get(`/quote?codes=${A}`, { origin: 'https://app.example', cookie: 'app.example=1' });
    expect(portal.callsTo(QUOTE_CALLS)).toHaveLength(1);
    expect(seen.join()).not.toMatch(/origin|app\.example/);
  });
});

test('bad input gets a 400 that names the cause, and never reaches the portal', async () => {
  const { market, relay } = await startOnSample(AT);
  const causes = {
    '/quote': /^codes: give this parameter once/,
    '/quote?codes=': /^codes: give a stock code/,
    '/quote?codes=005930&codes=000660': /once/,
    '/quote?codes=5930': /"5930" is not a stock code/,
    '/quote?codes=005930,../../x': /"..\/..\/x" is not a stock code/,
    '/quote?codes=%E0%A4%A': /is not a stock code/,
    [`/quote?codes=${codes(31)}`]: /at most 30 codes, not 31/,
    [`/quote?codes=${'005930,'.repeat(1000)}`]: /too long/,
    [`/quote?codes=${'005930,'.repeat(3000)}`]: /too long/,
    '/pivot': /^code: /,
    '/pivot?code=005930,000660': /at most one code/,
  };
  for (const [path, cause] of Object.entries(causes)) {
    const { status, body } = await relay.get(path);
    expect([status, body.message], path.slice(0, 40)).toEqual([400, expect.stringMatching(cause)]);
  }
  expect(market.callsTo(QUOTE_CALLS)).toEqual([]);
});

describe('the rate limit', () => {
  const from = (address: string) => ({ 'x-forwarded-for': address });

  test('refuses with a 429 and Retry-After, ignores a claimed address, and spares /health', async () => {
    const { relay } = await startOnSample(AT, { env: { RELAY_RATE_LIMIT: '5' } });
    for (let request = 0; request < 5; request++) await relay.get('/listing', from(`192.0.2.${request}`));
    const { status, headers, body } = await relay.get(`/quote?codes=${A}`, from('192.0.2.99'));
    expect([status, body.message]).toEqual([429, expect.stringMatching(/More than 5 requests a minute/)]);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
    expect(headers.get('access-control-allow-origin')).toBe('*');
    for (const method of ['GET', 'HEAD']) expect((await fetch(`${relay.url}/health`, { method })).status).toBe(200);
  });

  test('counts each address behind a trusted proxy by itself', async () => {
    const { relay } = await startOnSample(AT, { env: { RELAY_RATE_LIMIT: '5', RELAY_TRUST_PROXY: '127.0.0.0/8' } });
    for (let request = 0; request < 5; request++) await relay.get('/listing', from('192.0.2.1'));
    expect((await relay.get('/listing', from('192.0.2.7, 192.0.2.1'))).status).toBe(429);
    expect((await relay.get('/listing', from('192.0.2.2'))).status).toBe(200);
  });
});

test('logs are JSON lines, and hold no code that was asked for', async () => {
  const { market, relay } = await startOnSample(AT, { env: { RELAY_LOG_LEVEL: 'debug' } });
  await relay.get(`/quote?codes=${A}`);
  market.fail('', { status: 500 });
  for (const path of ['/quote?codes=0126Z0', '/pivot?code=0126Z0', '/quote?codes=0126Z0,x', '/nowhere?codes=0126Z0']) {
    await relay.get(path);
  }
  expect(relay.logs.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ source: 'quotes', state: 'failing', problem: 'HTTP 500' }),
  );
  expect(relay.logs.join()).not.toMatch(/0126Z0|"005930|=005930|remoteAddress/);
});

test('/openapi.json describes the routes from their own schemas', async () => {
  const { relay } = await startOnSample(AT);
  const { paths } = (await relay.get('/openapi.json')).body;
  const { parameters, responses } = paths['/quote'].get;
  const [quote] = (await relay.get(`/quote?codes=${A}`)).body;
  expect(Object.keys(paths)).toEqual(expect.arrayContaining(['/quote', '/pivot', '/listing', '/health', '/news']));
  expect(parameters).toMatchObject([{ in: 'query', name: 'codes', required: true }]);
  const described = responses[200].content['application/json'].schema.items.properties;
  expect(Object.keys(described).sort()).toEqual(Object.keys(quote).sort());
});

test('replies sent at the same time never get each other’s bytes', async () => {
  const { quotes, relay } = await startOnSample(AT);
  for (const from of [0, 25, 50, 75]) await quotes(...codes(100).slice(from, from + 25));
  const lists = Array.from({ length: 200 }, (_, at) => codes(100).slice(at % 70, (at % 70) + 15 + (at % 16)));
  const replies = await Promise.all(
    lists.map((list, at) => relay.get(`/quote?codes=${list}`, { 'accept-encoding': at % 3 ? 'identity' : 'gzip' })),
  );
  expect(replies.map(({ body }) => body.map(({ code }: { code: string }) => code))).toEqual(lists);
});
