import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Columns } from '@/components/overview/Columns';
import { hasFigure, NoFigures } from '@/components/overview/NoFigures';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { Segmented } from '@/components/ui/Segmented';
import { space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { stockSchema } from '@/domain/contract';
import { checkedSessions } from '@/domain/overview';
import { usePresented } from '@/hooks/usePresented';
import { useResource } from '@/hooks/useResource';
import { useValue } from '@/hooks/useValue';
import { flowsMessages } from '@/locales/flows';
import { presentFlows } from '@/presenters/flows';
import { flowsChoice } from '@/services/overview/flowsChoice';
import { flowsResource } from '@/services/overview/resources';
import { stockFlowsResource } from '@/services/overview/stockFlows';
import { watchlist } from '@/services/watchlist/watchlist';

import { BreadthCard } from './BreadthCard';
import { ForeignFlowCard } from './ForeignFlowCard';
import { LeadingCard } from './LeadingCard';
import { NetBuyingCard } from './NetBuyingCard';
import { StockFlowsCard } from './StockFlowsCard';

const MARKETS = stockSchema.shape.market.options;

export function FlowsScreen(): ReactNode {
  const t = useMessages(flowsMessages);
  const { market } = useValue(flowsChoice);
  const state = useResource(flowsResource, market === 'KOSPI' ? '' : market);
  const stockFlows = useResource(stockFlowsResource);
  const stocks = useValue(watchlist);
  const flows = hasFigure(state.reply?.data) ? state.reply?.data : undefined;
  const text = usePresented((now, language) => flows && presentFlows(flows, market, now, language));
  const cards = text?.market;
  const showsStocks = stocks.length > 0 && stockFlows.failure !== 'NOT_OFFERED' && (!!state.reply || state.failing);

  const markets = (
    <View style={styles.markets}>
      <Segmented
        label={t.market}
        options={MARKETS}
        labels={t.markets}
        value={market}
        onChange={(chosen) => void flowsChoice.update((choice) => ({ ...choice, market: chosen }))}
      />
    </View>
  );

  return (
    <Screen wide title={t.title} source={{ ...state, updatedAt: text?.updatedAt }} actions={markets}>
      <ScreenScroll onRefresh={() => Promise.all([state.refresh(), stockFlows.refresh()])}>
        {!text && <NoFigures state={state} />}
        <Columns>
          {cards === null && (
            <Card>
              <AppText tone="secondary">{t.notOffered(t.markets[market])}</AppText>
            </Card>
          )}
          {cards && <NetBuyingCard featured card={cards.net} scale={cards.scale} sentence={cards.net.sentence} />}
          {showsStocks && (
            <StockFlowsCard stocks={stocks} state={stockFlows} sessions={flows ? checkedSessions(flows) : []} />
          )}
          {cards && <ForeignFlowCard card={cards.foreign} />}
          {cards && <NetBuyingCard card={cards.program} scale={cards.scale} />}
          {cards && <BreadthCard card={cards.breadth} />}
          {text && <LeadingCard card={text.leading} />}
        </Columns>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ markets: { minWidth: 156, marginRight: space.gutter - space.tight } });
