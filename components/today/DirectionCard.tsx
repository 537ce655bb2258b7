import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hint, PercentRow } from '@/components/overview/FigureRow';
import { Meter } from '@/components/overview/Meter';
import { useChangeTone } from '@/components/overview/tone';
import { AppText, Figure } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colors, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import type { TodayBrief } from '@/domain/contract';
import { alertMessages } from '@/locales/alerts';
import { todayMessages } from '@/locales/today';
import { formatDay, formatSigned, MISSING } from '@/presenters/format';

const SIGNS = { UP: 1, FLAT: 0, DOWN: -1 };
const ARROWS = { UP: '▲ ', FLAT: '', DOWN: '▼ ' };
/** Between these the direction is Flat. */
const FLAT_BAND = [-20, 20];

export function DirectionCard({ brief }: { brief: TodayBrief }): ReactNode {
  const { direction: t, semi, usSession } = useMessages(todayMessages);
  const { name } = useMessages(alertMessages);
  const { direction, kospiScore, usDate } = brief;
  const tone = useChangeTone()(direction && SIGNS[direction]);
  return (
    <Card title={t.title} note={usDate ? usSession(formatDay(usDate)) : undefined} referenceOnly style={styles.card}>
      <View accessible style={styles.line}>
        <AppText variant="hero" tone={tone} maxFontSizeMultiplier={1.3}>
          {direction ? ARROWS[direction] + t.name[direction] : MISSING}
        </AppText>
        <View style={styles.line}>
          <Hint text={t.score} />
          <Figure variant="hero" tone={tone} maxFontSizeMultiplier={1.3}>
            {formatSigned(kospiScore)}
          </Figure>
        </View>
      </View>
      <View aria-hidden style={styles.scale}>
        <Meter value={kospiScore} min={-100} max={100} marks={FLAT_BAND} tone={tone} />
        <View style={styles.line}>
          {[-100, 0, 100].map((score) => (
            <Hint key={score} text={formatSigned(score)} />
          ))}
        </View>
      </View>
      {kospiScore === null && <AppText tone="secondary">{t.noScore}</AppText>}
      <PercentRow label={t.spx} hint={t.weight(40)} pct={brief.spxPct} />
      <PercentRow label={semi.sox} hint={t.weight(40)} pct={brief.semi.soxPct} />
      <PercentRow label={name.FX} hint={t.inverseWeight(20)} pct={brief.fxPct} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderColor: colors.accentOutline, padding: space.card - 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.small,
  },
  scale: { gap: space.tight },
});
