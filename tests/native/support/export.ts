import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { EXPO_CLI, QUIET_EXPO } from '../../../scripts/expo';
import { checkoutFiles, scratchCopy } from '../../support/checkout';
import { WIDGET_RUNTIME } from '../../support/widgetRuntime';

const EXPORT = '.expo/native';
const STAMP = join(EXPORT, 'sources.sha');
const NOT_BUNDLED = /^(tests|docs|bench|server|scripts|\.ci)\/|\.md$/;

/** Inlined in the bundles. The fake network answers for it, and opens no socket. */
export const RELAY = 'http://127.0.0.1:8787';

export const MAIN_ACTIVITY = join(EXPORT, 'MainActivity.kt');

export function exportedFile(os: string, ending: '.js' | '.map') {
  const folder = join(EXPORT, '_expo/static/js', os);
  return join(
    folder,
    readdirSync(folder).find((name) => name.endsWith(ending))!,
  );
}

function run(script: string, args: string[], cwd?: string) {
  const settings = { NODE_ENV: 'production', CI: '1', EXPO_PUBLIC_RELAY_URL: RELAY, APP_ID: 'kr.stockquote.app' };
  execFileSync(process.execPath, [script, ...args], {
    cwd,
    env: { ...process.env, ...QUIET_EXPO, ...settings },
    stdio: 'pipe',
  });
}

/** Exports both bundles, the widgets' runtime and Android's activity, unless no source has changed since. */
export function setup() {
  if (!existsSync(WIDGET_RUNTIME)) run('node_modules/expo-widgets/scripts/build-bundle.mjs', []);
  const hash = createHash('sha256');
  for (const file of checkoutFiles().filter((name) => !NOT_BUNDLED.test(name))) {
    hash.update(file).update(readFileSync(file));
  }
  const stamp = hash.digest('hex');
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === stamp) return;

  run(EXPO_CLI, `export -p ios -p android --no-bytecode --source-maps --output-dir ${EXPORT}`.split(' '));
  const cwd = scratchCopy();
  run(EXPO_CLI, ['prebuild', '--no-install', '-p', 'android'], cwd);
  cpSync(join(cwd, 'android/app/src/main/java/kr/stockquote/app/MainActivity.kt'), MAIN_ACTIVITY);
  rmSync(cwd, { recursive: true });
  writeFileSync(STAMP, stamp);
}
