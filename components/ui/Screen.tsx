import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, size, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { useConnectionNotice, type DataSource } from '@/hooks/useConnectionNotice';
import { commonMessages } from '@/locales/common';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { IconButton } from './Button';
import { Notice } from './Notice';
import { StorageNotices } from './StorageNotices';

interface ScreenProps {
  title: string;
  /** For a pushed screen: adds Back, which leads to this path when the screen was opened cold. */
  parent?: '/' | '/news';
  actions?: ReactNode;
  /** Brings the offline bar and "Sample data". */
  source?: DataSource;
  /** Pinned under the header. */
  notices?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen but Stand mode. Its child scrolls: `ScreenScroll`, or a list with `useScrollProps`. */
export function Screen({ title, parent, actions, source, notices, children }: ScreenProps): ReactNode {
  const t = useMessages(commonMessages);
  const { top, left, right } = useSafeAreaInsets();
  const connection = useConnectionNotice(source);
  const goBack = (): void => (router.canGoBack() ? router.back() : router.replace(parent ?? '/'));

  return (
    <View role="main" style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.rule}>
        <View style={[styles.column, styles.header]}>
          {parent && <IconButton icon="arrow-left" tone="accent" label={t.back} onPress={goBack} style={styles.back} />}
          <View style={styles.titles}>
            <AppText variant="title" role="heading" aria-level={1} maxFontSizeMultiplier={1.2}>
              {title}
            </AppText>
            {source?.reply?.sample && <Badge label={t.sampleData} tone="caution" />}
          </View>
          {actions}
        </View>
      </View>
      <View style={[styles.column, styles.notices]}>
        <View />
        {connection !== null && <Notice icon="plug" text={connection} />}
        <StorageNotices />
        {notices}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  rule: { borderBottomWidth: 1, borderBottomColor: colors.border },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.gutter },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: size.header, paddingRight: space.tight },
  back: { marginLeft: -12 },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.small },
  // With the empty first child, the gap opens only above a notice that is there.
  notices: { gap: space.small },
});
