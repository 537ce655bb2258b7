import { useLanguage } from '@/contexts/language';
import type { Language } from '@/domain/contract';
import { now } from '@/services/app/clock';

import { useNow } from './useNow';

/** A deadline that passes while the text is being made must still bring a render. */
const FRAME = 16;

/** A presenter's text for this moment. It renders again when the text says that time alone will change it. */
export function usePresented<Text extends { until: number } | undefined>(
  present: (now: number, language: Language) => Text,
): Text {
  const text = present(now(), useLanguage());
  useNow(text ? [Math.max(text.until, now() + FRAME)] : []);
  return text;
}
