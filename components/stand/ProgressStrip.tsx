import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import type { Cycle } from '@/hooks/useCycle';
import { keyframes, MovingView, useReducedMotion } from '@/integrations/device/motion';

const FILL = keyframes({ from: { transform: 'translateX(-100%)' }, to: { transform: 'translateX(0%)' } });

/** One segment a stock or page. The current one fills as its time runs out, off the JavaScript thread. */
export const ProgressStrip = memo(function ProgressStrip({ cycle }: { cycle: Cycle }): ReactNode {
  const reducedMotion = useReducedMotion();
  const { count, index, stay, durationMs, running, paused } = cycle;
  const filling = {
    animationDuration: `${durationMs}ms`,
    animationTimingFunction: 'linear',
    animationPlayState: running ? 'running' : 'paused',
  } as const;
  return (
    <View aria-hidden style={[styles.strip, { gap: count > 12 ? 2 : 4 }]}>
      {Array.from({ length: count > 1 ? count : 0 }, (_, segment) => (
        <View key={segment} style={[styles.segment, segment <= index && styles.reached]}>
          {segment === index && (
            <MovingView
              key={stay}
              testID="cycle-progress"
              style={[styles.fill, paused && styles.paused, !reducedMotion && FILL, filling]}
            />
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { position: 'absolute', top: -2, left: 0, right: 0, flexDirection: 'row', height: 3 },
  segment: { flex: 1, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.border },
  reached: { backgroundColor: colors.rule },
  fill: { flex: 1, backgroundColor: colors.accent },
  paused: { backgroundColor: colors.caution },
});
