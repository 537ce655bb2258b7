import * as z from 'zod/mini';

import { LANGUAGES, type Language } from '@/domain/contract';
import { deviceLanguage } from '@/integrations/device/language';
import { createStored } from '@/services/storage/stored';

const choiceSchema = z.enum(['system', ...LANGUAGES]);
export type LanguageChoice = z.infer<typeof choiceSchema>;

export const languagePreference = createStored<LanguageChoice>({
  key: 'language',
  version: 1,
  schema: choiceSchema,
  fallback: 'system',
  subject: 'settings',
});

export function languageFor(choice: LanguageChoice): Language {
  return choice === 'system' ? deviceLanguage() : choice;
}
