import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Figure } from '@/components/ui/AppText';
import { Badge, type BadgeTone } from '@/components/ui/Badge';
import { space, type TextVariant } from '@/constants/theme';
import type { SeriesStatus } from '@/domain/chart';
import type { LineText, MoveText, StampText } from '@/presenters/series';

import type { Cursor } from './cursor';
import { useCursorIndex } from './useCursorIndex';
import { LARGEST_TEXT } from './useFrame';

export interface SeriesProps {
  line: LineText;
  stamp: StampText;
  cursor: Cursor;
}

const BADGE_TONES: Partial<Record<SeriesStatus, BadgeTone>> = { OPEN: 'accent', DELAYED: 'caution' };
const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: LARGEST_TEXT };

/** The last value or, while the chart is being read, that day's. It sits above the chart, clear of the finger. */
export function SeriesHeadline({ line, stamp, cursor }: SeriesProps): ReactNode {
  const last = line.points.length - 1;
  const index = useCursorIndex(cursor, line.points.length) ?? last;
  const day = line.read(index);
  const latest = index === last;
  const delayed = latest && stamp.status === 'DELAYED';

  return (
    <View accessible testID="series-headline">
      <View style={styles.titles}>
        <AppText variant="label" {...oneLine}>
          {line.name}
        </AppText>
        <AppText
          variant="caption"
          tone={latest ? 'secondary' : 'text'}
          {...oneLine}
          adjustsFontSizeToFit
          style={styles.time}
        >
          {latest ? stamp.time : day.day}
        </AppText>
        {latest && stamp.statusLabel !== null && (
          <Badge label={stamp.statusLabel} tone={BADGE_TONES[stamp.status]} fontSize={11} />
        )}
      </View>
      <View style={styles.figures}>
        <Figure variant="hero" tone={delayed ? 'flat' : 'text'} {...oneLine}>
          {day.value}
        </Figure>
        {line.unit !== null && <Aside text={line.unit} />}
      </View>
      {/* It keeps its room while an earlier day is read, so that the chart stays under the finger. */}
      <View style={!latest && styles.unseen} aria-hidden={!latest}>
        <Move move={line.dayMove} variant="large" label={stamp.day} delayed={delayed} />
      </View>
      <Move move={day} variant="body" label={day.since} delayed={delayed} />
    </View>
  );
}

interface MoveProps {
  move: MoveText;
  variant: TextVariant;
  label: string;
  delayed: boolean;
}

function Move({ move: { change, changePct, direction }, variant, label, delayed }: MoveProps): ReactNode {
  return (
    <View style={styles.figures}>
      {[...new Set([change, changePct])].map((figure, place) => (
        <Figure
          key={place}
          variant={variant}
          tone={delayed ? 'flat' : direction}
          {...oneLine}
          maxFontSizeMultiplier={1.15}
        >
          {figure}
        </Figure>
      ))}
      <Aside text={label} />
    </View>
  );
}

function Aside({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" tone="secondary" {...oneLine} adjustsFontSizeToFit style={styles.aside}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // As high as the badge, so that nothing moves when that comes or goes.
  titles: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 20, marginBottom: space.tight },
  time: { flex: 1, fontVariant: ['tabular-nums'] },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  unseen: { opacity: 0 },
  aside: { flexShrink: 1 },
});
