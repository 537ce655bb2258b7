import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, Figure } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, size, space, type TextVariant } from '@/constants/theme';
import type { FigureText } from '@/presenters/overview';

import { FigureMark } from './FiguresCard';
import { Hint } from './Hint';

interface FigureProps {
  figure: FigureText;
  children?: ReactNode;
}

/** A figure with its name, which a screen reader reads as one. It is a link if the figure leads somewhere. */
export function FigureBox({ figure: { path }, ...props }: FigureProps & { style?: StyleProp<ViewStyle> }): ReactNode {
  return path ? (
    <Touchable role="link" onPress={() => router.navigate(path)} {...props} />
  ) : (
    <View accessible {...props} />
  );
}

/** Its name, over its hint and its mark. */
export function FigureName({ figure }: FigureProps): ReactNode {
  return (
    <View style={styles.names}>
      <View style={styles.label}>
        <AppText style={styles.shrinks}>{figure.label}</AppText>
        {figure.path && <Icon name="angle-right" size={14} />}
      </View>
      <View style={figureStyles.inline}>
        <Hint text={figure.hint} />
        <FigureMark figure={figure} />
      </View>
    </View>
  );
}

export function FigureValue({ figure, variant = 'heading' }: FigureProps & { variant?: TextVariant }): ReactNode {
  return (
    <View style={styles.value}>
      <Figure variant={variant} tone={figure.tone}>
        {figure.text}
      </Figure>
      <Hint text={figure.unit} />
    </View>
  );
}

/** A name and its figure on one line. Children stand between them. */
export function FigureRow({ figure, variant, children }: FigureProps & { variant?: TextVariant }): ReactNode {
  return (
    <FigureBox figure={figure} style={figureStyles.row}>
      <FigureName figure={figure} />
      {children}
      <View style={styles.end}>
        <FigureValue figure={figure} variant={variant} />
        <Hint text={figure.level} />
      </View>
    </FigureBox>
  );
}

/** Rows of figures; with `ruled`, set apart from what is above. */
export function FigureRows({ figures, ruled }: { figures: FigureText[]; ruled?: boolean }): ReactNode {
  if (figures.length === 0) return null;
  return (
    <View style={[figureStyles.rows, ruled && figureStyles.ruled]}>
      {figures.map((figure, index) => (
        <FigureRow key={index} figure={figure} />
      ))}
    </View>
  );
}

/** A few figures side by side, each under its name. */
export function FigureTiles({ figures }: { figures: FigureText[] }): ReactNode {
  return (
    <View style={styles.tiles}>
      {figures.map((figure) => (
        <FigureBox key={figure.label} figure={figure} style={styles.tile}>
          <Hint text={figure.label} />
          <FigureValue figure={figure} variant="large" />
          <Hint text={figure.hint} />
          <FigureMark figure={figure} />
        </FigureBox>
      ))}
    </View>
  );
}

export const figureStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small, minHeight: size.target },
  rows: { gap: space.tight },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border, paddingTop: space.small },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  apart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.small,
  },
});

const styles = StyleSheet.create({
  names: { flex: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinks: { flexShrink: 1 },
  end: { alignItems: 'flex-end' },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.gap },
  tile: { flexShrink: 1, alignItems: 'flex-start' },
});
