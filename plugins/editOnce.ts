/** Edits a generated source file, unless an earlier prebuild has. Fails if Expo's template has changed. */
export function editOnce(file: { path: string; contents: string }, original: RegExp, replacement: string): void {
  if (file.contents.includes(replacement)) return;
  if (!original.test(file.contents)) throw new Error(`${file.path} no longer has ${original}. Adapt plugins/ to it.`);
  file.contents = file.contents.replace(original, () => replacement);
}
