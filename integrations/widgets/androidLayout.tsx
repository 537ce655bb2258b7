import type { JSX } from 'react';
import {
  FlexWidget,
  TextWidget,
  type ClickActionProps,
  type HexColor,
  type WidgetInfo,
} from 'react-native-android-widget';

import { radius, space } from '@/constants/theme';
import { ANDROID_WIDGETS } from '@/constants/widgets';
import { stocksOn, type Snapshot, type SnapshotRow, type WidgetSize } from '@/domain/widgets';
import { widgetMessages } from '@/locales/widgets';
import { fitSize } from '@/presenters/textFit';

import type { WidgetContent } from './types';

// The library calls these as plain functions and draws the result to a bitmap: no hooks and no fragments.

const PADDING = { paddingHorizontal: space.gap, paddingVertical: 6 };
const ROW_HEIGHT = { least: 33, most: 52 };
const FOOT_HEIGHT = 15;
const CHANGE_WIDTH = 60;

/** A name is cut in the middle, since a fund's ends with what sets it apart. */
function text(content: string, fontSize: number, color: string, truncate: 'END' | 'MIDDLE' = 'END'): JSX.Element {
  return (
    <TextWidget
      text={content}
      maxLines={1}
      truncate={truncate}
      // The launcher fixes the size, so larger text would cut a price short.
      allowFontScaling={false}
      style={{ fontSize, color: color as HexColor, fontWeight: fontSize > 12 ? 'bold' : 'normal' }}
    />
  );
}

function opens(uri: string, ...spoken: string[]): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri }, accessibilityLabel: spoken.filter(Boolean).join(', ') };
}

function single({ url, sample, looks }: SnapshotRow, { colors }: Snapshot, width: number): JSX.Element {
  const shown = looks[0]!;
  return (
    <FlexWidget
      {...opens(url, shown.spoken, sample)}
      style={{ flex: 1, width: 'match_parent', justifyContent: 'center' }}
    >
      {text(shown.name, 14, colors.text, 'MIDDLE')}
      {text(shown.price, fitSize(shown.price, width, 30), shown.color)}
      {text(shown.changePct, 15, shown.color)}
      {text(shown.label, 10, shown.labelColor)}
      {text(shown.time, 10, shown.labelColor)}
    </FlexWidget>
  );
}

function line({ code, url, sample, looks }: SnapshotRow, { colors }: Snapshot, height: number): JSX.Element {
  const shown = looks[0]!;
  return (
    <FlexWidget
      key={code}
      {...opens(url, shown.spoken, sample)}
      style={{ height, width: 'match_parent', justifyContent: 'center' }}
    >
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center', flexGap: 6 }}>
        <FlexWidget style={{ flex: 1, width: 0 }}>{text(shown.name, 13, colors.text, 'MIDDLE')}</FlexWidget>
        {text(shown.price, height < 38 ? 15 : 17, shown.color)}
        <FlexWidget style={{ width: CHANGE_WIDTH, alignItems: 'flex-end' }}>
          {text(shown.changePct, fitSize(shown.changePct, CHANGE_WIDTH, 13), shown.color)}
        </FlexWidget>
      </FlexWidget>
      {text(`${shown.label} ${shown.time}`, 10, shown.labelColor)}
    </FlexWidget>
  );
}

function invitation({ empty, colors }: Snapshot): JSX.Element {
  return (
    <FlexWidget {...opens(empty.url, empty.text)} style={{ flex: 1, width: 'match_parent', justifyContent: 'center' }}>
      <TextWidget text={empty.text} style={{ fontSize: 14, color: colors.text as HexColor }} />
    </FlexWidget>
  );
}

export function sizeOf({ widgetName }: WidgetInfo): WidgetSize {
  return ANDROID_WIDGETS[widgetName as keyof typeof ANDROID_WIDGETS];
}

/** One placed widget. Launchers' cells differ, so a list draws the rows that fit and counts the rest. */
export function androidLayout(widget: WidgetInfo, content: WidgetContent): JSX.Element {
  const { colors, choices, language } = content;
  const size = sizeOf(widget);
  const stocks = stocksOn(size, content.rows, choices[widget.widgetId]);
  const room = widget.height - 2 * PADDING.paddingVertical - FOOT_HEIGHT;
  const rows = stocks.slice(0, Math.max(1, Math.floor(room / ROW_HEIGHT.least)));
  const height = Math.min(Math.floor(room / rows.length), ROW_HEIGHT.most);
  const width = widget.width - 2 * PADDING.paddingHorizontal;
  const draw = (row: SnapshotRow): JSX.Element =>
    size === 'small' ? single(row, content, width) : line(row, content, height);
  const sample = rows.find((row) => row.sample)?.sample;
  const notShown = stocks.length - rows.length;
  return (
    <FlexWidget
      style={{
        ...PADDING,
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: size === 'large' ? 'flex-start' : 'center',
        borderRadius: radius.card,
        backgroundColor: colors.background as HexColor,
      }}
    >
      {rows.length === 0 ? invitation(content) : rows.map(draw)}
      <FlexWidget style={{ flexDirection: 'row', flexGap: space.small }}>
        {sample && text(sample, 10, colors.caution)}
        {notShown > 0 && text(widgetMessages[language].notShown(notShown), 10, colors.text)}
      </FlexWidget>
    </FlexWidget>
  );
}
