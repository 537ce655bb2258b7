import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radius, size, space, typeScale } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import type { AlertKind } from '@/domain/alerts';
import { useThresholdInput } from '@/hooks/useThresholdInput';
import { figureFont } from '@/integrations/device/figureFont';
import { alertMessages } from '@/locales/alerts';
import { settingsMessages } from '@/locales/settings';

import { controlStyles } from './controlStyles';

/** The verdict stands beside the field, where the keyboard cannot cover it. */
export function ThresholdField({ kind }: { kind: AlertKind }): ReactNode {
  const t = useMessages(settingsMessages).alerts;
  const name = useMessages(alertMessages).name[kind];
  const { text, threshold, problem, saved, type, finish } = useThresholdInput(kind);
  return (
    <View style={controlStyles.row}>
      <View style={controlStyles.name}>
        <AppText>{name}</AppText>
        {(problem || saved) && (
          <AppText role="alert" variant="caption" tone={problem ? 'caution' : 'accent'}>
            {problem ? `${t.problem[problem]} ${t.kept(threshold)}` : t.saved}
          </AppText>
        )}
      </View>
      <View style={[controlStyles.box, problem && styles.refused]}>
        <TextInput
          aria-label={t.field(name)}
          value={text}
          onChangeText={type}
          onBlur={finish}
          onSubmitEditing={finish}
          inputMode="decimal"
          enterKeyHint="done"
          keyboardAppearance="dark"
          selectionColor={colors.accent}
          selectTextOnFocus
          autoCorrect={false}
          maxFontSizeMultiplier={1.5}
          style={styles.input}
        />
        <AppText aria-hidden tone="secondary" maxFontSizeMultiplier={1.5} style={styles.unit}>
          %
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  refused: { borderColor: colors.caution },
  input: {
    ...figureFont,
    width: 3 * size.target,
    minHeight: size.target,
    paddingLeft: space.small,
    paddingRight: 34,
    borderRadius: radius.input,
    color: colors.text,
    fontSize: typeScale.heading.fontSize,
    textAlign: 'right',
  },
  unit: { position: 'absolute', right: space.card, pointerEvents: 'none' },
});
