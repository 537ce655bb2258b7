import type { ReactNode } from 'react';

import { BarSeries } from '@/components/chart/BarSeries';
import { FigureRow } from '@/components/overview/FigureRow';
import { FiguresCard } from '@/components/overview/FiguresCard';
import { useLanguage } from '@/contexts/language';
import type { ForeignFlowText } from '@/presenters/flows';
import { formatAmount } from '@/presenters/format';

export function ForeignFlowCard({ card }: { card: ForeignFlowText }): ReactNode {
  const language = useLanguage();
  const [total] = card.figures;
  return (
    <FiguresCard card={card}>
      <FigureRow figure={total} variant="large" />
      {card.days.length > 0 && (
        <BarSeries
          points={card.days}
          label={card.title}
          formatValue={(value) => formatAmount(value, language)}
          muted={total.age.state !== 'CURRENT'}
        />
      )}
    </FiguresCard>
  );
}
