import * as z from 'zod/mini';

import { rowsOf } from '@/domain/contract';
import { MINUTE } from '@/domain/time';
import { deviceStorage } from '@/integrations/storage';
import { foreground } from '@/services/app/state';

import type { Reply } from './ask';
import { keyOf, queryClient, type Resource } from './queryClient';

// Each resource has its own key and is read on first use, so that a day of news never delays the first price.
// A copy that cannot be read or written is only a cache: the app carries on without it.

const storageKey = (name: string): string => `cache.1/${name}`;

const restored = new Map<string, Promise<void>>();
const changed = new Set<Resource<unknown>>();
let saveTimer: ReturnType<typeof setTimeout> | undefined;

async function readSaved<Data>(resource: Resource<Data>): Promise<void> {
  const text = await deviceStorage.read(storageKey(resource.name));
  const entry = z.object({ id: z.string(), data: resource.schema, sample: z.boolean(), askedAt: z.number() });
  for (const { id, ...reply } of rowsOf(entry).parse(JSON.parse(text ?? '[]'))) {
    // Dated at the epoch, so that it is shown at once and still fetched on first use.
    queryClient.setQueryData(keyOf(resource, id), (held) => held ?? reply, { updatedAt: 0 });
  }
}

export function restoreReplies<Data>(resource: Resource<Data>): Promise<void> {
  const reading = restored.get(resource.name) ?? readSaved(resource).catch(() => undefined);
  restored.set(resource.name, reading);
  return reading;
}

async function save({ name, worthKeeping = () => true }: Resource<unknown>): Promise<void> {
  queryClient.removeQueries({
    queryKey: [name],
    predicate: (query) => query.getObserversCount() === 0 && !worthKeeping(String(query.queryKey[1])),
  });
  const entries = queryClient
    .getQueriesData<Reply<unknown>>({ queryKey: [name] })
    .flatMap(([[, id], reply]) => (reply ? [{ id, ...reply }] : []));
  await deviceStorage.write(storageKey(name), JSON.stringify(entries)).catch(() => undefined);
}

/** Writes what has changed. A task that runs without a screen calls it before it ends. */
export async function saveReplies(): Promise<void> {
  clearTimeout(saveTimer);
  saveTimer = undefined;
  const resources = [...changed];
  changed.clear();
  await Promise.all(resources.map(save));
}

/** Saves what is new at once, and a newer copy within a minute or on leaving the app. */
export function saveRepliesSoon(resource: Resource<unknown>, isNew: boolean): void {
  changed.add(resource);
  if (saveTimer !== undefined && !isNew) return;
  clearTimeout(saveTimer);
  saveTimer = setTimeout(saveReplies, isNew ? 0 : MINUTE);
}

foreground.subscribe(() => {
  if (!foreground.get()) void saveReplies();
});
