import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, badgeHeight } from '@/components/ui/Badge';
import { space } from '@/constants/theme';
import type { StandText } from '@/presenters/stand';
import { LINE_HEIGHT, PRICE_LINE_HEIGHT, type StandLayout } from '@/presenters/standLayout';
import { fitSize } from '@/presenters/textFit';

import { PriceCue } from './PriceCue';
import { Sized } from './Sized';
import { shared } from './styles';

interface HeroProps {
  text: StandText;
  /** Cautions about this stock or its data. */
  flags: string[];
  layout: StandLayout;
}

/** Name, price and change. Each line keeps its height from stock to stock, so nothing jumps as they cycle. */
export function Hero({ text, flags, layout: { heroWidth, nameBox, font } }: HeroProps): ReactNode {
  const oneLine = fitSize(text.name, heroWidth, font.name);
  // A name that would shrink past this takes two lines in the same box instead.
  const twoLines = Math.floor(nameBox / 2.4);
  const priceSize = fitSize(text.price, heroWidth, font.price);
  const venueWidth = text.venue ? font.label * 2.4 + 24 : 0;
  const changeSize = fitSize(`${text.change}  ${text.changePct}`, heroWidth - venueWidth - space.small, font.change);

  return (
    <View
      accessible
      role="group"
      aria-label={[text.spoken, text.venue, ...flags, ...text.notes].filter(Boolean).join(', ')}
    >
      <View style={[styles.nameBox, { height: nameBox }]}>
        <Sized
          testID="stand-name"
          variant="title"
          size={Math.max(oneLine, twoLines)}
          numberOfLines={oneLine < twoLines ? 2 : 1}
          style={oneLine < twoLines && { lineHeight: nameBox / 2 }}
        >
          {text.name}
        </Sized>
      </View>
      <View style={[shared.row, styles.wrap, { minHeight: badgeHeight(font.label) }]}>
        <Sized figure size={font.label} tone="secondary">
          {text.code}
        </Sized>
        {[text.statusLabel, ...flags].map(
          (flag) => flag && <Badge key={flag} label={flag} tone="caution" fontSize={font.label} />,
        )}
      </View>
      <View style={[styles.priceBox, { height: Math.round(font.price * PRICE_LINE_HEIGHT) }]}>
        <PriceCue code={text.code} price={text.value} />
        <Sized
          figure
          testID="stand-price"
          size={priceSize}
          tone={text.delayed ? 'secondary' : text.tone === 'flat' ? 'text' : text.tone}
          style={{ lineHeight: Math.round(font.price * PRICE_LINE_HEIGHT) }}
        >
          {text.price}
        </Sized>
      </View>
      <View style={[shared.row, { height: Math.round(font.change * LINE_HEIGHT) }]}>
        <Sized figure size={changeSize} tone={text.tone} style={{ marginRight: changeSize * 0.2 }}>
          {text.change}
        </Sized>
        <Sized figure size={changeSize} tone={text.tone}>
          {text.changePct}
        </Sized>
        {text.venue && <Badge label={text.venue} fontSize={font.label} />}
      </View>
      <View style={[shared.row, styles.wrap, styles.notes]}>
        {text.notes.map((note) => (
          <Sized key={note} size={font.label} tone="secondary">
            {note}
          </Sized>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  nameBox: { justifyContent: 'flex-end' },
  wrap: { flexWrap: 'wrap', rowGap: 0 },
  priceBox: { alignSelf: 'flex-start' },
  notes: { columnGap: 12 },
});
