import type { ReactNode } from 'react';

import { OverviewScreen } from '@/components/overview/OverviewScreen';
import { useMessages } from '@/contexts/language';
import { useResource } from '@/hooks/useResource';
import { useValue } from '@/hooks/useValue';
import { todayMessages } from '@/locales/today';
import { todayResource } from '@/services/overview/resources';
import { quotesResource } from '@/services/quotes/quotes';
import { refresh } from '@/services/relay/resources';
import { watchlist } from '@/services/watchlist/watchlist';

import { AlertBanners } from './AlertBanners';
import { DirectionCard } from './DirectionCard';
import { GaugesCard } from './GaugesCard';
import { MacroCard } from './MacroCard';
import { MyStocksCard } from './MyStocksCard';
import { PivotsCard } from './PivotsCard';
import { SemiconductorCard } from './SemiconductorCard';

export function TodayScreen(): ReactNode {
  const t = useMessages(todayMessages);
  const state = useResource(todayResource);
  const codes = useValue(watchlist).map(({ code }) => code);
  return (
    <OverviewScreen
      title={t.title}
      state={{ ...state, refresh: () => Promise.all([state.refresh(), refresh(quotesResource)]) }}
      lead={<AlertBanners sample={state.reply?.sample} />}
    >
      {(brief, now) => (
        <>
          <DirectionCard brief={brief} />
          <SemiconductorCard brief={brief} />
          <PivotsCard pivot={brief.kospiPivot} now={now} />
          <GaugesCard brief={brief} />
          {codes.length > 0 && <MyStocksCard brief={brief} codes={codes} />}
          <MacroCard brief={brief} />
        </>
      )}
    </OverviewScreen>
  );
}
