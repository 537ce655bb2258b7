import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText, Figure } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Placeholder } from '@/components/ui/Placeholder';
import { space } from '@/constants/theme';
import { useLanguage, useMessages } from '@/contexts/language';
import type { SeriesState } from '@/hooks/useSeries';
import { chartMessages } from '@/locales/chart';
import { presentLine, presentStamp } from '@/presenters/series';
import type { ChartChoice } from '@/services/charts/choice';

import { createCursor, type Cursor } from './cursor';
import { Baseline, LineChart } from './LineChart';
import { SeriesHeadline } from './SeriesHeadline';
import { SeriesSkeleton } from './SeriesSkeleton';

/** A cursor that starts at rest on each chart, and keeps its place through a refresh. */
function useCursorFor(choice: string): Cursor {
  const [held, setHeld] = useState(() => ({ choice, cursor: createCursor() }));
  if (held.choice !== choice) setHeld({ choice, cursor: createCursor() });
  return held.cursor;
}

/** The hero card. It stays mounted from chart to chart, so a switch is drawn in one frame, with no new layout. */
export function SeriesCard({
  state,
  choice,
  name,
}: {
  state: SeriesState;
  choice: ChartChoice;
  name?: string;
}): ReactNode {
  const t = useMessages(chartMessages);
  const language = useLanguage();
  const cursor = useCursorFor(`${choice.symbol} ${choice.period}`);
  const series = state.reply?.data;
  const line = useMemo(
    () => series && presentLine(series, choice.period, language, name),
    [series, choice.period, language, name],
  );

  if (!series || !line) {
    return (
      <Card style={styles.card}>
        {series ? (
          <EmptyState icon="line-chart" title={t.noPoints} hint={t.noPointsHint} />
        ) : (
          <Placeholder state={state} skeleton={<SeriesSkeleton />} />
        )}
      </Card>
    );
  }

  const stamp = presentStamp(series, state.status, state.now, language);
  return (
    <Card referenceOnly style={styles.card}>
      <SeriesHeadline line={line} stamp={stamp} cursor={cursor} />
      <LineChart line={line} stamp={stamp} cursor={cursor} />
      <View style={styles.legend}>
        <View style={styles.key}>
          <Svg aria-hidden width={KEY_WIDTH} height={2}>
            <Baseline y={1} width={KEY_WIDTH} />
          </Svg>
          <AppText variant="caption" tone="secondary">
            {t.start}
          </AppText>
          <Figure variant="caption" tone="secondary">
            {line.start}
          </Figure>
        </View>
        <AppText variant="caption" tone="secondary">
          {line.basis}
        </AppText>
      </View>
    </Card>
  );
}

const KEY_WIDTH = 17;

const styles = StyleSheet.create({
  card: { flexGrow: 1, maxHeight: 720 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.small,
    marginBottom: -6,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
});
