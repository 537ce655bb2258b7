import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { cardStyles } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { commonMessages } from '@/locales/common';

interface MenuProps {
  title: string;
  note: string;
  /** The menu closes once `run` has finished, since iOS drops a share sheet whose parent is closing. */
  options: { label: string; checked?: boolean; run: () => unknown }[];
  onClose: () => void;
}

/** A few choices on a sheet at the foot of the screen. */
export function Menu({ title, note, options, onClose }: MenuProps): ReactNode {
  const t = useMessages(commonMessages);
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={[styles.layer, { paddingBottom: bottom + space.gap }]}>
        <Touchable aria-label={t.close} onPress={onClose} style={[StyleSheet.absoluteFill, styles.backdrop]} />
        <View style={[cardStyles.surface, styles.sheet]}>
          <View style={styles.titles}>
            <AppText variant="heading" role="heading" aria-level={2} maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
            <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.5}>
              {note}
            </AppText>
          </View>
          {options.map(({ label, checked, run }) => (
            <Touchable
              key={label}
              role={checked === undefined ? 'button' : 'radio'}
              aria-label={label}
              aria-checked={checked}
              onPress={() => Promise.resolve(run()).finally(onClose)}
              style={styles.option}
            >
              <AppText tone={checked ? 'accent' : 'text'} maxFontSizeMultiplier={1.5}>
                {label}
              </AppText>
              {checked && <Icon name="check" size={16} tone="accent" />}
            </Touchable>
          ))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: space.card },
  backdrop: { backgroundColor: colors.stand, opacity: 0.6 },
  sheet: { width: '100%', maxWidth: 420, borderColor: colors.rule, borderRadius: radius.tabBar },
  titles: { gap: 2, padding: space.gutter },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
