import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureBox, FigureName, figureStyles, FigureValue } from '@/components/overview/FigureRow';
import { FigureMark, FiguresCard } from '@/components/overview/FiguresCard';
import { Hint } from '@/components/overview/Hint';
import { Meter } from '@/components/overview/Meter';
import { AppText, Figure } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { space } from '@/constants/theme';
import { textScale } from '@/integrations/device/textScale';
import type { InputText, SignalText } from '@/presenters/today';

/** The most points that one input can give. */
const FULL_BAR = 40;

export function SignalCard({ card, featured }: { card: SignalText; featured: boolean }): ReactNode {
  const [score, ...inputs] = card.figures;
  const hero = { variant: featured ? 'hero' : 'title', tone: score.tone, maxFontSizeMultiplier: 1.3 } as const;
  return (
    <FiguresCard card={card} featured={featured}>
      <View accessible style={[figureStyles.apart, styles.headline]}>
        <View style={[figureStyles.inline, styles.direction]}>
          <AppText {...hero}>{card.direction ?? score.text}</AppText>
          {card.timing !== '' && <Badge label={card.timing} />}
          <FigureMark figure={score} />
        </View>
        {card.direction && (
          <View style={figureStyles.apart}>
            <Hint text={score.label} />
            <Figure {...hero}>{score.text}</Figure>
          </View>
        )}
      </View>
      <AppText tone={score.age.state === 'CURRENT' ? 'text' : 'secondary'}>{card.sentence}</AppText>
      {inputs.map((input) => (
        <InputRow key={input.label} input={input} />
      ))}
      <Hint text={card.footnote} />
    </FiguresCard>
  );
}

/** An input's move, over what that gave the score. */
function InputRow({ input: { hint: weight, points, ...input } }: { input: InputText }): ReactNode {
  return (
    <FigureBox figure={input}>
      <View style={styles.line}>
        <FigureName figure={input} />
        <FigureValue figure={input} />
      </View>
      <View style={styles.line}>
        <View style={styles.weight}>
          <Hint text={weight} />
        </View>
        {points && (
          <>
            <View style={styles.bar}>
              <Meter value={points.value} min={-FULL_BAR} max={FULL_BAR} tone={points.tone} />
            </View>
            <View style={[styles.points, { width: 42 * Math.min(textScale(), 1.6) }]}>
              <FigureValue figure={points} variant="label" />
            </View>
          </>
        )}
      </View>
    </FigureBox>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center' },
  direction: { flexShrink: 1, columnGap: space.small },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.small, minHeight: 22 },
  points: { alignItems: 'flex-end' },
  weight: { flex: 1 },
  bar: { width: '26%' },
});
