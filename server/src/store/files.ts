import { accessSync, constants, existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { writeFile } from 'atomically';
import * as z from 'zod/mini';

import { SECOND } from '@/domain/time';

import type { Clock } from '../clock';
import { messageOf } from '../errors';
import type { SourceHealth } from '../health';
import { SettingsError } from '../settings';
import { alone, memoryTable, type MemoryTable } from './memory';
import type { Store, StoredSchema, Table } from './types';

const WRITE_EVERY = 3 * SECOND;
/** What a write leaves behind when the relay is killed during it. */
const UNFINISHED_WRITE = /\.v\d+\.json\.tmp-\w+$/;

const fileSchema = z.array(z.unknown());

function prepare(dir: string): void {
  try {
    mkdirSync(dir, { recursive: true });
    accessSync(dir, constants.R_OK | constants.W_OK);
    for (const file of readdirSync(dir)) if (UNFINISHED_WRITE.test(file)) rmSync(join(dir, file));
  } catch (error) {
    throw new SettingsError(`RELAY_DATA_DIR must be a folder that the relay can write to: ${messageOf(error)}`);
  }
}

/** One JSON file a table, replaced whole by a rename, so a kill leaves the old file or the new one. */
export function fileStore(dir: string, clock: Clock, health: SourceHealth): Store {
  prepare(dir);
  const unwritten = new Map<string, Pick<MemoryTable<unknown>, 'entries'>>();
  let writing: Promise<void> | undefined;

  function read(file: string): unknown[] {
    const path = join(dir, file);
    if (!existsSync(path)) return [];
    try {
      return fileSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
    } catch {
      renameSync(path, `${path}.unreadable`);
      health.failed(`${file} could not be read, and was kept as ${file}.unreadable`);
      return [];
    }
  }

  async function writeAll(): Promise<void> {
    if (unwritten.size === 0) return;
    let problem: string | undefined;
    for (const [file, memory] of [...unwritten]) {
      unwritten.delete(file);
      try {
        await writeFile(join(dir, file), JSON.stringify(memory.entries()), { timeout: SECOND });
      } catch (error) {
        unwritten.set(file, memory);
        problem = `${file} could not be written (${(error as NodeJS.ErrnoException).code})`;
      }
    }
    if (problem) health.failed(problem);
    else health.succeeded();
  }

  const timer = setInterval(() => {
    writing ??= writeAll().finally(() => (writing = undefined));
  }, WRITE_EVERY);

  return {
    table<T>(name: string, max: number, schema: StoredSchema<T>): Table<T> {
      const file = `${name}.json`;
      const memory = memoryTable<T>(clock, max);
      const refused = memory.merge(read(file), schema);
      if (refused > 0) health.succeeded([`${file}: ${refused} of the wrong shape left out`]);
      return {
        ...memory,
        put(entries) {
          unwritten.set(file, memory);
          return memory.put(entries);
        },
      };
    },
    peers: alone,
    async close() {
      clearInterval(timer);
      await writing;
      await writeAll();
    },
  };
}
