import { router } from 'expo-router';
import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, size, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { useConnectionNotice, type DataSource } from '@/hooks/useConnectionNotice';
import { commonMessages } from '@/locales/common';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { IconButton } from './Button';
import { Notices } from './Notices';
import { ColumnWidth, FloatingHeight } from './ScreenScroll';

interface ScreenProps {
  title: string;
  /** For a pushed screen: adds Back, which leads to this path when the screen was opened cold. */
  parent?: '/' | '/news';
  actions?: ReactNode;
  /** Brings the offline bar and "Sample data". */
  source?: DataSource;
  /** Notices that last as long as their cause. For passing ones, call `showNotice`. */
  notices?: ReactNode;
  /** Its content has columns of its own, so it takes more of a large window. */
  wide?: boolean;
  children: ReactNode;
}

/** The frame of every screen but Stand mode. Its child scrolls: `ScreenScroll`, or a list with `useScrollProps`. */
export function Screen({ title, parent, actions, source, notices, wide, children }: ScreenProps): ReactNode {
  const t = useMessages(commonMessages);
  const { top, left, right, bottom } = useSafeAreaInsets();
  const floating = useContext(FloatingHeight);
  // It never shrinks: a list that is scrolled to its end would move.
  const [noticeRoom, setNoticeRoom] = useState(0);
  const maxWidth = wide ? size.wideColumn : size.column;
  const connection = useConnectionNotice(source);
  const goBack = (): void => (router.canGoBack() ? router.back() : router.replace(parent ?? '/'));

  return (
    <View role="main" style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.rule}>
        <View style={[styles.column, styles.header, { maxWidth }]}>
          {parent && <IconButton icon="arrow-left" tone="accent" label={t.back} onPress={goBack} style={styles.back} />}
          <View style={styles.titles}>
            <AppText variant="title" role="heading" aria-level={1} maxFontSizeMultiplier={1.2}>
              {title}
            </AppText>
            {source?.reply?.sample && <Badge label={t.sampleData} tone="caution" />}
          </View>
          {actions}
        </View>
        {connection !== null && (
          <AppText role="alert" variant="caption" tone="caution" maxFontSizeMultiplier={1.2} style={styles.connection}>
            {connection}
          </AppText>
        )}
      </View>
      <FloatingHeight value={floating + noticeRoom}>
        <ColumnWidth value={maxWidth}>{children}</ColumnWidth>
      </FloatingHeight>
      <Notices bottom={bottom + floating} onHeight={(height) => setNoticeRoom((room) => Math.max(room, height))}>
        {notices}
      </Notices>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  // It lies in the margins on both sides of the rule, so it moves nothing and covers nothing.
  connection: {
    position: 'absolute',
    top: '100%',
    marginTop: -7,
    width: '100%',
    textAlign: 'center',
    backgroundColor: colors.cautionSurface,
    pointerEvents: 'none',
  },
  rule: { zIndex: 1, borderBottomWidth: 1, borderBottomColor: colors.border },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.gutter },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: size.header, paddingRight: space.tight },
  back: { marginLeft: -12 },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.small },
});
