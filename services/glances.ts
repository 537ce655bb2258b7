import { scheduleBackgroundWork } from '@/integrations/background';

import { startCardSync } from './liveCard';
import { startWidgetSync } from './widgetSync';

/** Keeps the widgets and the live card in step with the app. */
export function startGlances(): void {
  startWidgetSync();
  void startCardSync();
  scheduleBackgroundWork().catch((error: unknown) => console.warn('Background refresh is not available', error));
}
