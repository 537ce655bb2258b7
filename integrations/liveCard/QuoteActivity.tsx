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
  const look = environment.isStale ? props.stale : props.current;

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
  const name = (size: number): JSX.Element => text(look.name, size, colors.text, 0.9);
  const sampleMark = (size: number): JSX.Element | [] => (sample ? text(sample, size, colors.caution) : []);
  // Where there is little room, "Delayed" takes the place of the move.
  const move = (size: number): JSX.Element =>
    look.delayed ? text(look.label, size, look.labelColor) : text(look.changePct, size, look.color);

  const footer = (
    <HStack spacing={8}>
      {text(`${look.label} ${look.time}`, 12, look.labelColor)}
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
          ui.accessibilityLabel(sample ? `${look.spoken}, ${sample}` : look.spoken),
        ]}
      >
        <HStack spacing={8} alignment="firstTextBaseline">
          {name(17)}
          <Spacer minLength={0} />
          <HStack spacing={8} alignment="firstTextBaseline" modifiers={[ui.layoutPriority(1)]}>
            {text(look.price, 28, look.color)}
            {text(look.changePct, 17, look.color)}
          </HStack>
        </HStack>
        {footer}
      </VStack>
    ),
    compactLeading: (
      <VStack spacing={0} modifiers={[ui.frame({ maxWidth: 64 })]}>
        {name(9)}
        {text(look.price, 13, look.color)}
      </VStack>
    ),
    compactTrailing: (
      <VStack spacing={0} modifiers={[ui.frame({ maxWidth: 64 })]}>
        {sample ? sampleMark(9) : text(look.time, 9, look.labelColor)}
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
    expandedTrailing: <HStack modifiers={inset}>{text(look.changePct, 17, look.color)}</HStack>,
    expandedBottom: (
      <VStack alignment="leading" spacing={2} modifiers={inset}>
        {text(look.price, 34, look.color)}
        {footer}
      </VStack>
    ),
  };
}
