import { SECOND } from '@/domain/time';
import { haptics } from '@/integrations/device/haptics';
import { createObservable, type Observable } from '@/services/state/observable';

const TAP_LINGERS = 3 * SECOND;
/** Any closer, and the ticks of a quick drag would run together into a buzz. */
const HAPTIC_PAUSE = 45;

/**
 * The index of the point being read, or null at rest. It lives outside React's state, so that moving it renders
 * only the parts that subscribe to it.
 */
export interface Cursor extends Observable<number | null> {
  /** By a key or a screen reader. */
  set: (index: number | null) => void;
  /** By a mouse; null when it leaves. */
  hover: (index: number | null) => void;
  /** By a finger, with a haptic. */
  touch: (index: number) => void;
  /** The finger has gone. After a tap the reading stays long enough to be read. */
  lift: (tapped?: boolean) => void;
}

export function createCursor(): Cursor {
  const position = createObservable<number | null>(null);
  let hovering = false;
  let lastHaptic = 0;
  let linger: ReturnType<typeof setTimeout> | undefined;

  function set(index: number | null): void {
    clearTimeout(linger);
    position.set(index);
  }

  return {
    get: position.get,
    subscribe: position.subscribe,
    set,
    hover(index) {
      hovering = index !== null;
      set(index);
    },
    touch(index) {
      if (index !== position.get() && Math.abs(Date.now() - lastHaptic) >= HAPTIC_PAUSE) {
        lastHaptic = Date.now();
        haptics.tick();
      }
      set(index);
    },
    lift(tapped) {
      if (hovering) return;
      if (tapped) linger = setTimeout(set, TAP_LINGERS, null);
      else set(null);
    },
  };
}
