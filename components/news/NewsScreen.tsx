import type { ReactNode } from 'react';

export function NewsScreen(): ReactNode {
  return null;
}
