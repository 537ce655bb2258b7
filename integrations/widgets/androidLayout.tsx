import type { JSX } from 'react';
import { FlexWidget, TextWidget, type ClickActionProps, type HexColor } from 'react-native-android-widget';

import { radius, space } from '@/constants/theme';
import { ANDROID_WIDGETS } from '@/constants/widgets';
import type { Snapshot, SnapshotRow } from '@/domain/widgets';

// The library calls these as plain functions and draws the result to a bitmap: no hooks and no fragments.

function text(content: string, fontSize: number, color: string): JSX.Element {
  return (
    <TextWidget
      text={content}
      maxLines={1}
      truncate="END"
      // The launcher fixes the size, so larger text would cut a price short.
      allowFontScaling={false}
      style={{ fontSize, color: color as HexColor, fontWeight: fontSize > 12 ? 'bold' : 'normal' }}
    />
  );
}

function opens(uri: string, ...spoken: string[]): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri }, accessibilityLabel: spoken.filter(Boolean).join(', ') };
}

function single({ url, sample, looks }: SnapshotRow, { colors }: Snapshot): JSX.Element {
  const look = looks[0]!;
  return (
    <FlexWidget
      {...opens(url, look.spoken, sample)}
      style={{ flex: 1, width: 'match_parent', justifyContent: 'center' }}
    >
      {text(look.name, 14, colors.text)}
      {text(look.price, look.price.length > 7 ? 19 : 23, look.color)}
      {text(look.changePct, 15, look.color)}
      {text(look.label, 10, look.labelColor)}
      {text(look.time, 10, look.labelColor)}
    </FlexWidget>
  );
}

function line({ code, url, sample, looks }: SnapshotRow, { colors }: Snapshot): JSX.Element {
  const look = looks[0]!;
  return (
    <FlexWidget
      key={code}
      {...opens(url, look.spoken, sample)}
      style={{ flex: 1, width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}
    >
      <FlexWidget style={{ flex: 1, width: 0 }}>
        {text(look.name, 13, colors.text)}
        {text(`${look.label} ${look.time}`, 10, look.labelColor)}
      </FlexWidget>
      {text(look.price, 16, look.color)}
      <FlexWidget style={{ width: 62, alignItems: 'flex-end' }}>{text(look.changePct, 13, look.color)}</FlexWidget>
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

/** The Android widget of this name. */
export function pictureOf(widgetName: string, snapshot: Snapshot): JSX.Element {
  const small = widgetName === ANDROID_WIDGETS.small;
  const rows = small ? snapshot.rows.slice(0, 1) : snapshot.rows;
  const sample = rows.find((row) => row.sample)?.sample;
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: space.gap,
        paddingVertical: space.small,
        borderRadius: radius.card,
        backgroundColor: snapshot.colors.background as HexColor,
      }}
    >
      {rows.length === 0 ? invitation(snapshot) : rows.map((row) => (small ? single : line)(row, snapshot))}
      {sample && text(sample, 10, snapshot.colors.caution)}
    </FlexWidget>
  );
}
