import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Hint } from '@/components/overview/Hint';
import { AgeNote } from '@/components/ui/AgeNote';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useMessages } from '@/contexts/language';
import { ageOf } from '@/domain/age';
import { usePresented } from '@/hooks/usePresented';
import type { TopIssuesState } from '@/hooks/useTopIssues';
import { todayMessages } from '@/locales/today';
import { presentAge } from '@/presenters/age';

const SHOWN = 3;

export function IssuesCard({ issues, fetchedAt }: TopIssuesState): ReactNode {
  const age = usePresented((now, language) => {
    const read = ageOf('headlines', fetchedAt, now);
    return { ...presentAge(read, now, language), until: read.until };
  });
  const t = useMessages(todayMessages).issues;
  return (
    <Card title={t.title} note={<AgeNote age={age} />} referenceOnly>
      {issues.slice(0, SHOWN).map(({ storyId, lead, outlets }) => (
        <Touchable
          key={storyId}
          role="link"
          onPress={() => router.navigate({ pathname: '/compare', params: { cluster: storyId } })}
        >
          <AppText numberOfLines={2}>{lead.title}</AppText>
          <Hint text={t.outlets(outlets)} />
        </Touchable>
      ))}
      <Button kind="outline" label={t.all} onPress={() => router.navigate('/news')} />
    </Card>
  );
}
