import { replaceEqualDeep } from '@tanstack/react-query';
import * as z from 'zod/mini';

import { deviceStorage } from '@/integrations/storage';
import { createObservable, type Observable } from '@/services/state/observable';

import { clearStorageProblems, reportStorageProblem, type StorageProblem } from './problems';

interface StoredOptions<Value> {
  key: string;
  version: number;
  schema: z.ZodMiniType<Value>;
  fallback: Value;
  /** What to call it when something goes wrong. Leave it out for what the app can work out or fetch again. */
  subject?: StorageProblem['subject'];
}

export interface Stored<Value> extends Observable<Value> {
  /** Resolves once the first read has been tried. Until then `get` gives the fallback. Never rejects. */
  load: () => Promise<Value>;
  /** Shows at once, and resolves to whether it was saved. The edit must be pure: it runs again on what is stored. */
  update: (edit: (value: Value) => Value) => Promise<boolean>;
  set: (value: Value) => Promise<boolean>;
}

const envelopeSchema = z.object({ version: z.int(), value: z.unknown() });

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Copies text to `<key>.kept.1`, `.2` and so on, once for each distinct text. */
async function keepAside(key: string, text: string, slot = 1): Promise<void> {
  const keptKey = `${key}.kept.${slot}`;
  const kept = await deviceStorage.read(keptKey);
  if (kept === null) await deviceStorage.write(keptKey, text);
  else if (kept !== text) await keepAside(key, text, slot + 1);
}

/**
 * One stored thing, saved as `{version, value}`. Each save reads first and replays the unsaved edits on what it
 * finds, so it never overwrites what it could not read, nor what another browser tab wrote.
 */
export function createStored<Value>({ key, version, schema, fallback, subject }: StoredOptions<Value>): Stored<Value> {
  const shown = createObservable(fallback);
  const unsaved: ((value: Value) => Value)[] = [];
  let queue: Promise<boolean> | undefined;
  let firstRead: Promise<boolean> | undefined;

  const edited = (value: Value): Value => unsaved.reduce((result, edit) => edit(result), value);
  const show = (value: Value): void => shown.set(replaceEqualDeep(shown.get(), value));

  function report(kind: StorageProblem['kind'], retry?: () => void): void {
    if (subject) reportStorageProblem({ key, subject, kind, retry });
  }

  async function read(): Promise<Value> {
    const text = await deviceStorage.read(key);
    if (text === null) return fallback;
    const envelope = envelopeSchema.safeParse(parseJson(text)).data;
    const parsed = envelope?.version === version ? schema.safeParse(envelope.value) : undefined;
    if (parsed?.success) return parsed.data;
    if (subject) await keepAside(key, text);
    report(envelope && envelope.version > version ? 'NEWER' : 'UNREADABLE');
    return fallback;
  }

  async function synchronise(): Promise<boolean> {
    let failure: StorageProblem['kind'] = 'READ_FAILED';
    try {
      const value = edited(await read());
      const included = unsaved.length;
      show(value);
      failure = 'WRITE_FAILED';
      if (included > 0) await deviceStorage.write(key, JSON.stringify({ version, value }));
      unsaved.splice(0, included);
      clearStorageProblems((problem) => problem.key === key && problem.retry !== undefined);
      return true;
    } catch {
      report(failure, enqueue);
      return false;
    }
  }

  function enqueue(): Promise<boolean> {
    queue = queue ? queue.then(synchronise) : synchronise();
    firstRead ??= queue;
    return queue;
  }

  async function load(): Promise<Value> {
    await (firstRead ?? enqueue());
    return shown.get();
  }

  function update(edit: (value: Value) => Value): Promise<boolean> {
    unsaved.push(edit);
    show(edit(shown.get()));
    return enqueue();
  }

  return {
    get: shown.get,
    subscribe(listener) {
      void load();
      return shown.subscribe(listener);
    },
    load,
    update,
    set: (value) => update(() => value),
  };
}
