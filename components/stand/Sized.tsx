import type { ReactNode } from 'react';

import { AppText, Figure, type AppTextProps } from '@/components/ui/AppText';
import { lineHeight } from '@/presenters/textFit';

interface SizedProps extends AppTextProps {
  size: number;
  /** The height of the line, where that must not follow the size. */
  line?: number;
  figure?: boolean;
}

/** One line at a size that the layout chose, which already allows for the system's text size. */
export function Sized({ size, line = lineHeight(size), figure, style, ...props }: SizedProps): ReactNode {
  const Text = figure ? Figure : AppText;
  return (
    <Text
      variant="caption"
      allowFontScaling={false}
      numberOfLines={1}
      {...props}
      style={[{ fontSize: size, lineHeight: line }, style]}
    />
  );
}
