import type { Alert } from '@/domain/alerts';
import { createObservable } from '@/services/state/observable';

/** The in-app alerts that Today shows, and that mark its tab. Kept apart so that the tab bar loads no alert rules. */
export const waitingAlerts = createObservable<Alert[]>([]);
