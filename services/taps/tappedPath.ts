import { APP_LINK } from '@/constants/widgets';
import { createObservable } from '@/services/state/observable';

/**
 * Where a tap outside the app leads, until the app has gone there. The tap can arrive before the screen that it
 * brings up, and the router drops whatever it is asked while it has no navigator.
 */
export const tappedPath = createObservable<string | null>(null);

export function followLink(url: string): void {
  if (url.startsWith(APP_LINK)) tappedPath.set(url.replace(APP_LINK, '/'));
}
