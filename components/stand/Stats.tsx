import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { standMessages } from '@/locales/stand';
import type { StandText } from '@/presenters/stand';
import type { StockLayout } from '@/presenters/standLayout';
import { fitSize } from '@/presenters/textFit';

import { Sized } from './Sized';
import { shared } from './styles';

interface StatsProps {
  text: StandText;
  layout: StockLayout;
  /** At the end of the rule above the figures. */
  aside?: ReactNode;
}

/** The day's four figures, under the name of their venue, then the ratios. On a small screen they are a list. */
export function Stats({ text: { stats, venue, delayed }, layout, aside }: StatsProps): ReactNode {
  const t = useMessages(standMessages);
  const { font } = layout;
  const { width, columns, headHeight, rowHeight } = layout.stats;
  const isList = columns === 1;
  const cell = Math.floor(width / columns);
  const fit = (part: 'label' | 'value'): number => {
    const texts = stats.map((stat) => (isList ? stat.label + stat.value : stat[part]));
    return fitSize(texts, cell - (isList || part === 'label' ? 0 : space.tight), font[part]);
  };
  const [labelSize, valueSize] = [fit('label'), fit('value')];
  const cellStyle = isList ? styles.listRow : { width: cell, height: rowHeight };

  const cells = stats.map(({ label, value, spoken }) => (
    <View key={label} accessible role="group" aria-label={spoken} style={cellStyle}>
      <Sized size={labelSize} tone="secondary">
        {label}
      </Sized>
      <Sized figure size={valueSize} tone={delayed ? 'secondary' : 'text'}>
        {value}
      </Sized>
    </View>
  ));
  if (isList) return <View style={{ width }}>{cells}</View>;

  return (
    <View style={[styles.grid, { width }]}>
      <View style={[shared.row, { width, height: headHeight }]}>
        {venue && (
          <Sized variant="label" size={font.label}>
            {t.venueFigures(venue)}
          </Sized>
        )}
        <View style={[styles.rule, aside !== undefined && { marginRight: font.label * 2 }]} />
        {aside}
      </View>
      {cells}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  listRow: { flex: 1, maxHeight: 28, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
});
