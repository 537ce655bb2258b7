import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { Segmented } from '@/components/ui/Segmented';
import { space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { SERIES_PERIODS, SERIES_SYMBOLS } from '@/domain/contract';
import { useChartsRestored, useSeries } from '@/hooks/useSeries';
import { useValue } from '@/hooks/useValue';
import { chartMessages } from '@/locales/chart';
import { commonMessages } from '@/locales/common';
import { chartChoice, type ChartChoice } from '@/services/charts/choice';

import { SeriesCard } from './SeriesCard';

/** Below this height the periods move into the header, so that the whole line shows without scrolling. */
const SHORT_SCREEN = 640;

function choose(part: Partial<ChartChoice>): void {
  void chartChoice.update((choice) => ({ ...choice, ...part }));
}

export function QuotesScreen(): ReactNode {
  const t = useMessages(chartMessages);
  const { tabs } = useMessages(commonMessages);
  const restored = useChartsRestored();
  const choice = useValue(chartChoice);
  const state = useSeries(choice.symbol);
  const short = useWindowDimensions().height < SHORT_SCREEN;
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
      actions={restored && short && <View style={styles.inHeader}>{periods}</View>}
      title={tabs.quotes}
      source={restored ? state : undefined}
    >
      {restored && (
        <ScreenScroll onRefresh={state.refresh}>
          <Segmented
            label={t.instrument}
            options={SERIES_SYMBOLS}
            labels={t.symbols}
            value={choice.symbol}
            onChange={(symbol) => choose({ symbol })}
          />
          {!short && periods}
          <SeriesCard state={state} choice={choice} />
        </ScreenScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ inHeader: { marginRight: space.gutter - space.tight } });
