import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { sampleStart } from '@/server/cli/arguments';
import { startDemo } from '@/server/cli/demo';
import { clockFrom } from '@/server/src/clock';
import { messageOf } from '@/server/src/errors';

import { EXPO_CLI, QUIET_EXPO } from './expo';

/**
 * Runs an Expo command (`start`, `run:ios`, `run:android`) with a relay on the sample market.
 * With EXPO_PUBLIC_RELAY_URL already set, the app uses that relay and none is started.
 */
const args = process.argv.slice(2);

/** Like Metro, on the local network: the one address that a phone, an emulator and a browser all reach. */
function reachableHost(): string | undefined {
  if (args.includes('--localhost')) return undefined;
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

async function runExpo(relayUrl: string): Promise<void> {
  const env = { ...QUIET_EXPO, ...process.env, EXPO_PUBLIC_RELAY_URL: relayUrl };
  const expo = spawn(process.execPath, [EXPO_CLI, ...args], { env, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [status] = (await once(expo, 'exit')) as [number | null];
  process.exitCode = status ?? 0;
}

async function main(): Promise<void> {
  if (process.env.EXPO_PUBLIC_RELAY_URL) return runExpo(process.env.EXPO_PUBLIC_RELAY_URL);
  const relay = await startDemo({
    clock: clockFrom(sampleStart(Date.now())),
    sample: { logCalls: false },
    env: { HOST: reachableHost(), PORT: '8787', ...process.env },
  });
  console.log(`The app will use the relay at ${relay.url}, with sample data.`);
  await runExpo(relay.url).finally(relay.close);
}

main().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
