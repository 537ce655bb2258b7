import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, size, space } from '@/constants/theme';

import { Option, type ChoiceProps } from './Segmented';

/** One choice of many, in a row that scrolls sideways from edge to edge of the screen. It opens at the chosen one. */
export function Chips<Value extends string>({ label, options, ...choice }: ChoiceProps<Value>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const touched = useRef(false);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      onPointerDown={() => (touched.current = true)}
      onTouchStart={() => (touched.current = true)}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => (
          <Option
            key={option}
            {...choice}
            option={option}
            face={styles.face}
            onLayout={({ nativeEvent: { layout } }) => {
              if (option !== choice.value || touched.current) return;
              scroller.current?.scrollTo({ x: Math.max(0, layout.x - 3 * size.target), animated: false });
            }}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter, marginVertical: -space.tight },
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: space.gutter },
  face: { paddingHorizontal: space.card, borderRadius: size.target, backgroundColor: colors.pressed },
});
