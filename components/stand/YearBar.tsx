import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import type { StandText } from '@/presenters/stand';
import type { StockLayout } from '@/presenters/standLayout';
import { lineHeight, textWidth } from '@/presenters/textFit';

import { Gliding } from './Gliding';
import { Sized } from './Sized';
import { shared } from './styles';

interface YearBarProps {
  text: StandText;
  font: StockLayout['font'];
  width: number;
}

/** The 52-week position on one line, between the year's low and high where there is room for them. */
export function YearBar({ text, font, width }: YearBarProps): ReactNode {
  const { label, position, percent, low, high, isExtreme, spoken } = text.year;
  const taken = textWidth(label + low + high, font.label) + textWidth(percent, font.value) + 4 * space.small;
  const end = (value: string): ReactNode =>
    width - taken >= font.label * 5 && (
      <Sized figure size={font.label} tone="secondary">
        {value}
      </Sized>
    );
  return (
    <View
      accessible
      role="group"
      aria-label={spoken}
      testID="year-bar"
      style={[shared.row, { width, height: lineHeight(font.value) }]}
    >
      <Sized variant={isExtreme ? 'label' : 'caption'} size={font.label} tone={isExtreme ? 'caution' : 'secondary'}>
        {label}
      </Sized>
      {end(low)}
      <View style={[styles.track, { height: Math.round(font.label / 2) }]}>
        {position !== null && (
          <Gliding
            key={text.code}
            style={[
              styles.filled,
              { backgroundColor: text.delayed ? colors.secondary : colors.accent },
              { transform: [{ scaleX: position / 100 }] },
            ]}
          />
        )}
      </View>
      {end(high)}
      <Sized figure size={font.value} tone={text.delayed ? 'secondary' : 'text'}>
        {percent}
      </Sized>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, overflow: 'hidden', borderRadius: radius.input, backgroundColor: colors.rule },
  filled: { flex: 1, transformOrigin: 'left' },
});
