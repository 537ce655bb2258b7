import { cloneElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Columns } from '@/components/overview/Columns';
import { FigureTiles } from '@/components/overview/FigureRow';
import { FiguresCard } from '@/components/overview/FiguresCard';
import { hasFigure, NoFigures } from '@/components/overview/NoFigures';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { space } from '@/constants/theme';
import { useIndices } from '@/hooks/useIndices';
import { usePresented } from '@/hooks/usePresented';
import { useQuotes } from '@/hooks/useQuotes';
import { useResource } from '@/hooks/useResource';
import { useTopIssues } from '@/hooks/useTopIssues';
import { useValue } from '@/hooks/useValue';
import { presentDay, presentToday, type TodayCard, type TodayText } from '@/presenters/today';
import { todayResource } from '@/services/overview/resources';
import { watchlist } from '@/services/watchlist/watchlist';

import { AlertBanners } from './AlertBanners';
import { BellPanel } from './BellPanel';
import { GaugesCard } from './GaugesCard';
import { IssuesCard } from './IssuesCard';
import { MarketCard } from './MarketCard';
import { MyStocksCard } from './MyStocksCard';
import { OvernightCard } from './OvernightCard';
import { PivotsCard } from './PivotsCard';
import { SignalCard } from './SignalCard';

export function TodayScreen(): ReactNode {
  const state = useResource(todayResource);
  const [indices, quotes, issues] = [useIndices(), useQuotes(), useTopIssues()];
  const stocks = useValue(watchlist).map(({ code, name }) => ({ code, name, quote: quotes.quotes[code] }));
  const brief = state.reply?.data;
  const indexRows = indices.reply?.data ?? (indices.failing && indices.failure !== 'NOT_OFFERED' ? [] : undefined);
  const day = usePresented(presentDay);
  const text = usePresented(
    (now, language) => brief && presentToday({ brief, indices: indexRows, stocks }, now, language),
  );

  function cardsOf({ order, market, signal, semi, overnight, pivots, gauges, mine }: TodayText): ReactNode {
    const cards: Record<TodayCard, ReactElement | null> = {
      market: <MarketCard card={market} signal={signal.beside} featured={day.bell === null} />,
      signal: <SignalCard card={signal} featured={order[0] === 'signal'} />,
      semi: (
        <FiguresCard card={semi}>
          <FigureTiles figures={semi.figures} />
        </FiguresCard>
      ),
      overnight: <OvernightCard card={overnight} />,
      pivots: <PivotsCard card={pivots} />,
      gauges: <GaugesCard card={gauges} />,
      mine: mine && <MyStocksCard card={mine} loading={!quotes.reply && !quotes.failing} />,
      issues: issues.issues.length > 0 ? <IssuesCard {...issues} /> : null,
    };
    return order.map((key) => cards[key] && cloneElement(cards[key], { key }));
  }

  const date = (
    <View accessible style={styles.date}>
      <AppText variant="label" maxFontSizeMultiplier={1.2}>
        {day.date}
      </AppText>
      <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.2}>
        {day.part}
      </AppText>
    </View>
  );

  return (
    <Screen wide title={day.title} source={{ ...state, updatedAt: text?.updatedAt }} actions={date}>
      <ScreenScroll onRefresh={() => Promise.all([state, indices, quotes, issues].map(({ refresh }) => refresh()))}>
        <AlertBanners />
        {day.bell && <BellPanel {...day.bell} />}
        {text && hasFigure(brief) ? <Columns>{cardsOf(text)}</Columns> : <NoFigures state={state} />}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  date: { alignItems: 'flex-end', paddingRight: space.gutter - space.tight },
});
