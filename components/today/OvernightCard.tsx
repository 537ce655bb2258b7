import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FigureRows } from '@/components/overview/FigureRow';
import { FiguresCard } from '@/components/overview/FiguresCard';
import { Button } from '@/components/ui/Button';
import { useMessages } from '@/contexts/language';
import { todayMessages } from '@/locales/today';
import type { CardText } from '@/presenters/overview';

export function OvernightCard({ card }: { card: CardText }): ReactNode {
  const t = useMessages(todayMessages).overnight;
  return (
    <FiguresCard card={card}>
      <FigureRows figures={card.figures} />
      <Button kind="outline" label={t.alertSettings} onPress={() => router.navigate('/settings')} />
    </FiguresCard>
  );
}
