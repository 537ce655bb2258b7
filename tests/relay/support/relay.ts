import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import type { Clock } from '@/server/src/clock';
import { createRelay } from '@/server/src/relay';
import { readSettings } from '@/server/src/settings';

export interface TestRelayOptions {
  clock: Clock;
  /** A local server: the sample market, or `startSource`. */
  portalUrl: string;
  /** None unless given. */
  feeds?: { outlet: string; url: string }[];
  /** Pass an earlier relay's to restart on its data. */
  dataDir?: string;
  env?: Record<string, string>;
  sample?: boolean;
}

/** Removed when the test ends. */
export function tempDir() {
  const dir = mkdtempSync(join(tmpdir(), 'relay-test-'));
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

/** The real relay on a free port. Call it inside a test; it closes when that ends. */
export async function startRelay({ clock, portalUrl, feeds = [], dataDir = tempDir(), env, sample }: TestRelayOptions) {
  const feedsFile = join(tempDir(), 'feeds.json');
  writeFileSync(feedsFile, JSON.stringify(feeds));
  const settings = readSettings({
    RELAY_PORTAL_URL: portalUrl,
    RELAY_FEEDS_FILE: feedsFile,
    RELAY_DATA_DIR: dataDir,
    // The rate runs on real time, which a test's clock outruns.
    RELAY_STOCK_CALL_RATE: '1000',
    ...env,
  });
  const logs: string[] = [];
  const app = await createRelay({
    settings: { ...settings, sample: sample ?? false },
    clock,
    logStream: { write: (line) => void logs.push(line) },
  });
  onTestFinished(() => app.close());
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function get(path: string, headers?: Record<string, string>) {
    const response = await fetch(url + path, { headers });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
  }

  return {
    url,
    dataDir,
    logs,
    get,
    /** One source's entry in `/health`. */
    source: async (name: string) => (await get('/health')).body.sources[name],
    close: () => app.close(),
  };
}
export type TestRelay = Awaited<ReturnType<typeof startRelay>>;
