import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

export function LinePath({ path, color, weight }: { path: string; color: string; weight: number }): ReactNode {
  return (
    <Path
      testID="today-line"
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={weight}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
