import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { JSX } from 'react';

import type { CardContent } from './types';
import type { WidgetRuntime } from '../widgets/runtime';

/** The lock-screen card and the Dynamic Island. */
export function QuoteActivity(props: CardContent, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  const ui = globalThis as unknown as WidgetRuntime;
  const { HStack, Spacer, Text, VStack } = ui;
  const { colors, sample } = props;
  const shown = environment.isStale ? props.stale : props.current;

  const text = (content: string, size: number, color: string, scale = 0.6): JSX.Element => (
    <Text
      modifiers={[
        ui.font({ size, weight: size > 12 ? 'bold' : 'medium' }),
        ui.monospacedDigit(),
        ui.foregroundStyle(color),
        ui.lineLimit(1),
        ui.minimumScaleFactor(scale),
      ]}
    >
      {content}
    </Text>
  );
  const name = (size: number): JSX.Element => text(shown.name, size, colors.text, 0.9);
  const sampleMark = (size: number): JSX.Element | [] => (sample ? text(sample, size, colors.caution) : []);
  // Where there is little room, "Delayed" takes the place of the move.
  const move = (size: number): JSX.Element =>
    shown.delayed ? text(shown.label, size, shown.labelColor) : text(shown.changePct, size, shown.color);

  const footer = (
    <HStack spacing={8}>
      {text(`${shown.label} ${shown.time}`, 12, shown.labelColor)}
      <Spacer minLength={0} />
      {sampleMark(12)}
    </HStack>
  );
  const inset = [ui.padding({ horizontal: 6 })];

  return {
    banner: (
      <VStack
        spacing={4}
        modifiers={[
          ui.padding({ all: 14 }),
          ui.activityBackgroundTint(colors.background),
          ui.accessibilityElement(),
          ui.accessibilityLabel(sample ? `${shown.spoken}, ${sample}` : shown.spoken),
        ]}
      >
        <HStack spacing={8} alignment="firstTextBaseline">
          {name(17)}
          <Spacer minLength={0} />
          <HStack spacing={8} alignment="firstTextBaseline" modifiers={[ui.layoutPriority(1)]}>
            {text(shown.price, 28, shown.color)}
            {text(shown.changePct, 17, shown.color)}
          </HStack>
        </HStack>
        {footer}
      </VStack>
    ),
    compactLeading: (
      <VStack spacing={0} modifiers={[ui.frame({ maxWidth: 64 })]}>
        {name(9)}
        {text(shown.price, 13, shown.color)}
      </VStack>
    ),
    compactTrailing: (
      <VStack spacing={0} modifiers={[ui.frame({ maxWidth: 64 })]}>
        {sample ? sampleMark(9) : text(shown.time, 9, shown.labelColor)}
        {move(13)}
      </VStack>
    ),
    minimal: (
      <VStack spacing={0}>
        {sampleMark(7)}
        {move(11)}
      </VStack>
    ),
    expandedLeading: <HStack modifiers={inset}>{name(17)}</HStack>,
    expandedTrailing: <HStack modifiers={inset}>{text(shown.changePct, 17, shown.color)}</HStack>,
    expandedBottom: (
      <VStack alignment="leading" spacing={2} modifiers={inset}>
        {text(shown.price, 34, shown.color)}
        {footer}
      </VStack>
    ),
  };
}
