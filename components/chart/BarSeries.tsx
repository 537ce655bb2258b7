import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { AppText, Figure } from '@/components/ui/AppText';
import { colors, space } from '@/constants/theme';
import { useLanguage, useMessages } from '@/contexts/language';
import { layOutBars, type BarLayout } from '@/domain/chart';
import { chartMessages } from '@/locales/chart';
import { presentBars, type BarFigures, type BarText } from '@/presenters/bars';
import { tickNamer } from '@/presenters/chartDates';

import { createCursor, type Cursor } from './cursor';
import { DateAxis } from './DateAxis';
import { Scrubber } from './Scrubber';
import { useCursorIndex } from './useCursorIndex';
import { LARGEST_TEXT, useFrame } from './useFrame';
import { Veil } from './Veil';

/** Signed bars about a zero line, under a read-out of the last day or of the one being touched. For use in a card. */
export function BarSeries(props: BarFigures): ReactNode {
  const t = useMessages(chartMessages);
  return props.points.length > 0 ? <Bars {...props} /> : <AppText tone="secondary">{t.noBars}</AppText>;
}

function Bars(figures: BarFigures): ReactNode {
  const { points } = figures;
  const language = useLanguage();
  const [cursor] = useState(createCursor);
  const [frame, onLayout] = useFrame();
  const layout = useMemo(() => frame && layOutBars(points, frame, tickNamer(language)), [points, frame, language]);
  const text = presentBars(figures, language);

  return (
    <View style={styles.series}>
      <ReadOut cursor={cursor} count={points.length} read={text.read} />
      <View testID="bar-chart" onLayout={onLayout} style={styles.plot}>
        {frame && layout && (
          <>
            <View aria-hidden style={StyleSheet.absoluteFill}>
              <Svg width={frame.width} height={frame.height}>
                {layout.bars.map((bar, index) => (
                  <Rect key={index} {...bar} rx={1.5} fill={colors[text.toneOf(index)]} />
                ))}
                <Line x2={frame.width} y1={layout.zero} y2={layout.zero} stroke={colors.secondary} opacity={0.6} />
              </Svg>
              <Spotlight cursor={cursor} layout={layout} width={frame.width} />
              <DateAxis ticks={layout.ticks} floor={layout.floor} frame={frame} />
            </View>
            <Scrubber cursor={cursor} xs={layout.xs} summary={text.summary} read={text.read} />
          </>
        )}
      </View>
    </View>
  );
}

function ReadOut({ cursor, count, read }: { cursor: Cursor; count: number; read: BarText['read'] }): ReactNode {
  const index = useCursorIndex(cursor, count);
  const { day, value, tone } = read(index ?? count - 1);
  const line = { numberOfLines: 1, maxFontSizeMultiplier: LARGEST_TEXT };
  return (
    <View testID="bar-read-out" style={styles.readOut}>
      <AppText variant="caption" tone={index === null ? 'secondary' : 'text'} {...line} style={styles.day}>
        {day}
      </AppText>
      <Figure variant="heading" tone={tone} {...line}>
        {value}
      </Figure>
    </View>
  );
}

function Spotlight({ cursor, layout, width }: { cursor: Cursor; layout: BarLayout; width: number }): ReactNode {
  const { xs, slot, floor } = layout;
  const index = useCursorIndex(cursor, xs.length);
  if (index === null) return null;
  return (
    <>
      <Veil from={0} to={index * slot} floor={floor} />
      <Veil from={(index + 1) * slot} to={width} floor={floor} />
    </>
  );
}

const styles = StyleSheet.create({
  series: { gap: space.tight },
  readOut: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.small },
  day: { flexShrink: 1 },
  plot: { height: 150 },
});
