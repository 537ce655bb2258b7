/** By the key's name in a `KeyboardEvent`. */
export type KeyActions = Record<string, () => void>;

/** Only the web has shortcuts; see `keyboard.web.ts`. */
export function watchKeys(_actions: KeyActions): () => void {
  return () => undefined;
}
