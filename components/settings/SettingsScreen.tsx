import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

import { LiveCardSetting } from '@/components/liveCard/LiveCardSetting';
import { PrivacyLink } from '@/components/privacy/PrivacyLink';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { WidgetSetting } from '@/components/widgets/WidgetSetting';
import { useMessages } from '@/contexts/language';
import { settingsMessages } from '@/locales/settings';

import { AdsCard } from './AdsCard';
import { AlertsCard } from './AlertsCard';
import { CycleCard } from './CycleCard';
import { LanguageCard } from './LanguageCard';

const VERSION = Constants.expoConfig?.version;

export function SettingsScreen(): ReactNode {
  const t = useMessages(settingsMessages);
  return (
    <Screen title={t.title} parent="/">
      {/* On iOS the scroll view makes room for the keyboard itself. Edge-to-edge Android does not resize. */}
      <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={styles.fill}>
        <ScreenScroll>
          <CycleCard />
          <LiveCardSetting />
          <WidgetSetting />
          <AlertsCard />
          <LanguageCard />
          <AdsCard />
          {[t.disclaimer, t.sources].map(({ title, lines }) => (
            <Card key={title} title={title}>
              {lines.map((line) => (
                <AppText key={line} tone="secondary">
                  {line}
                </AppText>
              ))}
            </Card>
          ))}
          <PrivacyLink />
          {VERSION !== undefined && (
            <AppText variant="caption" tone="secondary" style={styles.version}>
              {t.version(VERSION)}
            </AppText>
          )}
        </ScreenScroll>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, version: { textAlign: 'center' } });
