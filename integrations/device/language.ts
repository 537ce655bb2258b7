import { getLocales } from 'expo-localization';

import type { Language } from '@/domain/contract';

export function deviceLanguage(): Language {
  return getLocales()[0].languageCode === 'ko' ? 'ko' : 'en';
}
