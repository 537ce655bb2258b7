import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, size, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { useValue } from '@/hooks/useValue';
import { LocalAdSlot } from '@/integrations/ads/AdSlot';
import { haptics } from '@/integrations/device/haptics';
import { commonMessages } from '@/locales/common';
import { waitingAlerts } from '@/services/alerts/waiting';

export const TABS = ['index', 'today', 'quotes', 'flows', 'news'] as const;

const ICONS: Record<(typeof TABS)[number], IconName> = {
  index: 'star',
  today: 'sun-o',
  quotes: 'line-chart',
  flows: 'exchange',
  news: 'newspaper-o',
};

export function tabBarHeight(banner: boolean): number {
  return space.gap + size.tabBar + (banner ? size.banner + space.small : 0);
}

/** The floating glass bar and, above it, the app's only banner. */
export function TabBar({ state, navigation, insets, banner }: BottomTabBarProps & { banner: boolean }): ReactNode {
  const t = useMessages(commonMessages);
  const alertWaits = useValue(waitingAlerts).length > 0;
  return (
    <View role="navigation" style={[styles.dock, { bottom: insets.bottom + space.gap }]}>
      {banner && <View style={[styles.backing, { bottom: -insets.bottom - space.gap }]} />}
      {banner && (
        <View testID="ad-banner" style={[styles.column, styles.banner]}>
          <LocalAdSlot label={t.ad} textColor={colors.secondary} nonPersonalised />
        </View>
      )}
      <View role="tablist" style={[styles.column, styles.bar]}>
        <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
        {TABS.map((name) => {
          const selected = state.routes[state.index]?.name === name;
          const tone = selected ? 'accent' : 'secondary';
          const marked = name === 'today' && alertWaits;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              aria-label={marked ? `${t.tabs[name]}, ${t.newAlert}` : undefined}
              style={styles.tab}
              onPress={() => {
                haptics.tick();
                navigation.navigate(name);
              }}
            >
              <Icon name={ICONS[name]} size={21} tone={tone} />
              {marked && <View style={styles.mark} />}
              <AppText variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.label}>
                {t.tabs[name]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: space.card,
    gap: space.small,
    pointerEvents: 'box-none',
  },
  column: { width: '100%', maxWidth: size.column - 2 * space.card },
  // Keeps scrolled text from showing in the gaps around the banner.
  backing: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.page },
  banner: {
    height: size.banner,
    backgroundColor: colors.inset,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  bar: {
    flexDirection: 'row',
    height: size.tabBar,
    paddingHorizontal: space.tight,
    overflow: 'hidden',
    backgroundColor: colors.glass,
    borderColor: colors.glassEdge,
    borderWidth: 1,
    borderRadius: radius.tabBar,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  mark: {
    position: 'absolute',
    top: 8,
    left: '50%',
    marginLeft: 9,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.caution,
  },
  label: { fontSize: 11, lineHeight: 15 },
});
