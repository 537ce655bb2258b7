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
  const year = (width: number): ReactNode => <YearBar text={text} font={font} width={width} />;
  const stats = (aside?: ReactNode): ReactNode => <Stats text={text} layout={layout} aside={aside} />;

  return shape === 'wide' ? (
    <View style={shared.fill}>
      <View style={styles.beside}>
        <View style={{ width: layout.hero.width, gap }}>
          <View style={styles.centred}>{hero}</View>
          {!across && year(layout.hero.width)}
          {!across && stats()}
        </View>
        {levels}
      </View>
      {across && stats(year(box.width))}
    </View>
  ) : (
    <View style={[shared.fill, shared.spread]}>
      {hero}
      <View style={styles.beside}>
        <View style={{ gap }}>
          {levels}
          {year(box.width)}
        </View>
        {!across && stats()}
      </View>
      {across && stats()}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', justifyContent: 'space-between' },
  centred: { flex: 1, justifyContent: 'center' },
});
