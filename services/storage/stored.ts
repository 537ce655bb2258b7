import { replaceEqualDeep } from '@tanstack/react-query';

import { deviceStorage } from '@/integrations/storage';
import { createObservable, type Observable } from '@/services/state/observable';

import { decode, encode, type Format } from './format';
import { keepAside, restoreKept } from './kept';
import { clearStorageProblems, reportStorageProblem, type StorageProblem } from './problems';

interface StoredOptions<Value> extends Format<Value> {
  key: string;
  fallback: Value;
  /** What to call it when something goes wrong. Leave it out for what the app can work out or fetch again. */
  subject?: StorageProblem['subject'];
  /** Takes in a copy that was kept aside and can now be read. Unless set, it counts only if nothing else is saved. */
  merge?: (value: Value, kept: Value) => Value;
}

export interface Stored<Value> extends Observable<Value> {
  /** Resolves once the first read has been tried. Until then `get` gives the fallback. Never rejects. */
  load: () => Promise<Value>;
  /** Shows at once, and resolves to whether it was saved. The edit must be pure: it runs again on what is stored. */
  update: (edit: (value: Value) => Value) => Promise<boolean>;
  set: (value: Value) => Promise<boolean>;
}

/**
 * One stored thing, saved as `{version, value}`. Each save reads first and replays the unsaved edits on what it
 * finds, so it never overwrites what it could not read, nor what another browser tab wrote.
 */
export function createStored<Value>(options: StoredOptions<Value>): Stored<Value> {
  const { key, fallback, subject, merge } = options;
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
    const { value = fallback, problem } = decode(text, options);
    if (problem && subject) await keepAside(key, text);
    if (problem) report(problem);
    return value;
  }

  async function synchronise(): Promise<boolean> {
    let failure: StorageProblem['kind'] = 'READ_FAILED';
    try {
      const value = edited(await read());
      const included = unsaved.length;
      show(value);
      failure = 'WRITE_FAILED';
      if (included > 0) await deviceStorage.write(key, encode(value, options));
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
    if (!firstRead) {
      firstRead = queue;
      deviceStorage.watch(key, enqueue);
      if (subject) void queue.then((opened) => (opened ? restoreKept(key, restore) : undefined));
    }
    return queue;
  }

  async function restore(text: string): Promise<boolean> {
    const { value: kept } = decode(text, options);
    if (kept === undefined) return false;
    const before = shown.get();
    const isSaved = decode((await deviceStorage.read(key)) ?? '', options).value !== undefined;
    // What has been saved since is the user's later choice.
    const saved = await update((value) => merge?.(value, kept) ?? (isSaved ? value : kept));
    if (shown.get() !== before) report('RESTORED');
    return saved;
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
