import { useLanguage } from '@/contexts/language';
import type { Language } from '@/domain/contract';
import { now } from '@/services/app/clock';

import { useNow } from './useNow';

/** A presenter's text for this moment. It renders again when the text says that time alone will change it. */
export function usePresented<Text extends { until: number } | undefined>(
  present: (now: number, language: Language) => Text,
): Text {
  const text = present(now(), useLanguage());
  useNow(text ? [text.until] : []);
  return text;
}
