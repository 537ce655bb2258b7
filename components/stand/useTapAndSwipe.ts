import { useMemo } from 'react';
import { PanResponder, type GestureResponderHandlers } from 'react-native';

import { takeTap } from '@/components/ui/TapGuard';
import type { Cycle } from '@/hooks/useCycle';

/** How far a finger may stray and still tap, and how far it must go to swipe. */
const TAP_SLOP = 15;
const SWIPE_DISTANCE = 40;

/** A tap that no control takes pauses or resumes. A swipe moves on, even when it starts on a tile. */
export function useTapAndSwipe({ next, previous, togglePause }: Cycle): GestureResponderHandlers {
  return useMemo(() => {
    // A swipe that is taken over from a control has its `dx` reset, so the start is kept here.
    const touch = { startX: 0 };
    return PanResponder.create({
      onStartShouldSetPanResponderCapture({ nativeEvent }) {
        touch.startX = nativeEvent.pageX;
        return false;
      },
      onStartShouldSetPanResponder: () => true,
      onMoveShouldSetPanResponderCapture: (_, { dx }) => Math.abs(dx) > TAP_SLOP,
      onPanResponderRelease({ nativeEvent }, { dy }) {
        const dx = nativeEvent.pageX - touch.startX;
        if (Math.abs(dx) >= Math.max(SWIPE_DISTANCE, Math.abs(dy))) (dx < 0 ? next : previous)();
        else if (Math.hypot(dx, dy) <= TAP_SLOP && takeTap()) togglePause();
      },
    }).panHandlers;
  }, [next, previous, togglePause]);
}
