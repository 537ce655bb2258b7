import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { EXPO_CLI, QUIET_EXPO } from './expo';

/** Hermes' compiler has no build for Linux on Arm. */
export const HAS_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

/** Exports a phone's bundle and assets. It needs no Apple or Android SDK. */
export async function exportNative(platform: 'ios' | 'android', outputDir: string, ...flags: string[]): Promise<void> {
  const args = ['export', '--platform', platform, '--output-dir', outputDir, ...flags];
  const env = { ...process.env, ...QUIET_EXPO, NODE_ENV: 'production' as const };
  await promisify(execFile)(process.execPath, [EXPO_CLI, ...args, ...(HAS_BYTECODE ? [] : ['--no-bytecode'])], { env });
}
