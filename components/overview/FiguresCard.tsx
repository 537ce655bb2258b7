import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AgeNote } from '@/components/ui/AgeNote';
import { Card } from '@/components/ui/Card';
import { colors, space } from '@/constants/theme';
import { sharedAge, type CardText, type FigureText } from '@/presenters/overview';

import { Hint } from './Hint';

/** The mark that the card around carries for all its figures. */
const CardMark = createContext<string | null>(null);

interface FiguresCardProps {
  card: CardText;
  /** The one that answers the screen's question. */
  featured?: boolean;
  children: ReactNode;
}

/** A card of Today or Flows. When all its figures are late or gone alike, it says so once. */
export function FiguresCard({ card: { title, note, figures }, featured, children }: FiguresCardProps): ReactNode {
  const age = sharedAge(figures);
  const notes = (
    <View style={styles.notes}>
      <Hint text={note} />
      {age && <AgeNote age={age} />}
    </View>
  );
  return (
    <Card role="group" aria-label={title} title={title} note={notes} referenceOnly style={featured && styles.featured}>
      <CardMark value={age?.note ?? null}>{children}</CardMark>
    </Card>
  );
}

/** "Delayed" or the reason for "—", unless the card has said it. */
export function FigureMark({ figure: { age } }: { figure: FigureText }): ReactNode {
  return useContext(CardMark) === age.note ? null : <AgeNote age={age} />;
}

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, flexShrink: 1 },
  featured: { borderWidth: 2, borderColor: colors.accentOutline, padding: space.card - 1 },
});
