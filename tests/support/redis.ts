import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { onTestFinished } from 'vitest';

import { stopProcess } from './relayProcess';
import { tempDir } from '../relay/support';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A real redis-server that keeps nothing and ends with the test. */
export async function startRedis(port: number) {
  const args = ['--port', String(port), '--bind', '127.0.0.1', '--save', '', '--dir', tempDir()];
  const redis = spawn('redis-server', args);
  onTestFinished(() => stopProcess(redis));
  await new Promise((resolve, reject) => {
    redis.on('error', reject).on('exit', () => reject(new Error('redis-server ended before it was ready')));
    redis.stdout.on('data', (line) => /Ready to accept/.test(line) && resolve(null));
  });
  return redis;
}
