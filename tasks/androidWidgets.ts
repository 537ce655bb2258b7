import { createElement } from 'react';
import { registerWidgetConfigurationScreen, registerWidgetTaskHandler } from 'react-native-android-widget';

import { WidgetChoiceScreen } from '@/components/widgets/WidgetChoiceScreen';
import { androidLayout } from '@/integrations/widgets/androidLayout';
import { saveReplies } from '@/services/relay/savedReplies';
import { chooseStocks } from '@/services/widgets/choices';
import { loadSnapshotSource, refreshQuotesIfDue } from '@/services/widgets/snapshot';
import { widgetContent } from '@/services/widgets/sync';

registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
  if (widgetAction === 'WIDGET_DELETED') return void (await chooseStocks(widgetInfo.widgetId, []));
  if (!(await loadSnapshotSource())) return;
  const draw = (): void => renderWidget(androidLayout(widgetInfo, widgetContent()));
  // A new or resized widget must not stay blank while the request is under way.
  if (widgetAction !== 'WIDGET_UPDATE') draw();
  await refreshQuotesIfDue();
  draw();
  await saveReplies();
});

// Wrapped, so that its views load only when it opens.
registerWidgetConfigurationScreen((props) => createElement(WidgetChoiceScreen, props));
