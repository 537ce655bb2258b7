import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import { useMessages } from '@/contexts/language';
import { LANGUAGES } from '@/domain/contract';
import { useValue } from '@/hooks/useValue';
import { settingsMessages } from '@/locales/settings';
import { languagePreference } from '@/services/app/languagePreference';

export function LanguageCard(): ReactNode {
  const t = useMessages(settingsMessages).language;
  return (
    <Card title={t.title}>
      <Segmented
        label={t.title}
        options={['system', ...LANGUAGES]}
        labels={t.choice}
        value={useValue(languagePreference)}
        onChange={(choice) => void languagePreference.set(choice)}
      />
    </Card>
  );
}
