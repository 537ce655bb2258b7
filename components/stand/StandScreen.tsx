import type { ReactNode } from 'react';

export function StandScreen(): ReactNode {
  return null;
}
