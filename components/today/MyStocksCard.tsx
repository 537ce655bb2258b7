import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FigureRow } from '@/components/overview/FigureRow';
import { FiguresCard } from '@/components/overview/FiguresCard';
import { Hint } from '@/components/overview/Hint';
import { SkeletonBar } from '@/components/ui/Placeholder';
import type { MyStocksText } from '@/presenters/today';

export function MyStocksCard({ card, loading }: { card: MyStocksText; loading: boolean }): ReactNode {
  const figures = loading ? [] : card.figures;
  return (
    <FiguresCard card={{ ...card, figures }}>
      {card.figures.length > 0 && (
        <View>
          {loading && <SkeletonBar width="100%" height={132} />}
          {figures.map((figure, index) => (
            <FigureRow key={index} figure={figure} variant={index === 0 ? 'title' : undefined} />
          ))}
        </View>
      )}
      <Hint text={card.footnote} />
    </FiguresCard>
  );
}
