import { useContext, useDeferredValue, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { FloatingHeight, ScreenScroll } from '@/components/ui/ScreenScroll';
import { size } from '@/constants/theme';

import { QuoteRow, type RowsProps } from './QuoteRow';

/** A row at the usual text size, with its gap. */
const ROW_PITCH = 82;

/** The rows without gestures, drawn while the gesture code loads. Those below the screen's edge come a moment later. */
export function PlainRows({ rows, actions, onRefresh, footer }: RowsProps): ReactNode {
  const room = useWindowDimensions().height - size.header - useContext(FloatingHeight);
  const screenful = Math.max(1, Math.round(room / ROW_PITCH));
  const count = useDeferredValue(rows.length, Math.min(rows.length, screenful));
  return (
    <ScreenScroll onRefresh={onRefresh}>
      {rows.slice(0, count).map((row, index) => (
        <QuoteRow key={row.code} row={row} index={index} actions={actions} />
      ))}
      {footer}
    </ScreenScroll>
  );
}
