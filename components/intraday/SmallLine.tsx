import { memo, type ReactNode } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';

import { colors } from '@/constants/theme';
import { clamp } from '@/domain/numbers';
import type { Direction } from '@/presenters/format';
import { depthAboutBase, drawLine, type ShownLine } from '@/presenters/intraday';

import { LinePath } from './LinePath';

interface SmallLineProps extends ShownLine {
  /** The quote's own, so that a delayed line is grey like its price. */
  tone: Direction;
  width: number;
  height: number;
}

/** Today's line for a row or a tile, about its dotted base price. The figures beside it speak for it. */
export const SmallLine = memo(function SmallLine({ tone, width, height, ...line }: SmallLineProps): ReactNode {
  const weight = clamp(height / 22, 1.4, 3);
  const dot = weight * 1.6;
  const depthOf = depthAboutBase(line);
  const yOf = (price: number): number => dot + depthOf(price) * (height - 2 * dot);
  const { path, end } = drawLine(line, (share) => dot + share * (width - 2 * dot), yOf);
  const baseY = line.base ? yOf(line.base) : null;
  return (
    <Svg aria-hidden width={width} height={height}>
      {baseY !== null && (
        <Line x1={dot} x2={width - dot} y1={baseY} y2={baseY} stroke={colors.rule} strokeDasharray="2 3" />
      )}
      <LinePath path={path} color={colors[tone]} weight={weight} />
      <Circle cx={end.x} cy={end.y} r={dot} fill={colors[tone]} />
    </Svg>
  );
});
