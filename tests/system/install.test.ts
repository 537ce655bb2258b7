import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { version } from '@/package.json';

import { runToEnd, startCommand } from '../support/commands';

const NPX = ['npx', '--no', '--', 'stock-quote-widget'];
const STRAY_RELAY = 'http://127.0.0.1:9/stray-relay';

async function succeed(command, place = {}) {
  const { status, stdout, stderr } = await runToEnd(command, place);
  expect(status, stderr).toBe(0);
  return stdout;
}

async function packed(folder) {
  await succeed(['npm', 'pack', '--pack-destination', folder]);
  return join(folder, `stock-quote-widget-${version}.tgz`);
}

/** Installs the last commit, not the working tree. */
const gitUrl = async () => `git+${pathToFileURL(process.cwd())}`;

describe.each([
  ['npm pack', packed],
  ['a git URL', gitUrl],
])('installed from %s into an empty folder', (_name, source) => {
  let cwd;

  beforeAll(async () => {
    cwd = mkdtempSync(join(tmpdir(), 'install-test-'));
    writeFileSync(join(cwd, 'package.json'), '{}');
    const env = { EXPO_PUBLIC_RELAY_URL: STRAY_RELAY };
    await succeed(['npm', 'install', '--prefer-offline', '--no-audit', await source(cwd)], { cwd, env });
  });
  afterAll(() => rmSync(cwd, { recursive: true, force: true }));

  it('brings built files only, and no Expo', () => {
    expect(readdirSync(join(cwd, 'node_modules')).filter((name) => /expo|react|^tsx$/.test(name))).toEqual([]);
    const folder = join(cwd, 'node_modules/stock-quote-widget');
    expect(['dist', 'server', 'app'].filter((name) => existsSync(join(folder, name)))).toEqual(['dist']);
  });

  it('knows its version', async () => {
    expect((await succeed([...NPX, '--version'], { cwd })).trim()).toBe(version);
  });

  it('serves the relay on the sample market, and stores nothing', async () => {
    const { url, printed } = await startCommand(NPX, { cwd });
    const reply = await fetch(`${url}/quote?codes=005930`);
    expect(reply.headers.get('x-sample-data')).toBe('1');
    expect(await reply.json()).toMatchObject([{ code: '005930', session: 'REGULAR', price: expect.any(Number) }]);
    for (const path of ['/pivot?code=005930', '/series?symbol=KOSPI&period=1Y', '/today', '/flows', '/news']) {
      expect([path, (await fetch(url + path)).status]).toEqual([path, 200]);
    }
    expect(printed()).toContain('Sample data');
    expect(existsSync(join(cwd, '.data'))).toBe(false);
  });

  it('serves the app with every file that it names, pointed at no other relay', async () => {
    const { url } = await startCommand(NPX, { cwd });
    const page = await (await fetch(`${url}/today`, { headers: { accept: 'text/html' } })).text();
    const scriptDir = join(cwd, 'node_modules/stock-quote-widget/dist/web/_expo/static/js/web');
    const scripts = readdirSync(scriptDir).filter((name) => name.endsWith('.js'));
    const text = [page, ...scripts.map((name) => readFileSync(join(scriptDir, name), 'utf8'))].join('\n');
    expect(text.includes(STRAY_RELAY)).toBe(false);

    const files = [...new Set(text.match(/(?<=")\/(_expo|assets)\/[^"]+\.(js|ttf|png)(?=")/g))];
    expect(files.filter((file) => /\.js$|FontAwesome/.test(file)).length).toBeGreaterThanOrEqual(2);
    for (const file of files) {
      const { status, headers } = await fetch(url + file, { method: 'HEAD', headers: { 'accept-encoding': 'gzip' } });
      expect([file, status, headers.get('cache-control')]).toEqual([file, 200, expect.stringContaining('immutable')]);
      if (file.endsWith('.js')) expect(headers.get('content-encoding')).toBe('gzip');
    }
  });
});
