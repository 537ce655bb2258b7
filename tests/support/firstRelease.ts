import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { onTestFinished } from 'vitest';

import { startSampleMarket, type SampleOptions } from '@/server/sample';
import { clockFrom } from '@/server/src/clock';

import { succeed } from './commands';
import { startBuiltRelay } from './relayProcess';
import { kst, tempDir } from '../relay/support';

export const FIRST_RELEASE = '07e73f4';
export const hasFirstRelease = spawnSync('git', ['cat-file', '-e', `${FIRST_RELEASE}^{commit}`]).status === 0;

const BUILDS = { first: resolve('.expo', FIRST_RELEASE), present: resolve('dist') };
type Release = keyof typeof BUILDS;

const build = (cwd: string) => succeed([process.execPath, '--import', 'tsx', 'scripts/build.ts'], { cwd });

/** The first release is built once, from git history, with the present node_modules, which keep its feed parser. */
export async function buildBothReleases() {
  await build('.');
  if (existsSync(BUILDS.first)) return;
  const dir = mkdtempSync(join(tmpdir(), 'first-release-'));
  try {
    await succeed(['git', 'archive', '--output', join(dir, 'source.tar'), FIRST_RELEASE]);
    await succeed(['tar', '-xf', 'source.tar'], { cwd: dir });
    symlinkSync(resolve('node_modules'), join(dir, 'node_modules'));
    await build(dir);
    cpSync(join(dir, 'dist'), BUILDS.first, { recursive: true });
  } finally {
    rmSync(dir, { recursive: true });
  }
}

/** A sample market, and one data folder for the relays that are started on it. */
export async function startMarket(at: string, options: Omit<SampleOptions, 'now'> = {}) {
  const [clock, dataDir] = [clockFrom(kst(at)), tempDir()];
  const market = await startSampleMarket({ now: clock.now, ...options });
  onTestFinished(market.close);

  /** One release's relay, serving either's web app. */
  async function serve({ relay, app = relay }: { relay: Release; app?: Release }, env: Record<string, string> = {}) {
    const dir = tempDir();
    cpSync(join(BUILDS[relay], 'server'), join(dir, 'server'), { recursive: true });
    symlinkSync(join(BUILDS[app], 'web'), join(dir, 'web'));
    symlinkSync(resolve('node_modules'), join(dir, 'node_modules'));
    const command = [join(dir, 'server/cli.mjs'), '--live'];
    const started = await startBuiltRelay({ market, clock, dataDir, env, command });
    onTestFinished(() => started.stop());
    return { ...started, get: async (path: string) => (await fetch(started.url + path)).json() };
  }

  return { clock, market, serve };
}
