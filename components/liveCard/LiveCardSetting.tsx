import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { useValue } from '@/hooks/useValue';
import { haptics } from '@/integrations/device/haptics';
import { widgetMessages } from '@/locales/widgets';
import { liveCodePreference, pickedStock } from '@/services/liveCard/codePreference';
import { watchlist } from '@/services/watchlist/watchlist';

/** Picks the live card's stock. The list stays folded, since it can be thirty long. */
export function LiveCardSetting(): ReactNode {
  const t = useMessages(widgetMessages);
  const list = useValue(watchlist);
  const [open, setOpen] = useState(false);
  const first = { code: null, name: t.firstStock };
  const picked = pickedStock(list, useValue(liveCodePreference)) ?? first;

  function pick(code: string | null): void {
    haptics.tick();
    void liveCodePreference.set(code);
    setOpen(false);
  }

  return (
    <Card title={t.liveCard}>
      <AppText tone="secondary">{Platform.select({ ...t.about, default: t.needsPhone })}</AppText>
      <View>
        <Touchable
          aria-label={`${t.stock}, ${picked.name}`}
          aria-expanded={open}
          style={styles.row}
          onPress={() => setOpen(!open)}
        >
          <AppText>{t.stock}</AppText>
          <AppText variant="heading" tone="accent" numberOfLines={1} style={[styles.name, styles.value]}>
            {picked.name}
          </AppText>
          <Icon name={open ? 'angle-up' : 'angle-down'} />
        </Touchable>
        {open && (
          <View role="radiogroup" aria-label={t.stock}>
            {[first, ...list].map(({ code, name }) => (
              <Touchable
                key={code ?? 'first'}
                role="radio"
                aria-checked={code === picked.code}
                style={[styles.row, styles.option]}
                onPress={() => pick(code)}
              >
                <AppText style={styles.name}>{name}</AppText>
                {code === picked.code && <Icon name="check" size={16} tone="accent" />}
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap, paddingVertical: space.tight },
  option: { borderTopWidth: 1, borderTopColor: colors.border },
  name: { flex: 1 },
  value: { textAlign: 'right' },
});
