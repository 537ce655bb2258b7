import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { FigureRow } from '@/components/overview/FigureRow';
import { FiguresCard } from '@/components/overview/FiguresCard';
import { AppText, Figure } from '@/components/ui/AppText';
import { colors, radius, space } from '@/constants/theme';
import { clamp } from '@/domain/numbers';
import type { PivotsText } from '@/presenters/today';

const RUNGS = 5;
const MARKER = 14;

/** A height on the ladder, in percent from its foot. Each rung is in the middle of its own row. */
const shareOf = (height: number): number => clamp((height + 0.5) / RUNGS, 0, 1) * 100;
const percent = (share: number): DimensionValue => `${share}%`;

export function PivotsCard({ card }: { card: PivotsText }): ReactNode {
  const { place, figures } = card;
  const tone = place?.kospi.age.state === 'CURRENT' ? 'accent' : 'flat';
  return (
    <FiguresCard card={card}>
      {place && (
        <View>
          <AppText variant="large" tone={tone}>
            {place.name}
          </AppText>
          <FigureRow figure={place.kospi} />
        </View>
      )}
      <View style={place && styles.ladder}>
        {place && (
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <View
              style={[
                styles.zone,
                {
                  backgroundColor: tone === 'accent' ? colors.accentWash : colors.pressed,
                  bottom: percent(shareOf(place.zone - 1.5)),
                  top: percent(100 - shareOf(place.zone + 0.5)),
                },
              ]}
            />
            <View style={styles.rail} />
            <View
              style={[
                styles.marker,
                { backgroundColor: colors[place.kospi.tone], bottom: percent(shareOf(place.height)) },
              ]}
            />
          </View>
        )}
        {figures
          .map(({ label, hint, text, tone: levelTone }, rung) => {
            const isEdge = !place || rung === place.zone || rung === place.zone - 1;
            return (
              <View key={label} accessible style={styles.rung}>
                <Figure tone={isEdge ? 'text' : 'secondary'}>{label}</Figure>
                <AppText variant="caption" tone="secondary" numberOfLines={1} style={styles.name}>
                  {hint}
                </AppText>
                <View style={styles.line} />
                <Figure tone={isEdge ? levelTone : 'secondary'}>{text}</Figure>
              </View>
            );
          })
          .reverse()}
      </View>
    </FiguresCard>
  );
}

const styles = StyleSheet.create({
  ladder: { paddingLeft: space.small + MARKER + space.gap, paddingRight: space.small },
  rail: {
    position: 'absolute',
    left: space.small + MARKER / 2 - 1,
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: colors.rule,
  },
  zone: { position: 'absolute', left: 0, right: 0, borderRadius: radius.input },
  marker: {
    position: 'absolute',
    left: space.small,
    width: MARKER,
    height: MARKER,
    marginBottom: -MARKER / 2,
    borderRadius: MARKER / 2,
    borderWidth: 2,
    borderColor: colors.card,
  },
  rung: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 6 },
  name: { flexShrink: 1 },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
});
