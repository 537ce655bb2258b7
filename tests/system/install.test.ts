import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { version } from '@/package.json';

import { tempDir } from '../relay/support';
import { localSources, startCommand, succeed } from '../support/commands';

const NPX = ['npx', '--no', '--', 'stock-quote-widget'];
const STRAY_RELAY = 'http://127.0.0.1:9/stray-relay';

async function packed(folder) {
  await succeed(['npm', 'pack', '--pack-destination', folder]);
  return join(folder, `stock-quote-widget-${version}.tgz`);
}

/** Installs the last commit, not the working tree. */
const gitUrl = async () => `git+${pathToFileURL(process.cwd())}`;

async function install(cwd, source, env = {}) {
  writeFileSync(join(cwd, 'package.json'), '{}');
  await succeed(['npm', 'install', '--prefer-offline', '--no-audit', source], { cwd, env });
}

const appLibrariesIn = (cwd) => readdirSync(join(cwd, 'node_modules')).filter((name) => /^(expo|react)/.test(name));

async function expectRelay(command, cwd, env = {}) {
  const sources = await localSources();
  const { url } = await startCommand(command, { cwd, env: { ...sources.env, ...env } });
  expect(await (await fetch(`${url}/quote?codes=005930`)).json()).toMatchObject([{ name: '삼성전자' }]);
}

it('the relay’s own package runs without the app’s libraries', async () => {
  const cwd = tempDir();
  await succeed(['npm', 'pack', '--workspace', 'server', '--pack-destination', cwd]);
  await install(cwd, `./stock-quote-relay-${version}.tgz`);
  await expectRelay([...NPX, 'relay'], cwd);
  expect(appLibrariesIn(cwd)).toEqual([]);
});

it('npm run relay on a fresh clone, in production, installs the relay’s libraries alone and changes no file', async () => {
  const cwd = tempDir();
  await succeed(['git', 'clone', '--quiet', '.', cwd]);
  await expectRelay(['npm', 'run', 'relay'], cwd, { NODE_ENV: 'production' });
  expect(appLibrariesIn(cwd)).toEqual([]);
  expect(await succeed(['git', 'status', '--porcelain'], { cwd })).toBe('');
});

it('the lockfile names no registry', () => {
  expect(readFileSync('package-lock.json', 'utf8')).not.toMatch(/"resolved": "https?:/);
});

describe.each([
  ['npm pack', packed],
  ['a git URL', gitUrl],
])('installed from %s into an empty folder', (_name, source) => {
  let cwd;

  beforeAll(async () => {
    cwd = mkdtempSync(join(tmpdir(), 'install-test-'));
    await install(cwd, await source(cwd), { EXPO_PUBLIC_RELAY_URL: STRAY_RELAY });
  });
  afterAll(() => rmSync(cwd, { recursive: true, force: true }));

  it('brings built files only, and no build or test tools', () => {
    expect(readdirSync(join(cwd, 'node_modules')).filter((name) => /^(tsx|esbuild|vitest)$/.test(name))).toEqual([]);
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
