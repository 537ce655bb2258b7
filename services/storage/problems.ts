import { createObservable } from '@/services/state/observable';

export interface StorageProblem {
  key: string;
  subject: 'watchlist' | 'settings' | 'alerts';
  kind: 'UNREADABLE' | 'PARTLY_READ' | 'RESTORED' | 'NEWER' | 'READ_FAILED' | 'WRITE_FAILED';
  /** Present when trying again can help. */
  retry?: () => void;
}

/** What the user must be told about their stored data. */
export const storageProblems = createObservable<StorageProblem[]>([]);

export function clearStorageProblems(matches: (problem: StorageProblem) => boolean): void {
  const problems = storageProblems.get();
  if (problems.some(matches)) storageProblems.set(problems.filter((problem) => !matches(problem)));
}

export function reportStorageProblem(problem: StorageProblem): void {
  const others = storageProblems.get().filter(({ key, kind }) => key !== problem.key || kind !== problem.kind);
  storageProblems.set([...others, problem]);
}
