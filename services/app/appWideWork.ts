import { startAlerts } from '@/services/alerts/checks';
import { startListingUpdates } from '@/services/search/listing';
import { startWidgetsAndCard } from '@/services/widgets/start';

/** What runs whichever screen is open. */
export function startAppWideWork(): void {
  startWidgetsAndCard();
  startAlerts();
  startListingUpdates();
}
