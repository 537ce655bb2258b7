import type { KeyActions } from './keyboard';

export function watchKeys(actions: KeyActions): () => void {
  function onKeyDown(event: KeyboardEvent): void {
    const action = actions[event.key];
    // Space on a focused button already presses it, and Alt with an arrow is the browser's Back.
    const taken = event.key === ' ' && event.target instanceof HTMLButtonElement;
    if (!action || taken || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    action();
  }
  document.addEventListener('keydown', onKeyDown);
  return () => document.removeEventListener('keydown', onKeyDown);
}
