import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { useValue } from '@/hooks/useValue';
import { widgetMessages } from '@/locales/widgets';
import { watchlist } from '@/services/watchlist/watchlist';

import { StockOptions, type StockChoice } from './StockOptions';

/** A row of Settings that names the chosen stocks. The list stays folded, since it can be thirty long. */
export function StockPicker(choice: StockChoice): ReactNode {
  const { label, most, codes, onChange } = choice;
  const t = useMessages(widgetMessages);
  const [open, setOpen] = useState(false);
  const [first, ...others] = useValue(watchlist).filter(({ code }) => codes.includes(code));
  const name = first?.name ?? t.first(most);
  const summary = others.length > 0 ? t.andOthers(name, others.length) : name;

  function change(next: string[]): void {
    onChange(next);
    setOpen(most > 1);
  }

  return (
    <View>
      <Touchable
        aria-label={`${label}, ${summary}`}
        aria-expanded={open}
        style={styles.row}
        onPress={() => setOpen(!open)}
      >
        <AppText>{label}</AppText>
        <AppText variant="heading" tone="accent" numberOfLines={1} ellipsizeMode="middle" style={styles.summary}>
          {summary}
        </AppText>
        <Icon name={open ? 'angle-up' : 'angle-down'} />
      </Touchable>
      {open && (
        <View style={styles.options}>
          <StockOptions {...choice} onChange={change} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap, paddingVertical: space.tight },
  summary: { flex: 1, textAlign: 'right' },
  options: { paddingLeft: space.card },
});
