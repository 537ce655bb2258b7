import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { QuoteBadges } from '@/components/ui/QuoteBadges';
import { colors, radius, size, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import type { Cycle } from '@/hooks/useCycle';
import { commonMessages } from '@/locales/common';
import { quoteMessages } from '@/locales/quote';
import { standMessages } from '@/locales/stand';
import type { StandText } from '@/presenters/stand';
import type { StandLayout } from '@/presenters/standLayout';
import { fitSize } from '@/presenters/textFit';

import { Sized } from './Sized';
import { shared } from './styles';

interface BarProps {
  cycle: Cycle;
  layout: StandLayout;
}

function StepButton({ cycle, step }: { cycle: Cycle; step: 1 | -1 }): ReactNode {
  const t = useMessages(standMessages);
  const forward = step === 1;
  return (
    cycle.count > 1 && (
      <IconButton
        icon={forward ? 'angle-right' : 'angle-left'}
        label={forward ? t.next : t.previous}
        onPress={() => cycle.move(step)}
      />
    )
  );
}

export function CloseButton({ onClose }: { onClose: () => void }): ReactNode {
  return <IconButton icon="close" label={useMessages(commonMessages).close} onPress={onClose} />;
}

/** Session and time, then the controls. The step buttons are here in landscape and at the foot in portrait. */
export function TopBar({
  text,
  cycle,
  layout,
  onClose,
}: BarProps & { text: StandText; onClose: () => void }): ReactNode {
  const t = useMessages(standMessages);
  const { delayed } = useMessages(quoteMessages);
  const { landscape, width, font } = layout;
  const room = width - (landscape ? 4 : 2) * size.target - (text.delayed ? 28 : 8);
  const fontSize = fitSize(`${text.sessionLabel}${text.delayed ? delayed : ''}${text.time}`, room, font.label + 1);
  return (
    <View style={[styles.bar, styles.outdentRight]}>
      <View style={[shared.row, shared.fill, styles.status]}>
        <QuoteBadges quote={text} fontSize={fontSize} />
        <Sized figure testID="stand-time" size={fontSize} tone={text.delayed ? 'caution' : 'secondary'}>
          {text.time}
        </Sized>
      </View>
      {landscape && <StepButton cycle={cycle} step={-1} />}
      {cycle.count > 1 && (
        <IconButton
          icon={cycle.paused ? 'play' : 'pause'}
          tone={cycle.paused ? 'caution' : 'secondary'}
          label={cycle.paused ? t.resume : t.pause}
          onPress={cycle.togglePause}
        />
      )}
      {landscape && <StepButton cycle={cycle} step={1} />}
      <CloseButton onClose={onClose} />
    </View>
  );
}

export function WarningBar({ text, layout: { width, font } }: { text: string; layout: StandLayout }): ReactNode {
  return (
    <View role="alert" style={styles.warning}>
      <Sized variant="label" tone="caution" size={fitSize(text, width - space.small, font.label)}>
        {text}
      </Sized>
    </View>
  );
}

export function Footer({ cycle, nextName, layout }: BarProps & { nextName: string }): ReactNode {
  const t = useMessages(standMessages);
  const { referenceOnly } = useMessages(commonMessages);
  const { landscape, width, font } = layout;
  const room = landscape ? width / 2 - space.small : width - 2 * size.target + 24;
  const status = cycle.paused ? t.paused : t.upNext(nextName);
  const lines = (
    <>
      {cycle.count > 1 && (
        // The one text that may end in an ellipsis: the name is about to be shown in full.
        <Sized
          testID="stand-next"
          variant="label"
          size={font.label}
          tone={cycle.paused ? 'caution' : 'secondary'}
          style={{ maxWidth: room }}
        >
          {`${cycle.index + 1}/${cycle.count} · ${status}`}
        </Sized>
      )}
      <Sized size={fitSize(referenceOnly, room * 1.08, font.label * 0.92)} tone="secondary">
        {referenceOnly}
      </Sized>
    </>
  );
  if (landscape) return <View style={[shared.spread, styles.reversed]}>{lines}</View>;
  return (
    <View style={[styles.bar, styles.outdentLeft, styles.outdentRight]}>
      <StepButton cycle={cycle} step={-1} />
      <View style={[shared.fill, styles.centred]}>{lines}</View>
      <StepButton cycle={cycle} step={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: size.target },
  // Lines the icons, rather than their targets, up with the margin.
  outdentLeft: { marginLeft: -12 },
  outdentRight: { marginRight: -12 },
  status: { gap: 6 },
  warning: {
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: radius.badge,
    backgroundColor: colors.cautionWash,
  },
  centred: { alignItems: 'center' },
  reversed: { flexDirection: 'row-reverse', alignItems: 'center' },
});
