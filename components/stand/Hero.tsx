import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { space } from '@/constants/theme';
import { priceTone, type StandText } from '@/presenters/stand';
import { FIGURE_LINE, type StockLayout } from '@/presenters/standLayout';
import { fitSize, lineHeight, textWidth } from '@/presenters/textFit';

import { PriceCue } from './PriceCue';
import { Sized } from './Sized';
import { shared } from './styles';

interface HeroProps {
  text: StandText;
  layout: StockLayout;
}

/** With its padding and the gap before it. */
const badgeWidth = (label: string | null, fontSize: number): number => (label ? textWidth(label, fontSize) + 22 : 0);

/** A long name takes the code's room, and then a second line in the same height. */
function Name({ text: { name, code, statusLabel }, layout: { hero, font } }: HeroProps): ReactNode {
  const room = hero.width - badgeWidth(statusLabel, font.label);
  const besideCode = fitSize(name, room - textWidth(code, font.label) - space.small, font.name);
  const hasCode = name !== code && besideCode >= font.name * 0.7;
  const oneLine = hasCode ? besideCode : fitSize(name, room, font.name);
  const twoLines = Math.floor(hero.nameHeight / 2.3);
  return (
    <View style={[shared.row, { height: hero.nameHeight }]}>
      <View style={[shared.row, shared.baseline, shared.shrink]}>
        <Sized
          testID="stand-name"
          variant="title"
          style={shared.shrink}
          {...(oneLine < twoLines
            ? { size: twoLines, line: hero.nameHeight / 2, numberOfLines: 2 }
            : { size: oneLine })}
        >
          {name}
        </Sized>
        {hasCode && (
          <Sized figure size={font.label} tone="secondary">
            {code}
          </Sized>
        )}
      </View>
      {statusLabel && <Badge label={statusLabel} tone="caution" fontSize={font.label} />}
    </View>
  );
}

/** Name, price and change. Each line keeps its height from stock to stock, so nothing jumps as they cycle. */
export function Hero({ text, layout }: HeroProps): ReactNode {
  const { hero, font } = layout;
  const priceLine = Math.floor(hero.priceSize * FIGURE_LINE);
  const changeLine = Math.floor(hero.changeSize * FIGURE_LINE);
  const changeRoom = hero.width - badgeWidth(text.venue, font.label);
  const ems = textWidth(text.changePct, 1) + 0.35 + textWidth(text.change, 0.6);
  const changeSize = Math.floor(Math.min(hero.changeSize, changeRoom / ems));
  const notes = text.notes.join(' · ');
  const notesSize = fitSize(notes, hero.width, font.label);

  return (
    <View accessible role="group" aria-label={[text.spoken, text.venue, ...text.notes].filter(Boolean).join(', ')}>
      <Name text={text} layout={layout} />
      <View style={styles.price}>
        <PriceCue code={text.code} price={text.value} />
        <Sized
          figure
          testID="stand-price"
          size={fitSize(text.price, hero.width, hero.priceSize)}
          line={priceLine}
          tone={priceTone(text)}
        >
          {text.price}
        </Sized>
      </View>
      <View style={[shared.row, { height: changeLine }]}>
        <View style={[shared.row, shared.baseline, { gap: changeSize * 0.35 }]}>
          <Sized figure testID="stand-change" size={changeSize} line={changeLine} tone={text.tone}>
            {text.changePct}
          </Sized>
          <Sized figure size={Math.floor(changeSize * 0.6)} tone={text.tone}>
            {text.change}
          </Sized>
        </View>
        {text.venue && <Badge label={text.venue} fontSize={font.label} />}
      </View>
      <View style={{ height: lineHeight(font.label) }}>
        <Sized size={notesSize < 9 ? font.label : notesSize} tone="secondary">
          {notesSize < 9 ? text.notes[0] : notes}
        </Sized>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ price: { alignSelf: 'flex-start' } });
