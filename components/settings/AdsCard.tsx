import { useState, type ReactNode } from 'react';

import { Hint } from '@/components/overview/Hint';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useMessages } from '@/contexts/language';
import { useValue } from '@/hooks/useValue';
import { settingsMessages } from '@/locales/settings';
import { adsRemoved } from '@/services/ads/adsRemoved';
import { buyRemoveAds, restorePurchase, type PurchaseOutcome } from '@/services/ads/purchase';

const REQUESTS = { bought: buyRemoveAds, restored: restorePurchase };

interface Attempt {
  request: keyof typeof REQUESTS;
  /** Null while the store is answering. */
  outcome: PurchaseOutcome | null;
}

export function AdsCard(): ReactNode {
  const t = useMessages(settingsMessages).ads;
  const removed = useValue(adsRemoved);
  const [attempt, setAttempt] = useState<Attempt>();
  const busy = attempt?.outcome === null;

  async function send(request: Attempt['request']): Promise<void> {
    setAttempt({ request, outcome: null });
    setAttempt({ request, outcome: await REQUESTS[request]() });
  }

  return (
    <Card title={t.title}>
      <AppText tone={removed ? 'text' : 'secondary'}>{removed ? t.removed : t.offer}</AppText>
      {/* It stays once bought, so that Restore does not slide under the finger. */}
      <Button label={t.buy} disabled={busy || removed} onPress={() => send('bought')} />
      <Button kind="outline" label={t.restore} disabled={busy} onPress={() => send('restored')} />
      {attempt?.outcome && (
        <AppText role="alert" variant="label" tone={attempt.outcome === 'OWNED' ? 'accent' : 'caution'}>
          {t[attempt.request][attempt.outcome]}
        </AppText>
      )}
      <Hint text={t.noPayment} />
    </Card>
  );
}
