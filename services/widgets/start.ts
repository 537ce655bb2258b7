import { scheduleBackgroundWork } from '@/integrations/background';
import { startCardSync } from '@/services/liveCard/card';

import { startWidgetSync } from './sync';

/** Keeps the widgets and the live card in step with the app. */
export function startWidgetsAndCard(): void {
  startWidgetSync();
  void startCardSync();
  scheduleBackgroundWork().catch((error: unknown) => console.warn('Background refresh is not available', error));
}
