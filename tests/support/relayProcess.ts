import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';

import type { SampleMarket } from '@/server/sample';
import type { Clock } from '@/server/src/clock';

export interface Started {
  url: string;
  pid: number;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export const BUILT_RELAY = 'server/dist/cli.mjs';

export function buildServer(): void {
  execFileSync('npm', ['run', '--silent', '--workspace', 'server', 'build'], { stdio: 'inherit' });
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, 'exit');
}

/** Starts Node, and waits for the address that the program prints. */
export async function startServerProcess(args: string[], env: Record<string, string> = {}): Promise<Started> {
  const child = spawn(process.execPath, args, { env: env as NodeJS.ProcessEnv });
  let printed = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.on('exit', () => reject(new Error(`The server ended before it listened:\n${printed}`)));
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        const address = /http:\/\/127\.0\.0\.1:\d+(?=\D)/.exec((printed += chunk));
        if (address) resolve(address[0]);
      });
    }
  });
  return { url, pid: child.pid!, stop: (signal) => stopProcess(child, signal) };
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A real redis-server that keeps nothing. */
export async function startRedisProcess(port: number, dir: string): Promise<ChildProcess> {
  const redis = spawn('redis-server', ['--port', String(port), '--bind', '127.0.0.1', '--save', '', '--dir', dir]);
  await new Promise((resolve, reject) => {
    redis.on('error', reject).on('exit', () => reject(new Error('redis-server ended before it was ready')));
    redis.stdout.on('data', (line) => /Ready to accept/.test(line) && resolve(null));
  });
  return redis;
}

export interface BuiltRelayOptions {
  market: Pick<SampleMarket, 'url' | 'feeds'>;
  /** One that runs at real speed. */
  clock: Pick<Clock, 'now'>;
  dataDir: string;
  env?: Record<string, string>;
  /** A built file and its arguments, in place of the operator's relay. */
  command?: string[];
}

/** The operator's relay from server/dist. It has no setting for the time, so its process is started with `Date.now` shifted. */
export function startBuiltRelay(options: BuiltRelayOptions): Promise<Started> {
  const { market, clock, dataDir, env, command = [BUILT_RELAY, 'relay'] } = options;
  const feedsFile = join(dataDir, 'feeds.json');
  writeFileSync(feedsFile, JSON.stringify(market.feeds));
  const shift = `const real = Date.now; Date.now = () => real() + ${clock.now() - Date.now()};`;
  return startServerProcess(['--import', `data:text/javascript,${shift}`, ...command], {
    PORT: '0',
    RELAY_PORTAL_URL: market.url,
    RELAY_FEEDS_FILE: feedsFile,
    RELAY_DATA_DIR: dataDir,
    ...env,
  });
}
