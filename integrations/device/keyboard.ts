export type KeyActions = Partial<Record<'ArrowLeft' | 'ArrowRight' | ' ' | 'Escape', () => void>>;

/** Only the web has shortcuts; see `keyboard.web.ts`. */
export function watchKeys(_actions: KeyActions): () => void {
  return () => undefined;
}
