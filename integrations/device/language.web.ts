import type { Language } from '@/domain/contract';

/** expo-localization would load the browser's number and currency data first, a twentieth of the whole start. */
export function deviceLanguage(): Language {
  return /^ko\b/i.test(navigator.language) ? 'ko' : 'en';
}
