import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureBox, FigureName, figureStyles, FigureValue } from '@/components/overview/FigureRow';
import { FiguresCard } from '@/components/overview/FiguresCard';
import { Hint } from '@/components/overview/Hint';
import { Button } from '@/components/ui/Button';
import { Placeholder, SkeletonBar } from '@/components/ui/Placeholder';
import { Segmented } from '@/components/ui/Segmented';
import { colors, size, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import type { StockFlows } from '@/domain/contract';
import { INVESTORS } from '@/domain/overview';
import type { IsoDate } from '@/domain/time';
import type { WatchItem } from '@/domain/watchlist';
import { usePresented } from '@/hooks/usePresented';
import type { ResourceState } from '@/hooks/useResource';
import { useValue } from '@/hooks/useValue';
import { textScale } from '@/integrations/device/textScale';
import { flowsMessages } from '@/locales/flows';
import { presentStockFlows, type StockFlowText } from '@/presenters/flows';
import { flowsChoice } from '@/services/overview/flowsChoice';
import type { ByCode } from '@/services/quotes/stockResource';

/** A longer list is folded, so that it does not bury the market's cards. */
const FOLDED = 6;
const TALLEST_BAR = 16;

interface StockFlowsCardProps {
  stocks: WatchItem[];
  state: ResourceState<ByCode<StockFlows>>;
  sessions: IsoDate[];
}

export function StockFlowsCard({ stocks, state, sessions }: StockFlowsCardProps): ReactNode {
  const t = useMessages(flowsMessages);
  const { investor } = useValue(flowsChoice);
  const [folded, setFolded] = useState(true);
  const shown = folded ? stocks.slice(0, FOLDED) : stocks;
  const byCode = state.reply?.data;
  const rows = byCode ? shown.map(({ code, name }) => ({ code, name, flows: byCode[code] })) : [];
  const card = usePresented((now, language) => presentStockFlows({ stocks: rows, investor, sessions }, now, language));
  return (
    <FiguresCard card={card}>
      <Segmented
        label={t.investor}
        options={INVESTORS}
        labels={t.investors}
        value={investor}
        onChange={(chosen) => void flowsChoice.update((choice) => ({ ...choice, investor: chosen }))}
      />
      <View style={figureStyles.rows}>
        {!byCode && (
          <Placeholder
            state={state}
            skeleton={<SkeletonBar width="100%" height={shown.length * (size.target + space.tight) - space.tight} />}
          />
        )}
        {card.figures.map((stock) => (
          <StockRow key={stock.path} stock={stock} />
        ))}
      </View>
      {stocks.length > FOLDED && (
        <Button
          kind="outline"
          aria-expanded={!folded}
          label={folded ? t.mine.showAll(stocks.length) : t.mine.showFewer}
          onPress={() => setFolded(!folded)}
        />
      )}
      <Hint text={t.mine.scale} />
    </FiguresCard>
  );
}

/** With large text on a small phone, the bars and the total go under the name. */
function StockRow({ stock }: { stock: StockFlowText }): ReactNode {
  return (
    <FigureBox figure={stock} style={[figureStyles.row, styles.row]}>
      <View style={[styles.name, { flexBasis: 88 * textScale() }]}>
        <FigureName figure={stock} />
      </View>
      <View style={styles.figures}>
        <View aria-hidden style={styles.bars}>
          <View style={styles.zero} />
          {stock.days.map(({ label, value, tone }) => {
            const height = value ? Math.max(1, (Math.abs(value) / stock.scale) * TALLEST_BAR) : 0;
            const marginTop = value && value > 0 ? TALLEST_BAR - height : TALLEST_BAR + 1;
            return <View key={label} style={[styles.bar, { height, marginTop, backgroundColor: colors[tone] }]} />;
          })}
        </View>
        <View style={[styles.total, { minWidth: 92 * Math.min(textScale(), 1.5) }]}>
          <FigureValue figure={stock} />
        </View>
      </View>
    </FigureBox>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end', rowGap: 0 },
  name: { flexDirection: 'row', flexGrow: 1 },
  figures: { flexDirection: 'row', alignItems: 'center' },
  bars: { flexDirection: 'row', gap: 3, height: 2 * TALLEST_BAR + 1 },
  zero: { position: 'absolute', left: 0, right: 0, top: TALLEST_BAR, height: 1, backgroundColor: colors.rule },
  bar: { width: 10, borderRadius: 1.5 },
  total: { alignItems: 'flex-end' },
});
