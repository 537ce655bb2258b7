import { onTestFinished } from 'vitest';

import { freePort, startRedisProcess, stopProcess } from './relayProcess';
import { tempDir } from '../relay/support';

/** On a free port unless given one. It ends with the test. */
export async function startRedis(wantedPort?: number) {
  const port = wantedPort ?? (await freePort());
  const redis = await startRedisProcess(port, tempDir());
  onTestFinished(() => stopProcess(redis));
  return { redis, port, url: `redis://127.0.0.1:${port}` };
}
