import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarketStrip } from '@/components/indices/MarketStrip';
import { useLanguage, useMessages } from '@/contexts/language';
import { SECOND } from '@/domain/time';
import { useConnectionNotice } from '@/hooks/useConnectionNotice';
import { useCycle } from '@/hooks/useCycle';
import { useLadders } from '@/hooks/useLadders';
import { useLines } from '@/hooks/useLines';
import type { QuotesState } from '@/hooks/useQuotes';
import { useValue } from '@/hooks/useValue';
import { useWakeLock } from '@/hooks/useWakeLock';
import { watchKeys } from '@/integrations/device/keyboard';
import { textScale } from '@/integrations/device/textScale';
import { standMessages } from '@/locales/stand';
import { presentLadder } from '@/presenters/ladder';
import { presentStand, type StandStock } from '@/presenters/stand';
import { boardLayout, leadingQuote, presentTile } from '@/presenters/standBoard';
import { standFrame, stockLayout } from '@/presenters/standLayout';
import { boardPreference } from '@/services/stand/boardPreference';
import { cyclePreference } from '@/services/stand/cyclePreference';

import { Footer, WarningBar } from './Footer';
import { HeadlineLine } from './HeadlineLine';
import { OneStock } from './OneStock';
import { ProgressStrip } from './ProgressStrip';
import { Tile } from './Tile';
import { TopBar } from './TopBar';
import { useTapAndSwipe } from './useTapAndSwipe';

interface StandCycleProps {
  /** At least one. */
  stocks: StandStock[];
  /** The stock that a row, widget or card asked for. */
  openedAt: string | null;
  quotes: QuotesState;
  width: number;
  height: number;
  onClose: () => void;
}

/** Which stock or page is up. All their data is held already, so a move is one render and no request. */
export function StandCycle({ stocks, openedAt, quotes: state, width, height, onClose }: StandCycleProps): ReactNode {
  const { quotes, now } = state;
  const [language, t] = [useLanguage(), useMessages(standMessages)];
  const [ladderOf, lineOf] = [useLadders(), useLines(state)];
  const [connection, mayDim] = [useConnectionNotice(state), useWakeLock()];
  const warning = connection ?? (mayDim ? t.mayDim : null);
  const hasWarning = warning !== null;
  const scale = textScale();
  const [layout, board] = useMemo(() => {
    const frame = standFrame({ width, height, textScale: scale, hasWarning });
    return [stockLayout(frame), boardLayout(frame, stocks.length)];
  }, [width, height, scale, hasWarning, stocks.length]);

  // Asking for one stock, by a link or a tile, leaves the remembered choice as it is.
  const [askedForOne, setAskedForOne] = useState(openedAt !== null);
  const isBoard = useValue(boardPreference) && !askedForOne && stocks.length > 1;
  const switchView = useCallback(() => {
    setAskedForOne(isBoard);
    void boardPreference.set(!isBoard);
  }, [isBoard]);

  const start = Math.max(
    0,
    stocks.findIndex(({ code }) => code === openedAt),
  );
  const pageSize = isBoard ? board.pageSize : 1;
  const cycle = useCycle({ length: stocks.length, pageSize, start, durationMs: useValue(cyclePreference) * SECOND });
  const { next, previous, togglePause } = cycle;
  useEffect(
    // The B key types ㅠ while the keyboard is set to Korean.
    () =>
      watchKeys({
        ArrowLeft: previous,
        ArrowRight: next,
        ' ': togglePause,
        b: switchView,
        B: switchView,
        ㅠ: switchView,
      }),
    [next, previous, togglePause, switchView],
  );

  const first = cycle.index * pageSize;
  const stock = stocks[first]!;
  const upNext = stocks[first + pageSize] ?? stocks[0]!;
  const text = presentStand(
    stock,
    isBoard ? leadingQuote(Object.values(quotes), now) : quotes[stock.code],
    now,
    language,
  );
  const { font, gap, shape } = layout;
  const headline = !isBoard && layout.hasHeadline && <HeadlineLine code={stock.code} fontSize={font.label} />;
  const bar = { cycle, frame: layout, isBoard };

  return (
    <View testID="stand-touch" style={styles.surface} {...useTapAndSwipe(cycle)}>
      <ProgressStrip cycle={cycle} />
      <TopBar {...bar} text={text} onSwitch={stocks.length > 1 ? switchView : undefined} onClose={onClose} />
      {(isBoard ? board : layout).hasStripRow && (
        <View style={{ height: layout.stripHeight + gap }}>
          <MarketStrip width={width} labelSize={font.label} valueSize={font.value} />
        </View>
      )}
      {isBoard ? (
        <View testID="board" style={[styles.board, { columnGap: board.columnGap }]}>
          {stocks.slice(first, first + pageSize).map((shown, slot) => (
            // Keyed by place, so that a new page changes text and builds nothing.
            <Tile
              key={slot}
              text={presentTile(shown, quotes[shown.code], ladderOf(shown.code), now, language)}
              line={lineOf(shown.code)}
              box={board.tile}
              onPress={() => {
                cycle.moveTo(first + slot);
                setAskedForOne(true);
              }}
            />
          ))}
        </View>
      ) : (
        <OneStock
          text={text}
          ladder={presentLadder(ladderOf(stock.code), quotes[stock.code], now, language)}
          line={lineOf(stock.code)}
          layout={layout}
        />
      )}
      {shape === 'tall' && headline}
      {hasWarning && <WarningBar text={warning} frame={layout} />}
      <Footer {...bar} isSample={state.reply?.sample ?? false} nextName={quotes[upNext.code]?.name ?? upNext.name}>
        {headline}
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  // A mouse that selected text would end its swipe.
  surface: { flex: 1, userSelect: 'none' },
  board: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
});
