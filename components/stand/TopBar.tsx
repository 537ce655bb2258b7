import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarketStrip } from '@/components/indices/MarketStrip';
import { IconButton } from '@/components/ui/Button';
import { QuoteBadges } from '@/components/ui/QuoteBadges';
import { size } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import type { Cycle } from '@/hooks/useCycle';
import { commonMessages } from '@/locales/common';
import { standMessages } from '@/locales/stand';
import type { QuoteText } from '@/presenters/quote';
import type { StandFrame } from '@/presenters/standLayout';
import { fitSize } from '@/presenters/textFit';

import { Sized } from './Sized';
import { shared } from './styles';

/** A tick changes none of the controls. */
export const Control = memo(IconButton);

/** Lines an icon, rather than its target, up with the margin. */
export const OUTDENT = 12;

interface TopBarProps {
  text: QuoteText;
  cycle: Cycle;
  frame: StandFrame;
  isBoard: boolean;
  /** Absent with one stock, which needs no board. */
  onSwitch: (() => void) | undefined;
  onClose: () => void;
}

export function StepButton({
  cycle,
  isBoard,
  to,
}: Pick<TopBarProps, 'cycle' | 'isBoard'> & { to: 'previous' | 'next' }): ReactNode {
  const label = useMessages(standMessages)[to][isBoard ? 'page' : 'stock'];
  const icon = to === 'next' ? 'angle-right' : 'angle-left';
  return cycle.count > 1 && <Control repeats icon={icon} label={label} onPress={cycle[to]} />;
}

/** Session and time, the market where it fits, then the controls. The step buttons are here only on a wide screen. */
export function TopBar({ text, cycle, frame, isBoard, onSwitch, onClose }: TopBarProps): ReactNode {
  const [t, common] = [useMessages(standMessages), useMessages(commonMessages)];
  const { width, font, topHeight, topStripWidth } = frame;
  const isWide = frame.shape === 'wide';
  const room = width - topStripWidth - (isWide ? 5 : 3) * size.target - (text.delayed ? 32 : 12);
  const status = text.sessionLabel + (text.delayed ? common.delayed : '');
  // The seconds are the first to go.
  const time = fitSize(status + text.time, room, font.label) < font.label ? text.time.replace(/:\d\d$/, '') : text.time;
  const fontSize = fitSize(status + time, room, font.label + 1);
  return (
    <View style={[styles.bar, { height: topHeight }]}>
      <View style={[shared.row, shared.fill, styles.status]}>
        <QuoteBadges quote={text} fontSize={fontSize} />
        <Sized figure testID="stand-time" size={fontSize} tone={text.delayed ? 'caution' : 'secondary'}>
          {time}
        </Sized>
      </View>
      {topStripWidth > 0 && (
        <View style={{ width: topStripWidth }}>
          <MarketStrip width={topStripWidth} labelSize={font.label} valueSize={font.value} />
        </View>
      )}
      {isWide && <StepButton cycle={cycle} isBoard={isBoard} to="previous" />}
      {cycle.count > 1 && (
        <Control
          icon={cycle.paused ? 'play' : 'pause'}
          tone={cycle.paused ? 'caution' : 'secondary'}
          label={cycle.paused ? t.resume : t.pause}
          onPress={cycle.togglePause}
        />
      )}
      {isWide && <StepButton cycle={cycle} isBoard={isBoard} to="next" />}
      {onSwitch && (
        <Control
          icon={isBoard ? 'square-o' : 'th-large'}
          label={isBoard ? t.showOne : t.showBoard}
          onPress={onSwitch}
        />
      )}
      <Control icon="close" label={common.close} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginRight: -OUTDENT },
  status: { gap: 6 },
});
