import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { exportedFile } from './support/export';
import { expoSpec, turboSpec } from './support/specs';
import { strictly } from './support/strict';

const IOS_ONLY = ['/expo-widgets/', 'integrations/widgets/QuoteWidget', 'integrations/liveCard/QuoteActivity'];
const ANDROID_ONLY = ['/react-native-android-widget/', '/react-native-notify-kit/', 'tasks/androidWidgets'];
const NEITHER = ['server/sample/', 'server/stand-in/', 'server/src/'];

it.each([
  ['ios', IOS_ONLY, ANDROID_ONLY],
  ['android', ANDROID_ONLY, IOS_ONLY],
])('the %s bundle has its own widgets, and no sample data', (os, own, others) => {
  const { sources } = JSON.parse(readFileSync(exportedFile(os, '.map'), 'utf8'));
  const has = (part: string) => sources.some((source) => source.includes(part));
  expect([...own, ...others, ...NEITHER].filter(has)).toEqual(own);
});

describe('a fake module', () => {
  it('cannot have a method that the real one lacks on that system', () => {
    const fake = () => ({ dismissAuthSession() {} });
    expect(() => strictly('Browser', expoSpec.ios('ExpoWebBrowser'), fake(), [])).not.toThrow();
    expect(() => strictly('Browser', expoSpec.android('ExpoWebBrowser'), fake(), [])).toThrow(
      'has no dismissAuthSession',
    );
    expect(() => turboSpec.android('AndroidGadget')).toThrow('No installed library');
  });

  it('reports an unknown call, and arguments or a result of the wrong shape', async () => {
    const problems = [];
    const widget = strictly('Widget', turboSpec.android('AndroidWidget'), { requestPinWidget: () => 1 }, problems);
    const awake = strictly('Awake', expoSpec.ios('ExpoKeepAwake'), {}, problems);
    widget.drawWidgetById({}, 'SmallQuotes', 1);
    await awake.activate('stand');
    expect(problems).toEqual([]);

    widget.redraw?.();
    widget.drawWidgetById({}, 'SmallQuotes', '1');
    await widget.requestPinWidget('SmallQuotes');
    await awake.activate();
    expect(problems).toEqual([
      'Widget has no redraw',
      "Widget.drawWidgetById cannot take [ {}, 'SmallQuotes', '1' ]",
      'Widget.requestPinWidget cannot give 1',
      'Awake.activate cannot take []',
    ]);
  });
});
