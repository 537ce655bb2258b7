import { useMemo, useRef } from 'react';

import { useMessages } from '@/contexts/language';
import { haptics } from '@/integrations/device/haptics';
import { watchlistEditMessages } from '@/locales/watchlistEdit';
import { showNotice } from '@/services/app/notices';
import { createObservable } from '@/services/state/observable';
import { removeStock, restoreStock } from '@/services/watchlist/edits';

import { openStand } from './listParts';

/** The one row that shows its Delete. */
export const swipedCode = createObservable<string | null>(null);

export interface RowActions {
  /** At the start of any touch on a row. If another row is open, the touch only closes that. */
  touch: (code: string) => false;
  press: (code: string) => void;
  /** A swipe opens this row's Delete. A swipe back, or a drag, closes whichever is open. */
  swipe: (code: string | null) => void;
  remove: (code: string) => void;
}

export function useRowActions(): RowActions {
  const t = useMessages(watchlistEditMessages);
  // In a browser, the end of a swipe or a drag is also a press.
  const gestured = useRef(false);
  return useMemo(
    () => ({
      touch(code) {
        gestured.current = (swipedCode.get() ?? code) !== code;
        if (gestured.current) swipedCode.set(null);
        return false;
      },
      press(code) {
        if (gestured.current) gestured.current = false;
        else if (swipedCode.get() === null) openStand(code);
        else swipedCode.set(null);
      },
      swipe(code) {
        gestured.current = true;
        swipedCode.set(code);
      },
      remove(code) {
        swipedCode.set(null);
        const item = removeStock(code);
        if (!item) return;
        haptics.thud();
        const subject = `deleted-${code}`;
        const onPress = (): void => void (restoreStock(item) || showNotice({ subject, text: t.noRoom(item.name) }));
        showNotice({ subject, text: t.deleted(item.name), action: { label: t.undo, onPress } });
      },
    }),
    [t],
  );
}
