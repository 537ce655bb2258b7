import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { LinePath } from '@/components/intraday/LinePath';
import { colors, radius, space } from '@/constants/theme';
import { clamp } from '@/domain/numbers';
import { drawLine } from '@/presenters/intraday';
import type { LadderChart } from '@/presenters/ladderChart';
import { priceTone, type StandText } from '@/presenters/stand';
import type { StockLayout } from '@/presenters/standLayout';
import { lineHeight, textWidth } from '@/presenters/textFit';

import { Gliding } from './Gliding';
import { Sized } from './Sized';
import { shared } from './styles';

interface RungsProps {
  chart: LadderChart;
  text: StandText;
  font: StockLayout['font'];
  width: number;
  height: number;
}

/** Rungs are evenly spaced whatever their prices, so that each zone can be read from afar. */
export function Rungs({ chart, text, font, width, height }: RungsProps): ReactNode {
  const { rungs, band, line, depthOf, divider } = chart;
  const timeSize = Math.max(10, font.label - 1);
  const timeWidth = Math.ceil(textWidth('00:00', timeSize));
  const hasTimes = height >= font.value * 8.5;
  const plotHeight = height - (hasTimes ? lineHeight(timeSize) : 0);
  const size = Math.floor(clamp(plotHeight / 6.6, font.label, font.value));
  const widest = (texts: string[]): number =>
    Math.max(0, ...texts.map((entry) => textWidth(entry, size) + space.small));
  const left = widest(rungs.map(({ label }) => label));
  const track = { left, width: width - left - widest(rungs.map(({ value }) => value)) };
  // With no ladder the line runs from edge to edge, and the marker and the base price need room beyond it.
  const inset = band || !line ? 0 : size;
  const yAt = (depth: number): number => inset + depth * (plotHeight - 2 * inset);
  const xAt = (share: number): number => left + 1 + share * (track.width - size / 4);
  const drawing = line && drawLine(line, xAt, (price) => yAt(depthOf(price)));
  const lit = text.delayed ? colors.secondary : colors.accent;

  return (
    <View style={{ height }}>
      {band && (
        <View
          testID="zone-band"
          style={[
            styles.placed,
            track,
            { top: yAt(band.top), height: yAt(band.bottom) - yAt(band.top) },
            { backgroundColor: text.delayed ? colors.pressed : colors.accentWash },
          ]}
        />
      )}
      {divider !== null && <View style={[styles.placed, styles.divider, { left: xAt(divider), height: plotHeight }]} />}
      {rungs.map(({ label, value, edge, depth }) => (
        <View
          key={label}
          accessible
          testID={`level-${label}`}
          style={[styles.placed, shared.row, shared.spread, { width, top: yAt(depth) - lineHeight(size) / 2 }]}
        >
          <Sized figure size={size} tone={edge ? 'text' : 'secondary'}>
            {label}
          </Sized>
          <View style={[styles.placed, styles.rule, track, { backgroundColor: edge ? lit : colors.rule }]} />
          <Sized figure size={size} tone={edge ? 'text' : 'secondary'}>
            {value}
          </Sized>
        </View>
      ))}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {drawing && (
          <Svg width={width} height={plotHeight}>
            <LinePath path={drawing.path} color={colors[priceTone(text)]} weight={clamp(size / 8, 1.5, 3.5)} />
          </Svg>
        )}
        {(hasTimes ? chart.times : [])
          .filter(({ share }) => share % 1 === 0 || track.width > timeWidth * 5.5)
          .map(({ label, share }) => (
            <Sized
              key={label}
              size={timeSize}
              tone="secondary"
              style={[
                styles.placed,
                { top: plotHeight, left: clamp(xAt(share) - timeWidth / 2, left, left + track.width - timeWidth) },
              ]}
            >
              {label}
            </Sized>
          ))}
        {/* Keyed, so that it glides with a price but not from one stock to the next. */}
        {drawing ? (
          <Dot key={text.code} {...drawing.end} size={size} color={colors[priceTone(text)]} />
        ) : (
          band &&
          text.value !== null && (
            <Pill
              key={text.code}
              {...track}
              y={yAt(depthOf(text.value))}
              size={font.label}
              color={lit}
              text={text}
              limit={plotHeight}
            />
          )
        )}
      </View>
    </View>
  );
}

interface MarkerProps {
  y: number;
  size: number;
  color: string;
}

function Dot({ x, y, size, color }: MarkerProps & { x: number }): ReactNode {
  const transform = [{ translateX: x - size / 2 }, { translateY: y - size / 2 }];
  return (
    <Gliding testID="zone-marker" style={[styles.placed, styles.marker, { width: size, height: size, transform }]}>
      <View style={[StyleSheet.absoluteFill, styles.round, styles.halo, { backgroundColor: color }]} />
      <View style={[styles.round, { width: size / 2, height: size / 2, backgroundColor: color }]} />
    </Gliding>
  );
}

/** With no line to end, the marker names its price. */
function Pill(props: MarkerProps & { left: number; width: number; limit: number; text: StandText }): ReactNode {
  const { left, width, y, limit, size, color, text } = props;
  const translateY = clamp(y - lineHeight(size) / 2, 0, limit - lineHeight(size));
  return (
    <Gliding testID="zone-marker" style={[styles.placed, styles.marker, { left, width, transform: [{ translateY }] }]}>
      <View style={[styles.round, styles.pill, { backgroundColor: color }]}>
        <Sized figure size={size} tone="onAccent">
          {text.price}
        </Sized>
      </View>
    </Gliding>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute', top: 0, left: 0 },
  rule: { top: '50%', height: 1 },
  divider: { width: 1, backgroundColor: colors.rule },
  marker: { alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: radius.tabBar },
  halo: { opacity: 0.3 },
  pill: { paddingHorizontal: space.gap },
});
