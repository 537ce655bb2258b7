import { createObservable } from '@/services/state/observable';

export interface PassingNotice {
  /** What it is about. A later notice on the same subject takes its place. */
  subject: string;
  text: string;
  /** Pressing it also ends the notice. */
  action?: { label: string; onPress: () => void };
}

/** Oldest first. They follow the user from screen to screen. */
export const passingNotices = createObservable<PassingNotice[]>([]);

const others = (subject: string): PassingNotice[] => passingNotices.get().filter((shown) => shown.subject !== subject);

export function showNotice(notice: PassingNotice): void {
  passingNotices.set([...others(notice.subject), notice]);
}

export function endNotice(subject: string): void {
  passingNotices.set(others(subject));
}
