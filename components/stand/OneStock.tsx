import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ShownLine } from '@/presenters/intraday';
import type { LadderText } from '@/presenters/ladder';
import type { StandText } from '@/presenters/stand';
import type { StockLayout } from '@/presenters/standLayout';

import { Hero } from './Hero';
import { Ladder } from './Ladder';
import { Stats } from './Stats';
import { shared } from './styles';
import { YearBar } from './YearBar';

interface OneStockProps {
  text: StandText;
  ladder: LadderText;
  line: ShownLine | null;
  layout: StockLayout;
}

export function OneStock({ text, ladder, line, layout }: OneStockProps): ReactNode {
  const { shape, font, gap } = layout;
  const { across, columns, rowHeight } = layout.stats;
  // The row that an ETF has no figures for goes to its line.
  const freed = across && columns === 4 && text.stats.length <= 4 ? rowHeight : 0;
  const box = { width: layout.ladder.width, height: layout.ladder.height + freed };
  const hero = <Hero text={text} layout={layout} />;
  const levels = <Ladder ladder={ladder} line={line} text={text} font={font} {...box} />;
  const year = <YearBar text={text} font={font} width={shape === 'wide' ? layout.hero.width : box.width} />;
  const stats = <Stats text={text} layout={layout} />;

  return (
    <View style={[shared.fill, shared.spread]}>
      {shape === 'wide' ? (
        <View style={styles.beside}>
          <View style={{ width: layout.hero.width }}>
            <View style={styles.centred}>{hero}</View>
            <View style={{ gap }}>
              {year}
              {!across && stats}
            </View>
          </View>
          {levels}
        </View>
      ) : (
        <>
          {hero}
          <View style={styles.beside}>
            <View style={{ gap }}>
              {levels}
              {year}
            </View>
            {!across && stats}
          </View>
        </>
      )}
      {across && stats}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', justifyContent: 'space-between' },
  centred: { flex: 1, justifyContent: 'center' },
});
