import type { ReactNode } from 'react';

import { useMessages } from '@/contexts/language';
import { useValue } from '@/hooks/useValue';
import { commonMessages } from '@/locales/common';
import { clearStorageProblems, storageProblems, type StorageProblem } from '@/services/storage/problems';

import { Notice } from './Notice';

/** One notice for each distinct problem, however many stored values share it. */
export function StorageNotices(): ReactNode {
  const t = useMessages(commonMessages);
  const problems = useValue(storageProblems);
  const describe = ({ kind, subject }: StorageProblem): string => t.storageProblem[kind](t.stored[subject]);

  return [...new Set(problems.map(describe))].map((text) => {
    const retries = problems.flatMap((problem) => (describe(problem) === text && problem.retry) || []);
    return retries.length > 0 ? (
      <Notice key={text} text={text} action={{ label: t.retry, onPress: () => retries.forEach((retry) => retry()) }} />
    ) : (
      <Notice key={text} text={text} onDismiss={() => clearStorageProblems((problem) => describe(problem) === text)} />
    );
  });
}
