import { requestWidgetUpdate } from 'react-native-android-widget';

import { ANDROID_WIDGETS } from '@/constants/widgets';

import { androidLayout } from './androidLayout';
import type { Widgets } from './types';

export const widgets: Widgets = {
  surface: 'staticWidget',
  async show(content) {
    const updates = Object.keys(ANDROID_WIDGETS).map((widgetName) =>
      requestWidgetUpdate({ widgetName, renderWidget: (widget) => androidLayout(widget, content) }),
    );
    await Promise.all(updates);
  },
};
