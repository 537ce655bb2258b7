import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useMessages } from '@/contexts/language';
import { WIDGET_ROWS, type WidgetSize } from '@/domain/widgets';
import { useValue } from '@/hooks/useValue';
import { widgetMessages } from '@/locales/widgets';
import { chooseStocks, widgetChoices } from '@/services/widgets/choices';

import { StockPicker } from './StockPicker';

const SIZES = Object.keys(WIDGET_ROWS) as WidgetSize[];

/** iOS chooses here, by size: expo-widgets can offer only options that are fixed when the app is built. */
export function WidgetSetting(): ReactNode {
  const t = useMessages(widgetMessages);
  const choices = useValue(widgetChoices);
  return (
    <Card title={t.title}>
      <AppText tone="secondary">{Platform.select(t.about)}</AppText>
      {Platform.OS === 'ios' && (
        <View>
          {SIZES.map((size) => (
            <StockPicker
              key={size}
              label={t.sizes[size]}
              most={WIDGET_ROWS[size]}
              codes={choices[size] ?? []}
              onChange={(codes) => chooseStocks(size, codes)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
