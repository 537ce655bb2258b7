import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import type { Cycle } from '@/hooks/useCycle';
import { commonMessages } from '@/locales/common';
import { standMessages } from '@/locales/stand';
import type { StandFrame } from '@/presenters/standLayout';
import { fitSize, lineHeight } from '@/presenters/textFit';

import { Sized } from './Sized';
import { shared } from './styles';
import { OUTDENT, StepButton } from './TopBar';

export function WarningBar({ text, frame: { width, font, gap } }: { text: string; frame: StandFrame }): ReactNode {
  return (
    <View role="alert" style={[styles.warning, { marginTop: gap }]}>
      <Sized variant="label" tone="caution" size={fitSize(text, width, font.label)} line={lineHeight(font.label)}>
        {text}
      </Sized>
    </View>
  );
}

interface FooterProps {
  cycle: Cycle;
  frame: StandFrame;
  isBoard: boolean;
  isSample: boolean;
  nextName: string;
  /** Beside the small print, on a wide screen. */
  children: ReactNode;
}

/** Where the cycle stands, over the small print. */
export function Footer({ cycle, frame, isBoard, isSample, nextName, children }: FooterProps): ReactNode {
  const [t, { referenceOnly, sampleData }] = [useMessages(standMessages), useMessages(commonMessages)];
  const { width, font, gap, footHeight } = frame;
  const isWide = frame.shape === 'wide';
  const room = isWide ? Math.max(300, width * 0.45) : width - 2 * (size.target - OUTDENT);
  const printSize = fitSize(isSample ? `${sampleData}  ${referenceOnly}` : referenceOnly, room * 1.1, font.label - 1);
  const status = cycle.paused ? t.paused : t.upNext(nextName);

  return (
    <View style={[styles.bar, !isWide && styles.outdented, { height: footHeight, marginTop: gap }]}>
      {isWide ? (
        <View style={styles.aside}>{children}</View>
      ) : (
        <StepButton cycle={cycle} isBoard={isBoard} to="previous" />
      )}
      <View style={isWide ? styles.right : styles.centred}>
        {cycle.count > 1 && (
          // It may end in an ellipsis: the name is about to be shown in full.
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
        <View style={shared.row}>
          {isSample && (
            <Sized variant="label" size={printSize} tone="caution">
              {sampleData}
            </Sized>
          )}
          <Sized size={printSize} tone="secondary">
            {referenceOnly}
          </Sized>
        </View>
      </View>
      {!isWide && <StepButton cycle={cycle} isBoard={isBoard} to="next" />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  outdented: { marginHorizontal: -OUTDENT },
  aside: { flex: 1, marginRight: space.gutter },
  right: { alignItems: 'flex-end' },
  centred: { flex: 1, alignItems: 'center' },
  warning: { alignItems: 'center', borderRadius: radius.badge, backgroundColor: colors.cautionWash },
});
