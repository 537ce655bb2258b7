import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StorageNotices } from '@/components/ui/StorageNotices';
import { TapGuard } from '@/components/ui/TapGuard';
import { colors, size, space } from '@/constants/theme';
import { LanguageProvider, useMessages } from '@/contexts/language';
import { WIDGET_ROWS } from '@/domain/widgets';
import { androidLayout, sizeOf } from '@/integrations/widgets/androidLayout';
import { widgetMessages } from '@/locales/widgets';
import { chooseStocks, widgetChoices } from '@/services/widgets/choices';
import { loadSnapshotSource } from '@/services/widgets/snapshot';
import { widgetContent } from '@/services/widgets/sync';

import { StockOptions } from './StockOptions';

function Choice({ widgetInfo, renderWidget, setResult }: WidgetConfigurationScreenProps): ReactNode {
  const t = useMessages(widgetMessages);
  const [codes, setCodes] = useState(widgetChoices.get()[widgetInfo.widgetId] ?? []);

  async function save(): Promise<void> {
    if (!(await chooseStocks(widgetInfo.widgetId, codes))) return;
    if (await loadSnapshotSource()) renderWidget(androidLayout(widgetInfo, widgetContent()));
    setResult('ok');
  }

  return (
    <SafeAreaView style={styles.column}>
      <AppText variant="title" role="heading" maxFontSizeMultiplier={1.2} style={styles.part}>
        {t.choose}
      </AppText>
      <ScrollView contentContainerStyle={styles.options}>
        <StockOptions label={t.choose} most={WIDGET_ROWS[sizeOf(widgetInfo)]} codes={codes} onChange={setCodes} />
      </ScrollView>
      <View style={styles.part}>
        <StorageNotices />
        <Button label={t.done} onPress={save} />
      </View>
    </SafeAreaView>
  );
}

/** What Android opens to configure one widget. It is a root of its own, with no router, and Back cancels it. */
export function WidgetChoiceScreen(props: WidgetConfigurationScreenProps): ReactNode {
  const [loaded, setLoaded] = useState(false);
  useEffect(() => void loadSnapshotSource().then(() => setLoaded(true)), []);
  return (
    <SafeAreaProvider style={styles.page}>
      <StatusBar style="light" />
      <LanguageProvider>
        <TapGuard>{loaded && <Choice {...props} />}</TapGuard>
      </LanguageProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  part: { padding: space.gutter, gap: space.small },
  options: { paddingHorizontal: space.gutter },
});
