import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { useValue } from '@/hooks/useValue';
import { haptics } from '@/integrations/device/haptics';
import { widgetMessages } from '@/locales/widgets';
import { watchlist } from '@/services/watchlist/watchlist';

export interface StockChoice {
  label: string;
  most: number;
  /** None means the top of the list. */
  codes: string[];
  onChange: (codes: string[]) => void;
}

/** The watchlist, to choose one stock or several from. */
export function StockOptions({ label, most, codes, onChange }: StockChoice): ReactNode {
  const t = useMessages(widgetMessages);
  const list = useValue(watchlist);
  const chosen = codes.filter((code) => list.some((stock) => stock.code === code));
  const single = most === 1;

  function toggled(code: string): string[] {
    if (single) return [code];
    return chosen.includes(code) ? chosen.filter((other) => other !== code) : [...chosen, code];
  }

  const option = (key: string, name: string, checked: boolean, next: string[]): ReactNode => (
    <Touchable
      key={key}
      role={single ? 'radio' : 'checkbox'}
      aria-checked={checked}
      disabled={next.length > most}
      style={styles.option}
      onPress={() => {
        haptics.tick();
        onChange(next);
      }}
    >
      <AppText style={styles.name}>{name}</AppText>
      <View style={styles.mark}>{checked && <Icon name="check" size={16} tone="accent" />}</View>
    </Touchable>
  );

  return (
    <View role={single ? 'radiogroup' : 'group'} aria-label={label}>
      {option('first', t.first(most), chosen.length === 0, [])}
      {!single && list.length > 0 && (
        <AppText variant="caption" tone="secondary" style={styles.count}>
          {t.chosen(chosen.length, most)}
        </AppText>
      )}
      {list.map(({ code, name }) => option(code, name, chosen.includes(code), toggled(code)))}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: space.tight,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  name: { flex: 1 },
  // Always there, so that a long name does not wrap anew as it is chosen.
  mark: { width: 20 },
  count: { paddingTop: space.card },
});
