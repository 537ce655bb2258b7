import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import type { Frame, LabelBox } from '@/domain/chart';

interface ChartLabelProps extends AppTextProps {
  box: LabelBox;
  frame: Frame;
}

/** Text in a box that the geometry has placed. The frame has already applied the system's text size. */
export function ChartLabel({ box: { align, ...box }, frame, ...props }: ChartLabelProps): ReactNode {
  return (
    <AppText
      testID="chart-label"
      variant="caption"
      tone="secondary"
      numberOfLines={1}
      allowFontScaling={false}
      {...props}
      style={[styles.label, box, { textAlign: align, fontSize: frame.fontSize, lineHeight: box.height }]}
    />
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });
