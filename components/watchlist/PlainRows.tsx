import { useDeferredValue, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ScreenScroll } from '@/components/ui/ScreenScroll';

import { QuoteRow, type RowsProps } from './QuoteRow';

/** No row is shorter, with its gap. */
const ROW_PITCH = 80;

/** The rows without gestures, drawn while the gesture code loads. Those below the screen's edge come a moment later. */
export function PlainRows({ rows, actions, onRefresh, footer }: RowsProps): ReactNode {
  const screenful = Math.floor(useWindowDimensions().height / ROW_PITCH);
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
