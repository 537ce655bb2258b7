import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { tempDir } from '../relay/support';
import { scratchCopy } from '../support/checkout';
import { expo } from '../support/nativeProject';

describe('the bundling step of a store build', () => {
  it('stops until it has a public relay, the full listing and an identity', async () => {
    const cwd = scratchCopy();
    onTestFinished(() => rmSync(cwd, { recursive: true, force: true }));
    const setListing = (complete: boolean) =>
      writeFileSync(
        join(cwd, 'domain/listing/table.json'),
        JSON.stringify({ complete, asOf: '2026-10-01', stocks: [] }),
      );
    const setRelay = (url: string) => writeFileSync(join(cwd, '.env.production'), `EXPO_PUBLIC_RELAY_URL=${url}\n`);
    // A stand-in for the app, so that the step takes seconds. The guard is in the config, whatever is bundled.
    writeFileSync(join(cwd, 'entry.js'), "console.log(require('./integrations/relay/address').RELAY_URL);");
    // Metro's cache is in the temporary folder, and these addresses must not reach the machine's own.
    const env = { TMPDIR: tempDir() };
    const bundle = () =>
      expo('export:embed --platform ios --dev false --reset-cache --entry-file entry.js --bundle-output out/main.js', {
        cwd,
        env,
      });

    setListing(false);
    setRelay('');
    expect(await bundle()).toMatchObject({
      status: 1,
      printed: expect.stringMatching(/is not set.*npm run listing.*APP_ID/),
    });

    writeFileSync(join(cwd, '.env.local'), 'APP_ID=kr.stockquote.app\nBUILD_NUMBER=2\nAPPLE_TEAM_ID=ABCDE12345\n');
    setListing(true);
    setRelay('http://localhost:8787');
    expect(await bundle()).toMatchObject({ status: 1, printed: expect.stringContaining('points at localhost') });

    // Twice, because Metro must not ship the address of an earlier build from its cache. Neither is ever called.
    for (const url of ['https://203.0.113.7', 'https://203.0.113.8']) {
      setRelay(url);
      const { status, printed } = await bundle();
      expect(status, printed).toBe(0);
      expect(readFileSync(join(cwd, 'out/main.js'), 'utf8').includes(url)).toBe(true);
    }
  });
});
