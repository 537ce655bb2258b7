import type { Language } from '@/domain/contract';

/** Only a web page has a language to declare; see `page.web.ts`. */
export function declareLanguage(_language: Language): void {}
