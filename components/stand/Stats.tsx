import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { standMessages } from '@/locales/stand';
import type { StandText, Stat } from '@/presenters/stand';
import { LINE_HEIGHT, type StandLayout } from '@/presenters/standLayout';
import { fitSize } from '@/presenters/textFit';

import { Sized } from './Sized';
import { shared } from './styles';

interface StatsProps {
  text: StandText;
  layout: StandLayout;
}

/** The day's four figures, under the name of their venue, then the four ratios. Side by side in landscape. */
export function Stats({ text: { stats, venue, delayed }, layout }: StatsProps): ReactNode {
  const t = useMessages(standMessages);
  const { landscape, width, font, gap } = layout;
  const cell = width / (landscape ? 8 : 4) - space.small;
  const valueSize = fitSize(
    stats.map(({ value }) => value),
    cell,
    font.value,
  );
  const labelSize = fitSize(
    stats.map(({ label }) => label),
    cell + space.small,
    font.label,
  );

  const row = (cells: Stat[]): ReactNode => (
    <View style={styles.row}>
      {cells.map(({ label, value, spoken }) => (
        <View key={label} accessible role="group" aria-label={spoken} style={shared.fill}>
          <Sized size={labelSize} tone="secondary">
            {label}
          </Sized>
          <Sized
            figure
            size={valueSize}
            tone={delayed ? 'secondary' : 'text'}
            style={{ lineHeight: Math.round(font.value * LINE_HEIGHT) }}
          >
            {value}
          </Sized>
        </View>
      ))}
    </View>
  );

  return (
    <View style={{ marginBottom: gap / 2, gap: gap / 4 }}>
      <View style={[shared.row, { height: Math.round(font.label * LINE_HEIGHT) }]}>
        {venue && (
          <Sized variant="label" size={font.label}>
            {t.venueFigures(venue)}
          </Sized>
        )}
        <View style={styles.rule} />
      </View>
      {landscape ? (
        row(stats)
      ) : (
        <View style={{ gap }}>
          {row(stats.slice(0, 4))}
          {row(stats.slice(4))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
});
