import { startAlerts } from './alerts';
import { startGlances } from './glances';
import { startListingUpdates } from './listing';

/** What runs whichever screen is open. It starts after the first price is up. */
export function startAppWideWork(): void {
  startGlances();
  startAlerts();
  startListingUpdates();
}
