import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureBox, FigureName, figureStyles, FigureValue } from '@/components/overview/FigureRow';
import { FiguresCard } from '@/components/overview/FiguresCard';
import { Hint } from '@/components/overview/Hint';
import type { LeadingText } from '@/presenters/flows';

export function LeadingCard({ card }: { card: LeadingText }): ReactNode {
  return (
    <FiguresCard card={card}>
      {card.figures.map(({ change, meaning, ...spread }) => (
        <FigureBox key={spread.label} figure={spread}>
          <View style={figureStyles.row}>
            <FigureName figure={spread} />
            <View style={styles.end}>
              <FigureValue figure={spread} />
              {change && (
                <View style={figureStyles.inline}>
                  <Hint text={change.label} />
                  <FigureValue figure={change} variant="caption" />
                </View>
              )}
            </View>
          </View>
          <Hint text={meaning} />
        </FigureBox>
      ))}
    </FiguresCard>
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });
