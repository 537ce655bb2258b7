import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useLanguage, useMessages } from '@/contexts/language';
import { openPage } from '@/integrations/browser/openPage';
import { RELAY_URL } from '@/integrations/relay/address';
import { privacyMessages } from '@/locales/privacy';
import { showNotice } from '@/services/app/notices';

export function PrivacyLink(): ReactNode {
  const t = useMessages(privacyMessages);
  const url = `${RELAY_URL}/privacy?lang=${useLanguage()}`;
  const open = (): unknown => openPage(url).catch(() => showNotice({ subject: 'privacy', text: t.notOpened(url) }));
  return <Button kind="plain" role="link" label={t.title} onPress={open} />;
}
