import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { watchlistEditMessages } from '@/locales/watchlistEdit';

import type { RowActions } from './useRowActions';

const WIDTH = 88;
const SLOP = 10;
/** A flick counts as going on for this long, in seconds. */
const COAST = 0.05;
const SETTLE = { duration: 160 };

interface SwipeToDeleteProps {
  code: string;
  name: string;
  open: boolean;
  actions: RowActions;
  children: ReactNode;
}

/** Delete slides in over the figures. The row stays where it is, so that its name stays in view. */
export function SwipeToDelete({ code, name, open, actions, children }: SwipeToDeleteProps): ReactNode {
  const t = useMessages(watchlistEditMessages);
  const shown = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ width: shown.get() }));
  const { swipe, remove } = actions;

  useEffect(() => {
    if (!open) return;
    return () => shown.set(withTiming(0, SETTLE));
  }, [open, shown]);

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-SLOP, SLOP])
        .onStart(() => scheduleOnRN(swipe, code))
        .onChange(({ changeX }) => shown.set(Math.min(WIDTH, Math.max(0, shown.get() - changeX))))
        .onEnd(({ velocityX }) => {
          const staysOpen = shown.get() - velocityX * COAST > WIDTH / 2;
          shown.set(withTiming(staysOpen ? WIDTH : 0, SETTLE));
          if (!staysOpen) scheduleOnRN(swipe, null);
        }),
    [code, shown, swipe],
  );

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {children}
        <Animated.View style={[styles.drawer, slide]}>
          <Touchable
            aria-label={t.deleteStock(name)}
            tabIndex={open ? 0 : -1}
            onPress={() => remove(code)}
            style={styles.delete}
          >
            <AppText variant="label">{t.delete}</AppText>
          </Touchable>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  drawer: { position: 'absolute', top: 0, right: 0, bottom: 0, overflow: 'hidden', backgroundColor: colors.danger },
  delete: { flex: 1, width: WIDTH, alignItems: 'center', justifyContent: 'center' },
});
