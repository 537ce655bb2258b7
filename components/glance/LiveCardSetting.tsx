import type { ReactNode } from 'react';

export function LiveCardSetting(): ReactNode {
  return null;
}
