import { useEffect, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { SECOND } from '@/domain/time';

/** A finger that has just lifted, or a pointer that has just stopped, is about to pick a row. */
const LINGER = 5 * SECOND;

interface Still<Value> {
  shown: Value;
  showLatest: () => void;
  /** For the list. */
  listeners: ScrollViewProps;
}

/** Follows `latest`, except while its list is scrolled or under a finger, so that rows never move while being read. */
export function useStillWhileRead<Value>(latest: Value | undefined): Still<Value | undefined> {
  const [shown, setShown] = useState(latest);
  const [scrolled, setScrolled] = useState(false);
  const [touched, setTouched] = useState(false);
  const lingering = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(lingering.current), []);
  if (shown !== latest && (!shown || !latest || !(scrolled || touched))) setShown(latest);

  function hold(): void {
    clearTimeout(lingering.current);
    setTouched(true);
  }
  function linger(): void {
    hold();
    lingering.current = setTimeout(() => setTouched(false), LINGER);
  }

  return {
    shown,
    showLatest() {
      setShown(latest);
      setScrolled(false);
      setTouched(false);
    },
    listeners: {
      onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 1),
      onTouchStart: hold,
      onTouchEnd: linger,
      onTouchCancel: linger,
      onPointerMove: ({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && linger(),
    },
  };
}
