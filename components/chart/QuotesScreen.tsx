import type { ReactNode } from 'react';

export function QuotesScreen(): ReactNode {
  return null;
}
