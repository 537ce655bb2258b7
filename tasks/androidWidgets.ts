import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { pictureOf } from '@/integrations/widgets/androidLayout';
import { saveReplies } from '@/services/relay/savedReplies';
import { loadSnapshotSource, refreshQuotesIfDue } from '@/services/widgets/snapshot';
import { widgetContent } from '@/services/widgets/sync';

registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
  if (widgetAction === 'WIDGET_DELETED' || !(await loadSnapshotSource())) return;
  const draw = (): void => renderWidget(pictureOf(widgetInfo.widgetName, widgetContent()));
  // A new or resized widget must not stay blank while the request is under way.
  if (widgetAction !== 'WIDGET_UPDATE') draw();
  await refreshQuotesIfDue();
  draw();
  await saveReplies();
});
