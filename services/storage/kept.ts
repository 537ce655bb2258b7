import { deviceStorage } from '@/integrations/storage';

const keptKey = (key: string, index: number): string => `${key}.kept.${index + 1}`;

async function keptCopies(key: string, found: string[] = []): Promise<string[]> {
  const text = await deviceStorage.read(keptKey(key, found.length));
  return text === null ? found : keptCopies(key, [...found, text]);
}

/** Copies text to `<key>.kept.1`, `.2` and so on, once for each distinct text. */
export async function keepAside(key: string, text: string): Promise<void> {
  const copies = await keptCopies(key);
  if (!copies.includes(text)) await deviceStorage.write(keptKey(key, copies.length), text);
}

/** Offers each copy until `restore` takes it. The copy itself stays. Never rejects: the next start tries again. */
export async function restoreKept(key: string, restore: (text: string) => Promise<boolean>): Promise<void> {
  try {
    for (const [index, text] of (await keptCopies(key)).entries()) {
      const mark = `${keptKey(key, index)}.restored`;
      if ((await deviceStorage.read(mark)) === null && (await restore(text))) await deviceStorage.write(mark, 'true');
    }
  } catch (error) {
    console.warn(`A kept copy of ${key} could not be restored`, error);
  }
}
