import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { SnapshotRow, RowText } from '@/domain/widgets';

import type { WidgetRuntime } from './runtime';
import type { IosWidgetProps } from './types';

/** The iOS widget in every size. The system's placeholder has no props. */
export function QuoteWidget(props: Partial<IosWidgetProps>, environment: WidgetEnvironment): JSX.Element {
  'widget';
  const ui = globalThis as unknown as WidgetRuntime;
  const { HStack, Link, Spacer, Text, VStack } = ui;
  const family = environment.widgetFamily;
  const onLockScreen = family === 'accessoryRectangular';
  const isList = family === 'systemMedium' || family === 'systemLarge';
  // What version 1.0 saved has no codes.
  const rows = (props.rows ?? []).filter(
    (row, index) => props.codes?.[family]?.includes(row.code) ?? (isList || index === 0),
  );
  const first = rows[0];
  const sample = rows.find((row) => row.sample)?.sample;

  // An entry's date can lose a millisecond on its way through Swift.
  const time = environment.date.getTime() + (props.clockOffset ?? 0) + 1;
  const textNow = (row: SnapshotRow): RowText => row.looks.filter((shown) => shown.from <= time).pop()!;

  // The lock screen has its own tint, in which a darker colour is only harder to read.
  const text = (content: string, size: number, color = props.colors?.text, scale = 0.7): JSX.Element => (
    <Text
      modifiers={[
        ui.font({ size, weight: size > 12 ? 'bold' : 'medium' }),
        ui.monospacedDigit(),
        ui.foregroundStyle(color && !onLockScreen ? color : { type: 'hierarchical', style: 'primary' }),
        ui.lineLimit(1),
        // A stamp ends with its time, and a fund's name with what sets it apart.
        ui.truncationMode('middle'),
        ui.minimumScaleFactor(scale),
      ]}
    >
      {content}
    </Text>
  );
  const stamp = (shown: RowText, size: number): JSX.Element =>
    text(`${shown.label} ${shown.time}`, size, shown.labelColor);
  const spoken = (shown: RowText): string => (sample ? `${shown.spoken}, ${sample}` : shown.spoken);

  const single = (shown: RowText): JSX.Element => (
    <VStack
      alignment="leading"
      spacing={1}
      modifiers={[ui.accessibilityElement(), ui.accessibilityLabel(spoken(shown))]}
    >
      <HStack spacing={4}>
        {text(shown.name, onLockScreen ? 13 : 15)}
        {onLockScreen && sample ? <HStack modifiers={[ui.layoutPriority(1)]}>{text(sample, 11)}</HStack> : []}
      </HStack>
      {onLockScreen ? (
        text(`${shown.price}  ${shown.changePct}`, 17)
      ) : (
        <VStack alignment="leading" spacing={0}>
          <Spacer minLength={0} />
          {text(shown.price, 30, shown.color, 0.5)}
          {text(shown.changePct, 17, shown.color)}
          <Spacer minLength={0} />
        </VStack>
      )}
      {stamp(shown, 11)}
      {sample && !onLockScreen ? text(sample, 11, props.colors?.caution) : []}
    </VStack>
  );

  const line = (row: SnapshotRow, shown: RowText): JSX.Element => (
    <Link key={row.code} destination={row.url} modifiers={[ui.accessibilityLabel(spoken(shown))]}>
      <HStack spacing={8} modifiers={[ui.frame({ maxHeight: 44 })]}>
        <VStack alignment="leading" spacing={0}>
          {text(shown.name, 13, props.colors?.text, 0.9)}
          {stamp(shown, 10)}
        </VStack>
        <Spacer minLength={0} />
        <HStack modifiers={[ui.layoutPriority(1)]}>{text(shown.price, 17, shown.color)}</HStack>
        <HStack modifiers={[ui.frame({ width: 62, alignment: 'trailing' })]}>
          {text(shown.changePct, 13, shown.color)}
        </HStack>
      </HStack>
    </Link>
  );

  const modifiers = [
    ui.padding(onLockScreen ? { all: 0 } : { horizontal: 16, vertical: isList ? 9 : 14 }),
    // Larger than any widget, since infinity does not survive the trip to Swift.
    ui.frame({ maxWidth: 1000, maxHeight: 1000, alignment: first ? 'leading' : 'center' }),
    ui.containerBackground(props.colors && !onLockScreen ? props.colors.background : 'clear', 'widget'),
  ];
  // iOS 16 has neither content margins nor container backgrounds.
  if (props.colors && !onLockScreen && !environment.widgetContentMargins) {
    modifiers.push(ui.background(props.colors.background));
  }
  const url = first?.url ?? props.empty?.url;
  if (url) modifiers.push(ui.widgetURL(url));

  if (!first) return <VStack modifiers={modifiers}>{text(props.empty?.text ?? '—', 13)}</VStack>;
  if (!isList) return <VStack modifiers={modifiers}>{single(textNow(first))}</VStack>;
  return (
    <VStack alignment="trailing" spacing={0} modifiers={modifiers}>
      {rows.map((row) => line(row, textNow(row)))}
      {family === 'systemLarge' ? <Spacer minLength={0} /> : []}
      {sample ? text(sample, 10, props.colors?.caution) : []}
    </VStack>
  );
}
