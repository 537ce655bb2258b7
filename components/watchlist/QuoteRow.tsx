import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Figure } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { QuoteBadges } from '@/components/ui/QuoteBadges';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import type { QuoteText } from '@/presenters/quote';
import {
  LINE_HEIGHT,
  MOST_SCALE,
  ROW_HEIGHT,
  rowLayout,
  type Box,
  type WatchlistLayout,
} from '@/presenters/watchlistLayout';

interface QuoteRowProps extends TouchableProps {
  row: QuoteText;
  layout: WatchlistLayout;
  drawLine?: (box: Box) => ReactNode;
  /** Delete lies over the figures, and half a price would be a wrong one. */
  covered?: boolean;
}

/** A name is never cut short, since two funds may differ only in their last word. */
export function QuoteRow({ row, layout, drawLine, covered, ...props }: QuoteRowProps): ReactNode {
  const { nameSize, line } = rowLayout(row.name, layout);
  return (
    <Touchable aria-label={row.spoken} {...props} style={styles.row}>
      <View style={styles.upper}>
        <AppText
          variant="heading"
          maxFontSizeMultiplier={MOST_SCALE.name}
          style={[styles.name, { fontSize: nameSize }]}
        >
          {row.name}
        </AppText>
        <Figure
          variant="large"
          tone={row.delayed ? 'secondary' : 'text'}
          maxFontSizeMultiplier={MOST_SCALE.figures}
          style={covered && styles.hidden}
        >
          {row.price}
        </Figure>
      </View>
      <View style={styles.lower}>
        <View style={styles.tags}>
          <Figure variant="caption" tone="secondary">
            {row.code}
          </Figure>
          <QuoteBadges quote={row} />
          {row.statusLabel !== null && <Badge label={row.statusLabel} tone="caution" />}
        </View>
        {line && (
          <View style={[line, line.height === LINE_HEIGHT.besideName && styles.raised]}>{drawLine?.(line)}</View>
        )}
        <View style={[styles.move, { minWidth: layout.figuresWidth }, covered && styles.hidden]}>
          <Figure variant="caption" tone={row.tone} maxFontSizeMultiplier={MOST_SCALE.figures}>
            {row.change}
          </Figure>
          <Figure variant="caption" maxFontSizeMultiplier={MOST_SCALE.figures} style={[styles.pill, styles[row.tone]]}>
            {row.changePct}
          </Figure>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: space.card,
    paddingVertical: space.gap,
  },
  upper: { flexDirection: 'row', alignItems: 'flex-end', gap: space.small },
  lower: { flexDirection: 'row', alignItems: 'flex-start', gap: space.small },
  name: { flex: 1 },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  raised: { marginTop: -LINE_HEIGHT.besideName / 2 - 2 },
  hidden: { opacity: 0 },
  move: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
  pill: {
    minWidth: 60,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.badge,
    overflow: 'hidden',
    textAlign: 'center',
  },
  up: { backgroundColor: colors.up, color: colors.onAccent },
  down: { backgroundColor: colors.down, color: colors.onAccent },
  flat: { backgroundColor: colors.border, color: colors.flat },
});
