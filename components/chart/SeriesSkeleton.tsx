import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonBar } from '@/components/ui/Placeholder';
import { colors, radius, space } from '@/constants/theme';

/** The hero card's shapes. The plot is a plain block: a made-up line could be taken for the market's. */
export function SeriesSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBar width={150} height={14} />
      <SkeletonBar width={170} height={34} />
      <SkeletonBar width={210} height={16} />
      <View style={styles.plot} />
      <View style={styles.dates}>
        {[0, 1, 2, 3].map((index) => (
          <SkeletonBar key={index} width={32} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  plot: {
    flexGrow: 1,
    minHeight: 190,
    marginTop: space.small,
    borderRadius: radius.input,
    backgroundColor: colors.pressed,
  },
  dates: { flexDirection: 'row', justifyContent: 'space-around' },
});
