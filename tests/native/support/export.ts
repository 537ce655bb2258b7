import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { QUIET_EXPO } from '../../../scripts/expo';
import { runToEnd } from '../../support/commands';
import { checkoutFiles, expo, scratchCopy } from '../../support/nativeProject';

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

async function succeed(command: Promise<{ status: number | null }>) {
  const result = await command;
  if (result.status !== 0) throw new Error(Object.values(result).join('\n'));
}

/** Exports both bundles, the widgets' runtime and Android's activity, unless no source has changed since. */
export async function setup() {
  const hash = createHash('sha256');
  for (const file of checkoutFiles().filter((name) => !NOT_BUNDLED.test(name))) {
    hash.update(file).update(readFileSync(file));
  }
  const stamp = hash.digest('hex');
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === stamp) return;

  const env = { NODE_ENV: 'production', EXPO_PUBLIC_RELAY_URL: RELAY };
  await succeed(expo(`export -p ios -p android --no-bytecode --source-maps --output-dir ${EXPORT}`, { env }));
  await succeed(runToEnd(['npm', 'run', 'pretest:app'], { env: QUIET_EXPO }));
  const cwd = scratchCopy();
  await succeed(expo('prebuild --no-install -p android', { cwd, env: { APP_ID: 'kr.stockquote.app' } }));
  cpSync(join(cwd, 'android/app/src/main/java/kr/stockquote/app/MainActivity.kt'), MAIN_ACTIVITY);
  rmSync(cwd, { recursive: true });
  writeFileSync(STAMP, stamp);
}
