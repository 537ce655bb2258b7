import { useContext, useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';

import { FloatingHeight } from '@/components/ui/ScreenScroll';
import { size } from '@/constants/theme';

/** A row at the usual text size, with its gap. */
const ROW_PITCH = 82;

/** The rows in view for the first frame, and all of them from then on. */
export function useRowsToDraw<Row>(rows: Row[]): Row[] {
  const room = useWindowDimensions().height - size.header - useContext(FloatingHeight);
  const isFirstFrame = useDeferredValue(false, true);
  return isFirstFrame ? rows.slice(0, Math.max(1, Math.round(room / ROW_PITCH))) : rows;
}
