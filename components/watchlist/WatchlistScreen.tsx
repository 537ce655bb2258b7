import { router } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LiveCardToggle } from '@/components/liveCard/LiveCardToggle';
import { useLaterParts } from '@/components/shell/later';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useLanguage, useMessages } from '@/contexts/language';
import { SECOND } from '@/domain/time';
import { useQuotes } from '@/hooks/useQuotes';
import { useValue } from '@/hooks/useValue';
import { haptics } from '@/integrations/device/haptics';
import { watchlistMessages } from '@/locales/watchlist';
import { presentQuote } from '@/presenters/quote';
import { moveStock, removeStock, restoreStock, watchlist } from '@/services/watchlist/watchlist';

import { AddFirstStock } from './AddFirstStock';
import { QuoteRow, type RowActions, type RowsProps } from './QuoteRow';
import { useRowsToDraw } from './useRowsToDraw';

const MESSAGE_TIME = 8 * SECOND;

interface Message {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** The same rows without gestures, drawn while the gesture code loads. */
function PlainRows({ rows, actions, onRefresh, footer }: RowsProps): ReactNode {
  return (
    <ScreenScroll onRefresh={onRefresh}>
      {rows.map((row, index) => (
        <QuoteRow key={row.code} row={row} index={index} actions={actions} />
      ))}
      {footer}
    </ScreenScroll>
  );
}

export function WatchlistScreen(): ReactNode {
  const t = useMessages(watchlistMessages);
  const language = useLanguage();
  const items = useRowsToDraw(useValue(watchlist));
  const state = useQuotes();
  const Rows =
    useLaterParts(items.length === 0 || state.reply !== undefined || state.failing)?.EditableRows ?? PlainRows;
  const [message, setMessage] = useState<Message | null>(null);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(null), MESSAGE_TIME);
    return () => clearTimeout(timer);
  }, [message]);

  const actions = useMemo<RowActions>(
    () => ({
      open: (code) => router.navigate(`/stand?code=${code}`),
      move: moveStock,
      remove(code) {
        const item = watchlist.get().find((candidate) => candidate.code === code);
        if (!item) return;
        haptics.thud();
        removeStock(code);
        const onPress = (): void => setMessage(restoreStock(item) === 'FULL' ? { text: t.noRoom(item.name) } : null);
        setMessage({ text: t.deleted(item.name), action: { label: t.undo, onPress } });
      },
    }),
    [t],
  );

  return (
    <Screen
      title={t.title}
      source={items.length > 0 ? state : undefined}
      notices={message && <Notice tone="secondary" {...message} />}
      actions={
        <>
          <IconButton icon="search" label={t.search} onPress={() => router.navigate('/search')} />
          <IconButton icon="desktop" label={t.stand} onPress={() => router.navigate('/stand')} />
          <LiveCardToggle onNotice={(text) => setMessage({ text })} />
          <IconButton icon="cog" label={t.settings} onPress={() => router.navigate('/settings')} />
        </>
      }
    >
      {items.length === 0 ? (
        <ScreenScroll>
          <AddFirstStock />
        </ScreenScroll>
      ) : (
        <Rows
          rows={items.map((item) => presentQuote(item, state.quotes[item.code], state.now, language))}
          actions={actions}
          onRefresh={state.refresh}
          footer={
            <AppText variant="caption" tone="secondary" style={styles.hint}>
              {t.hint}
            </AppText>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
