import type { Age } from '@/domain/age';
import type { Language } from '@/domain/contract';
import { commonMessages } from '@/locales/common';

import { formatStamp, MISSING } from './format';

export interface AgeText {
  state: Age['state'];
  /** "Delayed 10:15", or why the figure is gone. Null while it is current. */
  note: string | null;
}

export function presentAge({ state, reason, readAt }: Age, now: number, language: Language): AgeText {
  const t = commonMessages[language];
  if (state === 'LATE')
    return { state, note: readAt === null ? t.delayed : `${t.delayed} ${formatStamp(readAt, now)}` };
  return { state, note: reason ? t.gone[reason] : null };
}

/** A figure as its age lets it be shown: as it is, grey, or "—". */
export function agedFigure<Tone extends string>(
  text: string,
  tone: Tone,
  { state }: Pick<Age, 'state'>,
): { text: string; tone: Tone | 'flat' } {
  return { text: state === 'GONE' ? MISSING : text, tone: state === 'CURRENT' ? tone : 'flat' };
}
