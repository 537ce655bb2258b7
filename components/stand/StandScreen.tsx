import { router, useRoute } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AddFirstStock } from '@/components/watchlist/AddFirstStock';
import { colors, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { parseCode } from '@/domain/contract';
import { burnInShift, MAX_SHIFT } from '@/domain/stand';
import { useLadders } from '@/hooks/useLadders';
import { useQuotes } from '@/hooks/useQuotes';
import { useValue } from '@/hooks/useValue';
import { watchKeys } from '@/integrations/device/keyboard';
import { textScale } from '@/integrations/device/textScale';
import { standMessages } from '@/locales/stand';
import { standLayout } from '@/presenters/standLayout';
import { guestCode } from '@/services/quotes/wantedCodes';
import { watchlist } from '@/services/watchlist/watchlist';

import { CloseButton } from './Bars';
import { StandCycle } from './StandCycle';

const close = (): void => router.dismissTo('/');

/** The code in the link, and a count of the links followed: a widget can be tapped while the screen is open. */
function useOpening(): { code: string | null; count: number } {
  const { params } = useRoute();
  const [opening, setOpening] = useState({ params, count: 0 });
  if (opening.params !== params) setOpening({ params, count: opening.count + 1 });
  return { code: parseCode(String((params as { code?: unknown } | undefined)?.code ?? '')), count: opening.count };
}

export function StandScreen(): ReactNode {
  const t = useMessages(standMessages);
  const opening = useOpening();
  const items = useValue(watchlist);
  const guest = items.some(({ code }) => code === opening.code) ? null : opening.code;
  const listed = guest ? [{ code: guest, name: guest }, ...items] : items;
  const start = Math.max(
    0,
    listed.findIndex(({ code }) => code === opening.code),
  );

  useEffect(() => {
    guestCode.set(guest);
    return () => guestCode.set(null);
  }, [guest]);
  useEffect(() => watchKeys({ Escape: close }), []);

  const quotes = useQuotes();
  const ladderOf = useLadders();
  const stocks = listed.map(({ code, name }) => ({
    code,
    name,
    guest: code === guest,
    pivot: ladderOf(code),
  }));

  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const side = Math.max(insets.left + MAX_SHIFT, insets.right + MAX_SHIFT, space.gutter, window.width * 0.03);
  const edge = (inset: number): number => Math.round(Math.max(inset, window.height * 0.012)) + MAX_SHIFT;
  const [top, bottom] = [edge(insets.top), edge(insets.bottom)];
  const [width, height] = [window.width - 2 * side, window.height - top - bottom];
  const layout = useMemo(() => standLayout({ width, height, textScale: textScale() }), [width, height]);
  const shift = burnInShift(quotes.now);

  return (
    <View role="main" aria-label={t.title} style={styles.screen}>
      <StatusBar hidden />
      <View testID="stand" style={[styles.frame, { left: side + shift.x, top: top + shift.y, width, height }]}>
        {stocks.length > 0 ? (
          <StandCycle
            key={opening.count}
            stocks={stocks}
            start={start}
            quotes={quotes}
            layout={layout}
            onClose={close}
          />
        ) : (
          <>
            <View style={styles.corner}>
              <CloseButton onClose={close} />
            </View>
            <AddFirstStock />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.stand },
  frame: { position: 'absolute' },
  corner: { alignSelf: 'flex-end' },
});
