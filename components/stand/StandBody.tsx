import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LadderText } from '@/presenters/ladder';
import type { StandText } from '@/presenters/stand';
import type { StandLayout } from '@/presenters/standLayout';

import { Hero } from './Hero';
import { Ladder } from './Ladder';
import { Stats } from './Stats';
import { shared } from './styles';
import { YearBar } from './YearBar';

interface StandBodyProps {
  text: StandText;
  ladder: LadderText;
  flags: string[];
  layout: StandLayout;
}

/** One stock. Portrait stacks it; landscape sets the price beside the ladder, over one row of figures. */
export function StandBody({ text, ladder, flags, layout }: StandBodyProps): ReactNode {
  const { landscape, heroWidth, sideWidth, gap } = layout;
  return (
    <View style={[shared.fill, { gap: landscape ? gap / 2 : gap }]}>
      <View style={[shared.fill, landscape ? styles.beside : { gap: gap * 2 }]}>
        <View style={[styles.hero, { width: heroWidth }]}>
          <Hero text={text} flags={flags} layout={layout} />
        </View>
        <View style={[landscape ? { width: sideWidth } : shared.fill, { gap: landscape ? gap / 2 : gap }]}>
          <Ladder ladder={ladder} text={text} layout={layout} />
          <YearBar text={text} layout={layout} />
        </View>
      </View>
      <Stats text={text} layout={layout} />
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', justifyContent: 'space-between' },
  hero: { justifyContent: 'center' },
});
