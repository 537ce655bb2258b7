import type { Language } from '@/domain/contract';

/** Screen readers pick their voice from it. */
export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}
