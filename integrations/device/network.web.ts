export function watchConnection(onChange: (connected: boolean) => void): () => void {
  const watching = new AbortController();
  const report = (): void => onChange(navigator.onLine);
  for (const type of ['online', 'offline']) addEventListener(type, report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
