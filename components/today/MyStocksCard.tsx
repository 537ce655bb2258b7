import type { ReactNode } from 'react';

import { FigureRow, FigureRows } from '@/components/overview/FigureRow';
import { FiguresCard } from '@/components/overview/FiguresCard';
import { Hint } from '@/components/overview/Hint';
import { SkeletonBar } from '@/components/ui/Placeholder';
import type { MyStocksText } from '@/presenters/today';

export function MyStocksCard({ card, loading }: { card: MyStocksText; loading: boolean }): ReactNode {
  const figures = loading ? [] : card.figures;
  return (
    <FiguresCard card={{ ...card, figures }}>
      {figures.length < card.figures.length && <SkeletonBar width="100%" height={146} />}
      {figures[0] && <FigureRow figure={figures[0]} variant="title" />}
      <FigureRows figures={figures.slice(1, 3)} />
      <FigureRows ruled figures={figures.slice(3)} />
      <Hint text={card.footnote} />
    </FiguresCard>
  );
}
