import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SmallLine } from '@/components/intraday/SmallLine';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space } from '@/constants/theme';
import type { ShownLine } from '@/presenters/intraday';
import { priceTone } from '@/presenters/stand';
import type { BoardLayout, TileText } from '@/presenters/standBoard';
import { FIGURE_LINE } from '@/presenters/standLayout';
import { fitSize, lineHeight, textWidth } from '@/presenters/textFit';

import { Sized } from './Sized';
import { shared } from './styles';

interface TileProps {
  text: TileText;
  line: ShownLine | null;
  box: BoardLayout['tile'];
  onPress: () => void;
}

/** One stock on the board. Every size is a share of the price's. */
export function Tile({ text, line, box: { width, height, priceSize, shape }, onPress }: TileProps): ReactNode {
  const share = (part: number): number => Math.floor(priceSize * part);
  const isLow = shape === 'low';
  const [changeSize, noteSize, priceLine] = [share(0.54), Math.max(11, share(0.27)), share(FIGURE_LINE)];
  const changeWidth = textWidth(text.changePct, changeSize) + space.small;
  const nameRoom = width - textWidth(text.note, noteSize) - space.small - (isLow ? changeWidth : 0);
  const lineBox = {
    low: { width: Math.min(width - share(4.5), share(5)), height: share(0.95) },
    usual: { width: Math.floor(width - Math.max(changeWidth, share(2.5))), height: share(0.75) },
    high: { width, height: Math.min(height - share(2.7), share(2.2)) },
  }[shape];

  const change = (
    <Sized figure size={changeSize} line={share(0.64)} tone={text.tone} style={isLow && styles.last}>
      {text.changePct}
    </Sized>
  );
  const drawn = <View style={lineBox}>{line && <SmallLine {...line} {...lineBox} tone={text.tone} />}</View>;

  return (
    <Touchable
      testID={`tile-${text.code}`}
      aria-label={text.spoken}
      onPress={onPress}
      style={[styles.tile, { width, height }]}
    >
      <View style={[shared.row, { height: isLow ? share(0.64) : lineHeight(share(0.42)) }]}>
        <Sized
          testID="tile-name"
          variant="title"
          size={Math.max(share(0.3), fitSize(text.name, nameRoom, share(0.42)))}
          style={shared.shrink}
        >
          {text.name}
        </Sized>
        <Sized variant="label" size={noteSize} tone={text.noteTone} style={[styles.whole, !isLow && styles.last]}>
          {text.note}
        </Sized>
        {isLow && change}
      </View>
      <View style={[shared.row, shared.spread]}>
        <Sized
          figure
          size={fitSize(text.price, isLow ? width - lineBox.width - space.small : width, priceSize)}
          line={priceLine}
          tone={priceTone(text)}
        >
          {text.price}
        </Sized>
        {isLow && drawn}
      </View>
      {!isLow && (
        <View style={shape === 'usual' && [shared.row, shared.spread, styles.gapless]}>
          {change}
          {drawn}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'center', borderTopWidth: 1, borderColor: colors.border },
  whole: { flexShrink: 0 },
  last: { flexShrink: 0, marginLeft: 'auto' },
  gapless: { gap: 0 },
});
