import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync, utimesSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';

import { beforeAll, describe, expect, it, vi } from 'vitest';

import { listingTableSchema } from '@/domain/listing';
import { fullListing } from '@/server/sample';

import { tempDir } from '../relay/support';
import { localSources, runToEnd, startCommand } from '../support/commands';

const BUILT = 'dist/server/cli.mjs';
const cli = (...args) => [process.execPath, BUILT, ...args];
const script = (name, ...args) => [process.execPath, '--import', 'tsx', `scripts/${name}.ts`, ...args];

beforeAll(async () => {
  const { status, stderr } = await runToEnd(script('build'));
  expect(status, stderr).toBe(0);
});

describe('stock-quote-widget', () => {
  it('runs the sample market on from the time that --at gives, and ends cleanly on Ctrl+C', async () => {
    const { url, stop } = await startCommand(cli('--at', '2026-10-14 16:00'));
    const reply = await fetch(`${url}/quote?codes=005930`);
    expect(reply.headers.get('date')).toContain('14 Oct 2026 07:0');
    expect(await reply.json()).toMatchObject([{ session: 'AFTER', venue: 'NXT' }]);
    expect(await stop('SIGINT')).toBe(0);
  });

  it('with --live, serves the app on the configured sources, not marked as a sample', async () => {
    const { market, env } = await localSources();
    const { url } = await startCommand(cli('--live'), { env });
    const reply = await fetch(`${url}/quote?codes=005930`);
    expect([reply.status, reply.headers.get('x-sample-data')]).toEqual([200, null]);
    expect(market.callsTo('/domestic/stock/005930')).not.toEqual([]);
    expect((await fetch(url)).headers.get('content-type')).toContain('text/html');
  });

  it('as the relay, has no web app and never falls back to sample data', async () => {
    const { market, env } = await localSources();
    market.fail('', { status: 500 });
    const { url } = await startCommand(cli('relay'), { env });
    const page = await fetch(url, { headers: { accept: 'text/html' } });
    expect([page.status, page.headers.get('content-type')]).toEqual([404, expect.stringContaining('json')]);
    expect((await fetch(`${url}/quote?codes=005930`)).status).toBe(503);
  });

  it('on SIGTERM, even sent twice, finishes the request under way and writes what it holds', async () => {
    const { market, env } = await localSources();
    market.fail('/trend/daily', { delay: 1500 });
    const { url, stop } = await startCommand(cli('relay'), { env });
    const underWay = fetch(`${url}/flows`);
    await vi.waitFor(() => expect(market.callsTo('/trend/daily')).toHaveLength(1), 10_000);
    const status = stop('SIGTERM');
    await vi.waitFor(
      () =>
        expect(
          fetch(`${url}/health`).then(
            ({ ok }) => ok,
            () => false,
          ),
        ).resolves.toBe(false),
      10_000,
    );
    void stop('SIGTERM');
    expect((await (await underWay).json()).foreign20).toHaveLength(20);
    expect(await status).toBe(0);
    expect(readdirSync(env.RELAY_DATA_DIR)).toContainEqual(expect.stringMatching(/^flows-trend/));
  });

  it.each([
    ['has sent nothing', ''],
    ['stopped halfway through its request', 'GET /health HT'],
  ])('on SIGTERM, saves and exits 0 though a connection %s', async (_name, sent) => {
    const { env } = await localSources();
    const { url, stop } = await startCommand(cli('relay'), { env });
    const silent = connect(Number(new URL(url).port), '127.0.0.1');
    await once(silent, 'connect');
    silent.resume().write(sent);
    expect((await fetch(`${url}/quote?codes=005930`)).status).toBe(200);
    expect(await stop('SIGTERM')).toBe(0);
    expect(readdirSync(env.RELAY_DATA_DIR)).toContain('quotes.v1.json');
  });

  it('says in a line or two what is wrong with a port, a setting or an option', async () => {
    const { env } = await localSources();
    const { port } = new URL(env.RELAY_PORTAL_URL);
    const cases = [
      [['--port', port], {}, 1, `Port ${port} is already in use`],
      [['relay'], { PORT: port }, 1, `Port ${port} is already in use`],
      [[], { PORT: 'eighty' }, 1, 'PORT must be a whole number'],
      [['relay'], { RELAY_FEEDS_FILE: 'missing.json' }, 1, 'RELAY_FEEDS_FILE (missing.json) cannot be read'],
      [['--at', 'noon'], {}, 2, '--at takes a Korean time'],
    ];
    for (const [args, settings, status, message] of cases) {
      const result = await runToEnd(cli(...args), { env: { ...env, ...settings } });
      expect(result).toMatchObject({ status, stderr: expect.stringContaining(message) });
      expect(result.stderr.trim().split('\n').length).toBeLessThanOrEqual(2);
    }
  });

  it('names every setting in --help', async () => {
    const { stdout } = await runToEnd(cli('--help'));
    const names = readFileSync('server/src/settings.ts', 'utf8').match(/(?<=read\(')[A-Z_]+/g);
    expect(names).toContain('RELAY_DATA_DIR');
    expect(names.filter((name) => !stdout.includes(name))).toEqual([]);
  });
});

it('relay:check passes on sound sources, and fails when one is off', async () => {
  const { market, env } = await localSources();
  const check = () => runToEnd(cli('check'), { env });
  expect(await check()).toMatchObject({ status: 0, stdout: expect.stringMatching(/All \d+ sources were read/) });
  market.fail('/energy/', { body: 'html' });
  expect(await check()).toMatchObject({ status: 1, stdout: expect.stringMatching(/^oil +FAILED +the reply is not/m) });
});

describe('npm run listing', () => {
  it('writes the portal’s full table', async () => {
    const [{ env }, file] = [await localSources({ listing: fullListing() }), join(tempDir(), 'table.json')];
    expect((await runToEnd(script('listing', file), { env })).status).toBe(0);
    const { complete, stocks } = listingTableSchema.parse(JSON.parse(readFileSync(file, 'utf8')));
    expect([complete, stocks.length]).toEqual([true, 3_900]);
    expect(readFileSync(file, 'utf8')).toContain(
      '\n    { "code": "005930", "name": "삼성전자", "market": "KOSPI" },\n',
    );
  });

  it.each([
    ['a page fails', fullListing(), 'HTTP 500'],
    ['the table is far too short', fullListing(150), 'only 150 stocks'],
  ])('writes nothing when %s', async (_name, listing, cause) => {
    const [{ market, env }, file] = [await localSources({ listing }), join(tempDir(), 'table.json')];
    market.fail('page=7&', { status: 500 });
    const result = await runToEnd(script('listing', file), { env });
    expect([result.status, result.stderr, existsSync(file)]).toEqual([1, expect.stringContaining(cause), false]);
  });
});

it('npm run build builds only what is older than its sources', async () => {
  expect((await runToEnd(script('build'))).stderr).toBe('');
  utimesSync(BUILT, 0, 0);
  expect((await runToEnd(script('build'))).stderr).toBe('Building the server…\n');
  expect(statSync(BUILT).mtimeMs).toBeGreaterThan(0);
});

it('npm run dev runs Expo beside a sample relay, unless it is given one, and ends with it', async () => {
  const env = { HOST: '127.0.0.1', PORT: '0' };
  const withRelay = await runToEnd(script('dev', '--version'), { env: { ...env, EXPO_PUBLIC_RELAY_URL: '' } });
  expect(withRelay).toMatchObject({ status: 0, stdout: expect.stringMatching(/relay at http:.*sample data.\n\d+\./) });
  const given = await runToEnd(script('dev', '--version'), { env: { EXPO_PUBLIC_RELAY_URL: 'http://127.0.0.1:9' } });
  expect(given).toMatchObject({ status: 0, stdout: expect.stringMatching(/^\d+\./) });
});
