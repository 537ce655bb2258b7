import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Sized } from '@/components/stand/Sized';
import { space } from '@/constants/theme';
import { useLanguage } from '@/contexts/language';
import { useIndices } from '@/hooks/useIndices';
import { presentIndex } from '@/presenters/indices';
import { fitSize, lineHeight } from '@/presenters/textFit';

const SYMBOLS = ['KOSPI', 'KOSDAQ', 'USDKRW'] as const;

interface MarketStripProps {
  /** Of the three cells together, inside any padding. Text shrinks to fit it. */
  width: number;
  /** The largest font sizes. The strip is one line of each high, whatever it shows. */
  labelSize: number;
  valueSize: number;
  style?: StyleProp<ViewStyle>;
}

/** KOSPI, KOSDAQ and won per dollar. A late one gives up its change for its time. Absent on a relay that lacks them. */
export const MarketStrip = memo(function MarketStrip(props: MarketStripProps): ReactNode {
  const { width, labelSize, valueSize, style } = props;
  const language = useLanguage();
  const { indices, now, failure } = useIndices();
  if (failure === 'NOT_OFFERED') return null;

  const texts = SYMBOLS.map((symbol) => presentIndex(symbol, indices[symbol], now, language));
  const heads = texts.map(({ age, value, changePct }) => ({ CURRENT: changePct, LATE: value, GONE: '' })[age.state]);
  const cell = width / SYMBOLS.length;
  const headSize = fitSize(texts.map(({ name }, at) => name + heads[at]).join(''), width - 3 * space.small, labelSize);
  const figureSize = Math.min(
    ...texts.map(({ value, day }) => fitSize(value, cell - space.small - (day ? headSize * 2.8 : 0), valueSize)),
  );
  const [upper, lower] = [{ height: lineHeight(labelSize) }, { height: lineHeight(valueSize) }];

  return (
    <View testID="market-strip" style={[styles.strip, style]}>
      {texts.map(({ name, value, tone, day, age, spoken }, at) => (
        <View key={name} accessible role="group" aria-label={spoken} style={styles.cell}>
          <View style={[styles.line, upper]}>
            <Sized size={headSize} tone="secondary">
              {name}
            </Sized>
            <Sized figure size={headSize} tone={tone}>
              {heads[at]}
            </Sized>
          </View>
          <View style={[styles.line, lower]}>
            {age.state === 'LATE' ? (
              <Sized variant="label" size={fitSize(age.note ?? '', cell, labelSize)} tone="caution">
                {age.note}
              </Sized>
            ) : (
              <>
                <Sized figure size={figureSize}>
                  {value}
                </Sized>
                {day && (
                  <Sized size={headSize} tone="secondary">
                    {day}
                  </Sized>
                )}
              </>
            )}
          </View>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  cell: { flexGrow: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
});
