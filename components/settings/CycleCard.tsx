import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useMessages } from '@/contexts/language';
import { clamp } from '@/domain/numbers';
import { useValue } from '@/hooks/useValue';
import { haptics } from '@/integrations/device/haptics';
import { settingsMessages } from '@/locales/settings';
import { CYCLE_SECONDS, cyclePreference } from '@/services/stand/cyclePreference';

import { controlStyles } from './controlStyles';

const { min, max, step } = CYCLE_SECONDS;

function changeBy(seconds: number): void {
  haptics.tick();
  void cyclePreference.set(clamp(cyclePreference.get() + seconds, min, max));
}

export function CycleCard(): ReactNode {
  const t = useMessages(settingsMessages).cycle;
  const seconds = useValue(cyclePreference);
  return (
    <Card title={t.title}>
      <View style={controlStyles.row}>
        <AppText style={controlStyles.name}>{t.label}</AppText>
        <View style={controlStyles.box}>
          <IconButton
            repeats
            icon="minus"
            tone="accent"
            label={t.shorter}
            disabled={seconds <= min}
            onPress={() => changeBy(-step)}
          />
          <AppText variant="heading" aria-live="polite" style={styles.value}>
            {t.seconds(seconds)}
          </AppText>
          <IconButton
            repeats
            icon="plus"
            tone="accent"
            label={t.longer}
            disabled={seconds >= max}
            onPress={() => changeBy(step)}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 44, textAlign: 'center' } });
