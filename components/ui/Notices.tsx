import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { size, space } from '@/constants/theme';
import { SECOND } from '@/domain/time';
import { useValue } from '@/hooks/useValue';
import { useVisible } from '@/hooks/useVisible';
import { endNotice, passingNotices, type PassingNotice } from '@/services/app/notices';

import { Notice } from './Notice';
import { StorageNotices } from './StorageNotices';

/** Earlier ones wait, and show again as these go, so that no Undo is lost. */
const MOST_AT_ONCE = 3;
const TIME_TO_ACT = 8 * SECOND;
const timeToRead = (text: string): number => 3 * SECOND + 60 * text.length;

function Passing({ notice }: { notice: PassingNotice }): ReactNode {
  const { subject, text, action } = notice;

  useEffect(() => {
    const timer = setTimeout(() => endNotice(notice.subject), notice.action ? TIME_TO_ACT : timeToRead(notice.text));
    return () => clearTimeout(timer);
  }, [notice]);

  function onPress(): void {
    endNotice(subject);
    action?.onPress();
  }

  return <Notice tone="secondary" text={text} action={action && { label: action.label, onPress }} />;
}

interface NoticesProps {
  /** The height of what it floats above. */
  bottom: number;
  onHeight?: (height: number) => void;
  children?: ReactNode;
}

/** Every notice of a screen. They float at its foot, above the keyboard, so that none moves what is under a finger. */
export function Notices({ bottom, onHeight, children }: NoticesProps): ReactNode {
  const passing = useValue(passingNotices).slice(-MOST_AT_ONCE);
  const visible = useVisible();
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View
        style={[styles.stack, { marginBottom: bottom + space.small }]}
        onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}
      >
        {visible && passing.reverse().map((notice) => <Passing key={notice.subject} notice={notice} />)}
        <StorageNotices />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  stack: {
    width: '100%',
    maxWidth: size.column,
    paddingHorizontal: space.card,
    gap: space.tight,
    pointerEvents: 'box-none',
  },
});
