import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';

import type { Language } from '@/domain/contract';
import { useValue } from '@/hooks/useValue';
import { declareLanguage } from '@/integrations/device/page';
import type { Messages } from '@/locales/define';
import { languageFor, languagePreference } from '@/services/app/languagePreference';

const LanguageContext = createContext<Language>(languageFor('system'));

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const choice = useValue(languagePreference);
  const language = useMemo(() => languageFor(choice), [choice]);
  useEffect(() => declareLanguage(language), [language]);
  return <LanguageContext value={language}>{children}</LanguageContext>;
}

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useMessages<Entries>(messages: Messages<Entries>): Entries {
  return messages[useLanguage()];
}
