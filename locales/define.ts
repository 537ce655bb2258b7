import type { Language } from '@/domain/contract';

export type Messages<Entries> = Record<Language, Entries>;

/** Korean defines the keys and their parameters, so a missing or mismatched translation is a type error. */
export function defineMessages<Entries extends object>(ko: Entries, en: NoInfer<Entries>): Messages<Entries> {
  return { ko, en };
}
