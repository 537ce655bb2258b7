import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLanguage, useMessages } from '@/contexts/language';
import { SECOND } from '@/domain/time';
import { useConnectionNotice } from '@/hooks/useConnectionNotice';
import { useCycle } from '@/hooks/useCycle';
import type { QuotesState } from '@/hooks/useQuotes';
import { useValue } from '@/hooks/useValue';
import { useWakeLock } from '@/hooks/useWakeLock';
import { watchKeys } from '@/integrations/device/keyboard';
import { commonMessages } from '@/locales/common';
import { standMessages } from '@/locales/stand';
import { presentLadder, type LadderState } from '@/presenters/ladder';
import { presentStand } from '@/presenters/stand';
import type { StandLayout } from '@/presenters/standLayout';
import { cyclePreference } from '@/services/stand/cyclePreference';

import { Footer, TopBar, WarningBar } from './Bars';
import { ProgressStrip } from './ProgressStrip';
import { StandBody } from './StandBody';
import { shared } from './styles';

const SWIPE_DISTANCE = 40;

export interface StandStock {
  code: string;
  name: string;
  pivot: LadderState;
  /** Opened by a link, though not in the watchlist. */
  guest: boolean;
}

interface StandCycleProps {
  /** At least one. */
  stocks: StandStock[];
  start: number;
  quotes: QuotesState;
  layout: StandLayout;
  onClose: () => void;
}

/** Which stock is up. All their data is held already, so a move is one render and no request. */
export function StandCycle({ stocks, start, quotes, layout, onClose }: StandCycleProps): ReactNode {
  const language = useLanguage();
  const [t, common] = [useMessages(standMessages), useMessages(commonMessages)];
  const cycle = useCycle(stocks.length, start, useValue(cyclePreference) * SECOND);
  const { move, togglePause } = cycle;
  const connection = useConnectionNotice(quotes);
  const mayDim = useWakeLock();

  useEffect(
    () => watchKeys({ ArrowLeft: () => move(-1), ArrowRight: () => move(1), ' ': togglePause }),
    [move, togglePause],
  );

  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .withTestId('stand-swipe')
          .runOnJS(true)
          .activeOffsetX([-15, 15])
          .onEnd(({ translationX }, completed) => {
            if (completed && Math.abs(translationX) >= SWIPE_DISTANCE) move(translationX < 0 ? 1 : -1);
          }),
        Gesture.Tap().withTestId('stand-tap').runOnJS(true).maxDistance(15).onStart(togglePause),
      ),
    [move, togglePause],
  );

  const stock = stocks[cycle.index]!;
  const next = stocks[(cycle.index + 1) % stocks.length]!;
  const quote = quotes.quotes[stock.code];
  const text = presentStand(stock, quote, quotes.now, language);
  const flags = [quotes.reply?.sample && common.sampleData, stock.guest && t.notWatched].filter(
    (flag) => typeof flag === 'string',
  );
  const warning = connection ?? (mayDim ? t.mayDim : null);

  return (
    <>
      <ProgressStrip cycle={cycle} />
      <TopBar text={text} cycle={cycle} layout={layout} onClose={onClose} />
      {warning !== null && <WarningBar text={warning} layout={layout} />}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={shared.fill}>
          <StandBody
            text={text}
            ladder={presentLadder(stock.pivot, quote, quotes.now, language)}
            flags={flags}
            layout={layout}
          />
        </View>
      </GestureDetector>
      <Footer cycle={cycle} nextName={quotes.quotes[next.code]?.name ?? next.name} layout={layout} />
    </>
  );
}
