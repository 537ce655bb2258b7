import { useEffect, useState } from 'react';

import { parseThreshold, type AlertKind, type ThresholdProblem } from '@/domain/alerts';
import { alertThresholds } from '@/services/alerts/thresholds';
import { createObservable } from '@/services/state/observable';

import { useValue } from './useValue';
import { useVisible } from './useVisible';

/** Typed and not saved. It outlives the screen, so refused text is still there, with its reason, on return. */
const drafts = createObservable<Partial<Record<AlertKind, string>>>({});

/** On the way to a number such as 0.5, and so not yet a mistake. */
const UNFINISHED = /^0?[.,]?$/;

/** Resolves to whether a draft was saved. */
async function saveDraft(kind: AlertKind): Promise<boolean> {
  const { [kind]: draft, ...others } = drafts.get();
  const threshold = parseThreshold(draft ?? '');
  if (typeof threshold !== 'number') return false;
  const saving = alertThresholds.update((thresholds) => ({ ...thresholds, [kind]: threshold }));
  drafts.set(others);
  return saving;
}

interface ThresholdInput {
  text: string;
  threshold: number;
  problem: ThresholdProblem | null;
  saved: boolean;
  type: (text: string) => void;
  finish: () => void;
}

/**
 * Saves on leaving the field, the screen or the app. Not on each key: "1" on the way to "1.5" could fire an alert
 * and use up the day's one.
 */
export function useThresholdInput(kind: AlertKind): ThresholdInput {
  const threshold = useValue(alertThresholds)[kind];
  const draft = useValue(drafts)[kind];
  const visible = useVisible();
  const [stage, setStage] = useState<'RESTING' | 'TYPING' | 'SAVED'>('RESTING');

  useEffect(() => (visible ? () => void saveDraft(kind) : undefined), [visible, kind]);

  const parsed = draft === undefined || (stage === 'TYPING' && UNFINISHED.test(draft)) ? null : parseThreshold(draft);
  return {
    text: draft ?? String(threshold),
    threshold,
    problem: typeof parsed === 'string' ? parsed : null,
    saved: stage === 'SAVED' && draft === undefined,
    type(text) {
      setStage('TYPING');
      drafts.set({ ...drafts.get(), [kind]: text });
    },
    finish() {
      if (drafts.get()[kind] !== undefined) void saveDraft(kind).then((saved) => setStage(saved ? 'SAVED' : 'RESTING'));
    },
  };
}
