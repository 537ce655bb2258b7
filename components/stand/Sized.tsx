import type { ReactNode } from 'react';

import { AppText, Figure, type AppTextProps } from '@/components/ui/AppText';
import { LINE_HEIGHT } from '@/presenters/standLayout';

interface SizedProps extends AppTextProps {
  size: number;
  figure?: boolean;
}

/** One line at a size that the layout chose, which already allows for the system's text size. */
export function Sized({ size, figure, style, ...props }: SizedProps): ReactNode {
  const Text = figure ? Figure : AppText;
  return (
    <Text
      variant="caption"
      allowFontScaling={false}
      numberOfLines={1}
      {...props}
      style={[{ fontSize: size, lineHeight: Math.round(size * LINE_HEIGHT) }, style]}
    />
  );
}
