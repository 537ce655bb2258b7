import { requestWidgetUpdate } from 'react-native-android-widget';

import { ANDROID_WIDGETS } from '@/constants/widgets';

import { pictureOf } from './androidLayout';
import type { Widgets } from './types';

export const widgets: Widgets = {
  surface: 'picture',
  async show(content) {
    const updates = Object.values(ANDROID_WIDGETS).map((widgetName) =>
      requestWidgetUpdate({ widgetName, renderWidget: () => pictureOf(widgetName, content) }),
    );
    await Promise.all(updates);
  },
};
