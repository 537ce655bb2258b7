import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { TICK_LENGTH, type Frame, type Tick } from '@/domain/chart';

import { ChartLabel } from './ChartLabel';

export function DateAxis({ ticks, floor, frame }: { ticks: Tick[]; floor: number; frame: Frame }): ReactNode {
  return (
    <>
      <View style={[styles.rule, { top: floor }]} />
      {ticks.map(({ x, text, box }, index) => (
        <Fragment key={index}>
          <View style={[styles.tick, { top: floor, left: x - 0.5 }]} />
          <ChartLabel box={box} frame={frame}>
            {text}
          </ChartLabel>
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
  tick: { position: 'absolute', width: 1, height: TICK_LENGTH, backgroundColor: colors.rule },
});
