import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished } from 'vitest';

import { startSampleMarket } from '@/server/sample';

import { tempDir } from '../relay/support';

export interface Place {
  cwd?: string;
  env?: Record<string, string>;
}

/** The caller's shell, without what the npm script or the test runner has added and without relay settings. */
function shell(env: Place['env']) {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !/^(npm_(package|lifecycle|config_local)|RELAY_|VITEST|NODE_(ENV|PATH)$|HOST$|PORT$)/.test(name),
  );
  return { ...Object.fromEntries(inherited), ...env } as NodeJS.ProcessEnv;
}

/** A sample market at the real time, and the settings that put it in place of the real sources. */
export async function localSources(options = {}) {
  const market = await startSampleMarket({ now: Date.now, ...options });
  onTestFinished(market.close);
  const feedsFile = join(tempDir(), 'feeds.json');
  writeFileSync(feedsFile, JSON.stringify(market.feeds));
  return { market, env: { RELAY_PORTAL_URL: market.url, RELAY_FEEDS_FILE: feedsFile, RELAY_DATA_DIR: tempDir() } };
}

export function runToEnd([program, ...args]: string[], { cwd, env }: Place = {}) {
  return new Promise<{ status: unknown; stdout: string; stderr: string }>((resolve) => {
    execFile(program!, args, { cwd, env: shell(env), maxBuffer: 2 ** 26 }, (error, stdout, stderr) =>
      resolve({ status: error ? (error.code ?? error.signal) : 0, stdout, stderr }),
    );
  });
}

export async function succeed(command: string[], place: Place = {}) {
  const { status, stdout, stderr } = await runToEnd(command, place);
  expect(status, stderr).toBe(0);
  return stdout;
}

/** Starts a server as a terminal would, in a process group of its own, and waits for the address that it prints. */
export async function startCommand([program, ...args]: string[], { cwd, env }: Place = {}) {
  const child = spawn(program!, args, { cwd, env: shell({ PORT: '0', ...env }), detached: true });
  const closed = once(child, 'close');
  let printed = '';

  async function stop(signal: NodeJS.Signals) {
    if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid!, signal);
    return (await closed)[0];
  }
  onTestFinished(async () => void (await stop('SIGKILL')));

  const url = await new Promise<string>((resolve, reject) => {
    void closed.then(() => reject(new Error(`It ended before it listened:\n${printed}`)));
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        const address = /running at (http:\/\/[\d.]+:\d+)\D/.exec((printed += chunk));
        if (address) resolve(address[1]!);
      });
    }
  });
  return { url, stop, printed: () => printed };
}
