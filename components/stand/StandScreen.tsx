import { router, useRoute } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notices } from '@/components/ui/Notices';
import { AddFirstStock } from '@/components/watchlist/AddFirstStock';
import { colors, size, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { parseCode } from '@/domain/contract';
import { burnInShift, MAX_SHIFT } from '@/domain/stand';
import { useQuotes } from '@/hooks/useQuotes';
import { useResources } from '@/hooks/useResource';
import { useValue } from '@/hooks/useValue';
import { watchKeys } from '@/integrations/device/keyboard';
import { commonMessages } from '@/locales/common';
import { standMessages } from '@/locales/stand';
import { firstCode } from '@/services/quotes/onDemandResource';
import { guestCode } from '@/services/quotes/wantedCodes';
import { codeLookupResource } from '@/services/search/codeLookup';
import { watchlist } from '@/services/watchlist/watchlist';

import { StandCycle } from './StandCycle';

const close = (): void => router.dismissTo('/');

/** The code in the link, and a count of the links followed: a widget can be tapped while the screen is open. */
function useLink(): { code: string | null; count: number } {
  const { params } = useRoute();
  const [link, setLink] = useState({ params, count: 0 });
  if (link.params !== params) setLink({ params, count: link.count + 1 });
  return { code: parseCode(String((params as { code?: unknown } | undefined)?.code ?? '')), count: link.count };
}

export function StandScreen(): ReactNode {
  const [t, common] = [useMessages(standMessages), useMessages(commonMessages)];
  const link = useLink();
  const items = useValue(watchlist);
  const guest = items.some(({ code }) => code === link.code) ? null : link.code;
  const stocks = guest ? [{ code: guest, name: guest, isGuest: true }, ...items] : items;

  useEffect(() => {
    firstCode.set(link.code);
    guestCode.set(guest);
    return () => [firstCode, guestCode].forEach((code) => code.set(null));
  }, [link.code, guest]);
  useEffect(() => watchKeys({ Escape: close }), []);

  const quotes = useQuotes();
  // A list's reply also leaves out what the portal failed to give. Asked for alone, only an unknown code comes back empty.
  const [lookup] = useResources(codeLookupResource, guest && !quotes.quotes[guest] ? [guest] : []);
  const unknown = lookup?.reply?.data.length === 0 ? guest : null;

  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const side = Math.round(
    Math.max(insets.left + MAX_SHIFT, insets.right + MAX_SHIFT, space.gutter, window.width * 0.03),
  );
  const edge = (inset: number): number => Math.round(Math.max(inset, window.height * 0.012)) + MAX_SHIFT;
  const [top, bottom] = [edge(insets.top), edge(insets.bottom)];
  const room = { width: window.width - 2 * side, height: window.height - top - bottom };
  const shift = burnInShift(quotes.now);

  return (
    <View role="main" aria-label={t.title} style={styles.screen}>
      <StatusBar hidden />
      <View testID="stand" style={[styles.frame, room, { left: side + shift.x, top: top + shift.y }]}>
        {stocks.length > 0 && !unknown ? (
          <StandCycle key={link.count} stocks={stocks} openedAt={link.code} quotes={quotes} {...room} onClose={close} />
        ) : (
          <>
            <IconButton icon="close" label={common.close} onPress={close} style={styles.corner} />
            {unknown ? (
              <EmptyState
                icon="search"
                title={t.noSuchStock}
                hint={t.noSuchStockHint(unknown)}
                action={{ label: t.findStock, onPress: () => router.replace('/search') }}
              />
            ) : (
              <AddFirstStock />
            )}
          </>
        )}
      </View>
      <Notices bottom={bottom + size.target} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.stand },
  frame: { position: 'absolute' },
  corner: { alignSelf: 'flex-end' },
});
