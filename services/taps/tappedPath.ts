import { createObservable } from '@/services/state/observable';

/**
 * Where a tap on a notification leads, until the app has gone there. The tap can arrive before the screen that it
 * brings up, and the router drops whatever it is asked while it has no navigator.
 */
export const tappedPath = createObservable<string | null>(null);
