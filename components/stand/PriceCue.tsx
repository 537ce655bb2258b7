import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius } from '@/constants/theme';
import { keyframes, MovingView, useReducedMotion } from '@/integrations/device/motion';

const FADE = keyframes({ from: { opacity: 0.2 }, to: { opacity: 0 } });

/** A wash behind the price that fades once after each change: red for a tick up, blue for a tick down. */
export function PriceCue({ code, price }: { code: string; price: number | null }): ReactNode {
  const reducedMotion = useReducedMotion();
  const [seen, setSeen] = useState({ code, price, step: 0 });
  if (seen.code !== code || seen.price !== price) {
    const comparable = seen.code === code && seen.price !== null && price !== null;
    setSeen({ code, price, step: comparable ? price - (seen.price ?? price) : 0 });
  }
  if (seen.step === 0 || reducedMotion) return null;
  return (
    <MovingView
      key={price}
      testID="price-cue"
      style={[
        styles.cue,
        { backgroundColor: seen.step > 0 ? colors.up : colors.down },
        FADE,
        { animationDuration: '1400ms', animationTimingFunction: 'ease-out' },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  cue: { position: 'absolute', top: 0, bottom: 0, left: -6, right: -6, opacity: 0, borderRadius: radius.card },
});
