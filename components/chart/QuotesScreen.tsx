import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chips } from '@/components/ui/Chips';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { Segmented } from '@/components/ui/Segmented';
import { space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { SERIES_PERIODS } from '@/domain/contract';
import { useChartsRestored, useSeries } from '@/hooks/useSeries';
import { useValue } from '@/hooks/useValue';
import { chartMessages } from '@/locales/chart';
import { commonMessages } from '@/locales/common';
import { chartChoice, MAIN_INSTRUMENTS, type ChartChoice } from '@/services/charts/choice';
import { isChartable } from '@/services/charts/series';
import { watchlist } from '@/services/watchlist/watchlist';

import { SeriesCard } from './SeriesCard';

/** Below this height the periods move into the header, so that the whole line shows without scrolling. */
const SHORT_SCREEN = 640;

function choose(part: Partial<ChartChoice>): void {
  void chartChoice.update((choice) => ({ ...choice, ...part }));
}

/** The remembered chart, unless a link names another. KOSPI takes the place of a stock that has been deleted. */
function useChoice(): [ChartChoice, (symbol: string) => void] {
  const { symbol: remembered, period } = useValue(chartChoice);
  const linked = useLocalSearchParams().symbol?.toString().toUpperCase();

  useEffect(() => {
    if (linked && isChartable(linked)) choose({ symbol: linked });
  }, [linked]);

  function chooseSymbol(symbol: string): void {
    if (linked) router.setParams({ symbol: undefined });
    choose({ symbol });
  }

  return [{ symbol: [linked ?? '', remembered].find(isChartable) ?? 'KOSPI', period }, chooseSymbol];
}

export function QuotesScreen(): ReactNode {
  const t = useMessages(chartMessages);
  const { tabs } = useMessages(commonMessages);
  const restored = useChartsRestored();
  const stocks = useValue(watchlist);
  const [choice, chooseSymbol] = useChoice();
  const state = useSeries(choice.symbol);
  const short = useWindowDimensions().height < SHORT_SCREEN;
  const labels: Record<string, string> = {
    ...t.symbols,
    ...Object.fromEntries(stocks.map(({ code, name }) => [code, name])),
  };
  const instrument = { labels, value: choice.symbol, onChange: chooseSymbol };
  const periods = (
    <Segmented
      label={t.period}
      options={SERIES_PERIODS}
      labels={t.periods}
      value={choice.period}
      onChange={(period) => choose({ period })}
    />
  );

  return (
    <Screen
      wide
      actions={restored && short && <View style={styles.inHeader}>{periods}</View>}
      title={tabs.quotes}
      source={restored ? state : undefined}
    >
      {restored && (
        <ScreenScroll onRefresh={state.refresh}>
          <Segmented label={t.instrument} options={MAIN_INSTRUMENTS} {...instrument} />
          <Chips label={t.more} options={['KOSDAQ', ...stocks.map(({ code }) => code)]} {...instrument} />
          {!short && periods}
          <SeriesCard state={state} choice={choice} name={labels[choice.symbol]} />
        </ScreenScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ inHeader: { marginRight: space.gutter - space.tight } });
