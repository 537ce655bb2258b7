import type { ReactNode } from 'react';

export function LiveCardToggle(_: { onNotice: (text: string) => void }): ReactNode {
  return null;
}
