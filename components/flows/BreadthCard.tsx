import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureTiles } from '@/components/overview/FigureRow';
import { FiguresCard } from '@/components/overview/FiguresCard';
import { meterStyles } from '@/components/overview/Meter';
import { colors } from '@/constants/theme';
import type { CardText } from '@/presenters/overview';

export function BreadthCard({ card }: { card: CardText }): ReactNode {
  // Shares of an incomplete whole would mislead.
  const parts = card.figures.every(({ value }) => value !== null) ? card.figures : [];
  return (
    <FiguresCard card={card}>
      <FigureTiles figures={card.figures} />
      <View aria-hidden style={[meterStyles.track, styles.bar]}>
        {parts.map(({ label, value, tone }) => (
          <View key={label} style={{ flexGrow: value!, backgroundColor: colors[tone] }} />
        ))}
      </View>
    </FiguresCard>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', gap: 2 } });
