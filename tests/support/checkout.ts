import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export function checkoutFiles() {
  const files = execFileSync('git', ['ls-files', '-z', '--cached', '--others', '--exclude-standard']).toString();
  return files.split('\0').filter(existsSync).sort();
}

/** A copy of the checkout in which native folders can be generated. The caller removes it. */
export function scratchCopy() {
  const dir = mkdtempSync(join(tmpdir(), 'native-project-'));
  for (const file of checkoutFiles()) cpSync(file, join(dir, file));
  symlinkSync(resolve('node_modules'), join(dir, 'node_modules'));
  return dir;
}
