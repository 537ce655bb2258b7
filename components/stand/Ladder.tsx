import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, radius, space } from '@/constants/theme';
import { clamp } from '@/domain/numbers';
import { ladderHeight } from '@/domain/pivots';
import type { LadderText } from '@/presenters/ladder';
import type { StandText } from '@/presenters/stand';
import { LINE_HEIGHT, type StandLayout } from '@/presenters/standLayout';
import { fitSize } from '@/presenters/textFit';

import { Sized } from './Sized';
import { glide, shared } from './styles';

/** The open bands above R2 and below S2, as a share of one between two rungs. */
const END_BAND = 0.7;
const TOTAL = 4 + 2 * END_BAND;

/** How far down the ladder a height (S2 is 0, R2 is 4, the ends are −1 and 5) lies. */
function depthOf(height: number): number {
  const rungs = clamp(height, 0, 4);
  return ((4 + END_BAND - rungs - (height - rungs) * END_BAND) / TOTAL) * 100;
}

interface LadderProps {
  ladder: LadderText;
  text: StandText;
  layout: StandLayout;
}

function Rungs({ ladder: { rungs, place }, text, layout: { font } }: LadderProps): ReactNode {
  const reducedMotion = useReducedMotion();
  const line = Math.round(font.value * LINE_HEIGHT);
  const valueWidth = Math.max(...rungs.map(({ value }) => value.length)) * font.value * 0.62;
  const track = { left: font.value * 1.5 + space.small, right: valueWidth + space.small };
  const lit = text.delayed ? colors.secondary : colors.accent;

  return (
    <View style={shared.fill}>
      {place && (
        <View
          testID="zone-band"
          style={[
            styles.band,
            track,
            { top: `${depthOf(place.zone.index)}%`, bottom: `${100 - depthOf(place.zone.index - 1)}%` },
            { backgroundColor: text.delayed ? colors.pressed : colors.accentWash },
          ]}
        />
      )}
      {rungs.map(({ label, value, edge }, index) => (
        <View
          key={label}
          accessible
          testID={`level-${label}`}
          style={[styles.level, shared.row, shared.spread, { top: `${depthOf(4 - index)}%`, marginTop: -line / 2 }]}
        >
          <Sized figure size={font.value} tone={edge ? 'text' : 'secondary'}>
            {label}
          </Sized>
          <View style={[styles.rule, track, { backgroundColor: edge ? lit : colors.rule }]} />
          <Sized figure size={font.value} tone={edge ? 'text' : 'secondary'}>
            {value}
          </Sized>
        </View>
      ))}
      {place && (
        // Keyed, so that it glides with a price but not from one stock to the next.
        <Animated.View
          key={text.code}
          aria-hidden
          testID="zone-marker"
          style={[
            styles.marker,
            track,
            // Beyond the ends it keeps to the inner half of the band, where it still fits.
            {
              top: `${depthOf((ladderHeight(place.price, place.levels) + clamp(ladderHeight(place.price, place.levels), 0, 4)) / 2)}%`,
            },
            { marginTop: -Math.round(font.label * LINE_HEIGHT) / 2 - 1 },
            glide('top', reducedMotion),
          ]}
        >
          <View style={[styles.pill, { backgroundColor: lit }]}>
            <Sized figure size={font.label} tone="onAccent">
              {text.price}
            </Sized>
          </View>
        </Animated.View>
      )}
    </View>
  );
}

/** Rungs are evenly spaced whatever their prices, so that each zone can be read from afar. */
export function Ladder(props: LadderProps): ReactNode {
  const { ladder, text, layout } = props;
  const { font, sideWidth } = layout;
  const [toNext = '', toFloor = ''] = ladder.distances;
  const headSize = fitSize(`${ladder.title} ${toNext}`, sideWidth - space.small, font.zone);
  const roomForBoth = fitSize(ladder.basis + toFloor, sideWidth, font.label) === font.label;
  return (
    <View style={shared.fill}>
      <View style={[shared.row, shared.spread, { height: Math.round(font.zone * LINE_HEIGHT) }]}>
        <Sized
          testID="zone-name"
          variant="title"
          size={headSize}
          tone={ladder.place && !text.delayed ? 'accent' : 'secondary'}
        >
          {ladder.title}
        </Sized>
        <Sized variant="label" size={Math.min(headSize, font.value)} style={styles.distance}>
          {toNext}
        </Sized>
      </View>
      <View
        style={[
          shared.row,
          shared.spread,
          { height: Math.round(font.label * LINE_HEIGHT), marginBottom: layout.gap / 2 },
        ]}
      >
        <Sized size={fitSize(ladder.basis, sideWidth, font.label)} tone="secondary">
          {ladder.basis}
        </Sized>
        {roomForBoth && (
          <Sized size={font.label} tone="secondary" style={styles.distance}>
            {toFloor}
          </Sized>
        )}
      </View>
      {ladder.reason === null ? (
        <Rungs {...props} />
      ) : (
        <View style={[shared.fill, styles.reason]}>
          <Sized size={font.value} numberOfLines={4} tone="secondary" style={styles.centred}>
            {ladder.reason}
          </Sized>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute' },
  level: { position: 'absolute', left: 0, right: 0 },
  rule: { position: 'absolute', top: '50%', height: 1 },
  marker: { position: 'absolute', alignItems: 'center' },
  pill: { paddingHorizontal: space.gap, paddingVertical: 1, borderRadius: radius.tabBar },
  distance: { fontVariant: ['tabular-nums'] },
  reason: {
    justifyContent: 'center',
    marginTop: space.tight,
    paddingHorizontal: space.gutter,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  centred: { textAlign: 'center' },
});
