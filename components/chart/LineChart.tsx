import { useId, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { Figure } from '@/components/ui/AppText';
import { colors, space } from '@/constants/theme';
import { useLanguage, useMessages } from '@/contexts/language';
import { layOutLine, type Frame, type LineLayout, type Mark } from '@/domain/chart';
import { chartMessages } from '@/locales/chart';
import { tickNamer } from '@/presenters/chartDates';

import { ChartLabel } from './ChartLabel';
import { DateAxis } from './DateAxis';
import { LineCursor } from './LineCursor';
import { Scrubber } from './Scrubber';
import type { SeriesProps } from './SeriesHeadline';
import { useFrame } from './useFrame';

const LEAST_HEIGHT = 180;

/** One line through the closes. It takes whatever height its card has to spare. */
export function LineChart({ line, stamp, cursor }: SeriesProps): ReactNode {
  const t = useMessages(chartMessages);
  const language = useLanguage();
  const [frame, onLayout] = useFrame();
  const layout = useMemo(() => {
    const labels = { high: `${t.high} ${line.high}`, low: `${t.low} ${line.low}`, nameTick: tickNamer(language) };
    return frame && layOutLine(line.points, frame, labels);
  }, [line, frame, t, language]);

  return (
    <View testID="line-chart" onLayout={onLayout} style={styles.plot}>
      {frame && layout && (
        <>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Drawing layout={layout} frame={frame} color={colors[line.direction]} status={stamp.status} />
            <DateAxis ticks={layout.ticks} floor={layout.floor} frame={frame} />
            <LineCursor cursor={cursor} layout={layout} frame={frame} read={line.read}>
              <Extreme name={t.high} value={line.high} mark={layout.marks?.high} frame={frame} />
              <Extreme name={t.low} value={line.low} mark={layout.marks?.low} frame={frame} />
            </LineCursor>
          </View>
          <Scrubber
            cursor={cursor}
            xs={layout.xs}
            summary={stamp.statusLabel ? `${line.summary}. ${stamp.statusLabel}` : line.summary}
            read={line.read}
          />
        </>
      )}
    </View>
  );
}

function Extreme({ name, value, mark, frame }: { name: string; value: string; mark?: Mark; frame: Frame }): ReactNode {
  if (!mark) return null;
  return (
    <ChartLabel box={mark.box} frame={frame}>
      {name}{' '}
      <Figure allowFontScaling={false} style={{ fontSize: frame.fontSize, lineHeight: mark.box.height }}>
        {value}
      </Figure>
    </ChartLabel>
  );
}

/** The level at which the period began. */
export function Baseline({ y, width }: { y: number; width: number }): ReactNode {
  return <Line x2={width} y1={y} y2={y} stroke={colors.secondary} strokeDasharray={[3, 4]} opacity={0.7} />;
}

interface DrawingProps {
  layout: LineLayout;
  frame: Frame;
  color: string;
  status: SeriesProps['stamp']['status'];
}

function Drawing({ layout, frame, color, status }: DrawingProps): ReactNode {
  const wash = `wash-${useId().replace(/\W/g, '')}`;
  const { xs, ys, floor, marks } = layout;
  const end = { cx: xs.at(-1), cy: ys.at(-1) };
  const stroke = { stroke: color, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

  return (
    <Svg width={frame.width} height={frame.height}>
      <Defs>
        <LinearGradient id={wash} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={marks?.high.y ?? ys[0]} y2={floor}>
          <Stop offset={0} stopColor={color} stopOpacity={0.26} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={layout.area} fill={`url(#${wash})`} />
      <Baseline y={ys[0]!} width={frame.width} />
      {layout.gaps !== '' && <Path d={layout.gaps} {...stroke} strokeWidth={2} strokeDasharray={[0.1, 5]} />}
      <Path testID="chart-line" d={layout.line} {...stroke} strokeWidth={frame.width / xs.length < 2 ? 1.6 : 2} />
      {marks && <Circle cx={marks.high.x} cy={marks.high.y} r={2.5} fill={colors.text} />}
      {marks && <Circle cx={marks.low.x} cy={marks.low.y} r={2.5} fill={colors.text} />}
      {status === 'OPEN' && <Circle {...end} r={8} fill={color} opacity={0.25} />}
      {status === 'DELAYED' ? (
        <Circle {...end} r={3.5} fill={colors.card} stroke={colors.flat} strokeWidth={1.5} />
      ) : (
        <Circle {...end} r={4} fill={color} />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({ plot: { flexGrow: 1, minHeight: LEAST_HEIGHT, marginTop: space.tight } });
