import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let taken = 0;

/** Keeps the screen on until the returned function is called. A refusal (battery saver, plain http) is reported. */
export function holdWakeLock(onResult: (held: boolean) => void): () => void {
  // Each hold has its own tag, so that a late release cannot end a newer one.
  const tag = `stand-${++taken}`;
  const granted = activateKeepAwakeAsync(tag).then(
    () => true,
    () => false,
  );
  void granted.then(onResult);
  return () => void granted.then((held) => (held ? deactivateKeepAwake(tag) : undefined)).catch(() => undefined);
}
