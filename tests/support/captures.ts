import { join, resolve } from 'node:path';

/** Real replies belong to their publishers, so they stay outside the project. */
export function capturePath(...parts: string[]) {
  return join(process.env.CAPTURES_DIR ?? resolve('../shared/captures'), ...parts);
}
