import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { pictureOf } from '@/integrations/widgets/pictures';
import { loadGlanceSource, refreshQuotesIfDue } from '@/services/glanceSource';
import { saveReplies } from '@/services/savedReplies';
import { widgetContent } from '@/services/widgetSync';

registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
  if (widgetAction === 'WIDGET_DELETED' || !(await loadGlanceSource())) return;
  const draw = (): void => renderWidget(pictureOf(widgetInfo.widgetName, widgetContent()));
  // A new or resized widget must not stay blank while the request is under way.
  if (widgetAction !== 'WIDGET_UPDATE') draw();
  await refreshQuotesIfDue();
  draw();
  await saveReplies();
});
