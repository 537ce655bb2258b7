import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Badge, badgeHeight } from '@/components/ui/Badge';
import { colors, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { standMessages } from '@/locales/stand';
import type { StandText } from '@/presenters/stand';
import type { StandLayout } from '@/presenters/standLayout';
import { fitSize } from '@/presenters/textFit';

import { Sized } from './Sized';
import { glide, shared } from './styles';

export function YearBar({ text, layout: { font, sideWidth } }: { text: StandText; layout: StandLayout }): ReactNode {
  const t = useMessages(standMessages);
  const reducedMotion = useReducedMotion();
  const { position, percent, low, high, extreme } = text.year;
  const dot = font.label;
  const labelSize = fitSize(`${t.yearPosition}${extreme ?? ''}${percent}`, sideWidth - 36, font.label);
  return (
    <View accessible testID="year-bar">
      <View style={[shared.row, { height: badgeHeight(font.label) }]}>
        <Sized size={labelSize} tone="secondary">
          {t.yearPosition}
        </Sized>
        {extreme && <Badge label={extreme} tone="caution" fontSize={labelSize} />}
        <View style={shared.fill} />
        <Sized figure size={font.value}>
          {percent}
        </Sized>
      </View>
      <View style={shared.row}>
        <Sized figure size={font.label} tone="secondary">
          {low}
        </Sized>
        <View style={[styles.track, { height: dot / 2.5, marginHorizontal: dot / 2 - space.tight }]}>
          {position !== null && (
            <Animated.View
              key={text.code}
              style={[
                styles.filled,
                { width: `${position}%`, backgroundColor: text.delayed ? colors.secondary : colors.accent },
                glide('width', reducedMotion),
              ]}
            >
              <View style={[styles.dot, { width: dot, height: dot, borderRadius: dot, right: -dot / 2 }]} />
            </Animated.View>
          )}
        </View>
        <Sized figure size={font.label} tone="secondary">
          {high}
        </Sized>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: 8, backgroundColor: colors.rule },
  filled: { height: '100%', justifyContent: 'center', borderRadius: 8 },
  dot: { position: 'absolute', backgroundColor: colors.text },
});
