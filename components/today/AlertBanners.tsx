import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AllowNotifications } from '@/components/overview/AllowNotifications';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { colors, space } from '@/constants/theme';
import { useLanguage, useMessages } from '@/contexts/language';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useNow } from '@/hooks/useNow';
import { useValue } from '@/hooks/useValue';
import { alertMessages } from '@/locales/alerts';
import { presentAlert } from '@/presenters/alert';
import { closeBanner } from '@/services/alerts/banners';
import { waitingAlerts } from '@/services/alerts/waiting';

/** The alerts that no notification carried. */
export function AlertBanners(): ReactNode {
  const t = useMessages(alertMessages);
  const language = useLanguage();
  const now = useNow();
  const { permission, allow } = useNotificationPermission();
  const alerts = useValue(waitingAlerts);
  if (alerts.length === 0) return null;

  return (
    <Card style={styles.card}>
      {alerts.map((alert) => {
        const { id, title, body } = presentAlert(alert, now, language);
        return (
          <View key={id + alert.firedAt} testID="alert-banner" role="alert" style={styles.alert}>
            <Icon name="bell" size={18} tone="caution" />
            <View accessible style={styles.text}>
              <AppText variant="heading">{title}</AppText>
              <AppText variant="caption">{body}</AppText>
            </View>
            <IconButton icon="close" label={t.close(title)} onPress={() => closeBanner(alert)} style={styles.close} />
          </View>
        );
      })}
      {/* Someone who has refused is not asked again here. */}
      {permission === 'ASKABLE' && <AllowNotifications permission={permission} allow={allow} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.cautionWash, borderColor: colors.cautionOutline, paddingVertical: space.gap },
  alert: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  text: { flex: 1 },
  close: { marginHorizontal: -space.gap },
});
