import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { colors, radius, size, space, typeScale } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { searchMessages } from '@/locales/search';
import { textWidth } from '@/presenters/textFit';

const MOST_LINES = 3;

export function SearchField({ value, onChange }: { value: string; onChange: (text: string) => void }): ReactNode {
  const t = useMessages(searchMessages);
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const room = Math.min(useWindowDimensions().width, size.column) - 2 * (space.gutter + size.target);
  const lines = value
    .trim()
    .split('\n', MOST_LINES)
    .reduce((sum, line) => sum + 1 + Math.floor(textWidth(line, typeScale.heading.fontSize) / room), 0);
  const clear = (): void => {
    onChange('');
    input.current?.focus();
  };

  return (
    <View style={[styles.field, focused && styles.focused]}>
      <Icon name="search" size={16} />
      <TextInput
        ref={input}
        aria-label={t.field}
        placeholder={t.placeholder}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        // A one-line field would drop the line breaks of a pasted list.
        multiline
        numberOfLines={Math.min(MOST_LINES, lines)}
        submitBehavior="blurAndSubmit"
        blurOnSubmit
        autoFocus={value === ''}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.5}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accent}
        style={styles.input}
      />
      {value !== '' && <IconButton icon="times-circle" label={t.clear} onPress={clear} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingLeft: space.card,
    backgroundColor: colors.inset,
    borderColor: colors.rule,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  // The field's border shows the focus, in place of the browser's ring around the text.
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    maxHeight: 2 * size.target,
    paddingVertical: (size.target - typeScale.heading.lineHeight) / 2,
    lineHeight: typeScale.heading.lineHeight,
    color: colors.text,
    fontSize: typeScale.heading.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
