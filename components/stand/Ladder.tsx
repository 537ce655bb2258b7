import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { useLanguage } from '@/contexts/language';
import type { ShownLine } from '@/presenters/intraday';
import type { LadderText } from '@/presenters/ladder';
import { presentLadderChart } from '@/presenters/ladderChart';
import type { StandText } from '@/presenters/stand';
import type { StockLayout } from '@/presenters/standLayout';
import { fitSize, lineHeight, textWidth } from '@/presenters/textFit';

import { Rungs } from './Rungs';
import { Sized } from './Sized';
import { shared } from './styles';

interface LadderProps {
  ladder: LadderText;
  line: ShownLine | null;
  text: StandText;
  font: StockLayout['font'];
  width: number;
  height: number;
}

/** The zone and the way to its edges, over the levels and today's line. */
export function Ladder({ ladder, line, text, font, width, height }: LadderProps): ReactNode {
  const chart = presentLadderChart(ladder, line, useLanguage());
  const { title, basis, reason } = ladder;
  const [toNext = '', toFloor = ''] = ladder.distances;
  const nextSize = fitSize(toNext, width - textWidth(title, font.zone) - space.small, font.value);
  const [titleLine, labelLine] = [lineHeight(font.zone), lineHeight(font.label)];
  // Words break unevenly, so a line holds less than its width.
  const reasonHeight = reason ? Math.ceil(textWidth(reason, font.label) / (width * 0.95)) * labelLine : 0;
  const chartHeight = height - titleLine - labelLine - reasonHeight;
  const hasChart = !reason || (chart.line !== null && chartHeight >= 3 * labelLine);

  return (
    <View testID="ladder" style={{ width, height }}>
      <View style={[shared.row, shared.spread, { height: titleLine }]}>
        <Sized
          testID="zone-name"
          variant="title"
          size={font.zone}
          tone={ladder.place && !text.delayed ? 'accent' : 'secondary'}
        >
          {title}
        </Sized>
        {nextSize >= font.label - 1 && (
          <Sized variant="label" size={nextSize} tone={text.delayed ? 'secondary' : 'text'} style={styles.distance}>
            {toNext}
          </Sized>
        )}
      </View>
      <View style={[shared.row, shared.spread, { height: labelLine }]}>
        <Sized size={fitSize(basis, width, font.label)} tone="secondary">
          {basis}
        </Sized>
        {textWidth(basis + toFloor, font.label) < width - space.small && (
          <Sized size={font.label} tone="secondary" style={styles.distance}>
            {toFloor}
          </Sized>
        )}
      </View>
      {reason && (
        <View style={hasChart ? { height: reasonHeight } : [shared.fill, styles.reason]}>
          <Sized size={font.label} numberOfLines={4} tone="secondary" style={!hasChart && styles.centred}>
            {reason}
          </Sized>
        </View>
      )}
      {hasChart && <Rungs chart={chart} text={text} font={font} width={width} height={chartHeight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  distance: { fontVariant: ['tabular-nums'] },
  reason: {
    justifyContent: 'center',
    marginTop: space.tight,
    paddingHorizontal: space.small,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  centred: { textAlign: 'center' },
});
