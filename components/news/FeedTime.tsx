import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useMessages } from '@/contexts/language';
import { ageOf } from '@/domain/age';
import { useConnectionNotice } from '@/hooks/useConnectionNotice';
import type { NewsState } from '@/hooks/useNews';
import { useNow } from '@/hooks/useNow';
import { usePresented } from '@/hooks/usePresented';
import { newsMessages } from '@/locales/news';
import { presentAge } from '@/presenters/age';
import { formatStamp } from '@/presenters/format';

/** For the header: when the outlets were last read. */
export function FeedTime({ news }: { news: NewsState }): ReactNode {
  const t = useMessages(newsMessages);
  const { text, late } = usePresented((now, language) => {
    const age = ageOf('headlines', news.updatedAt ?? null, now);
    const { note } = presentAge(age, now, language);
    const text = age.readAt === null ? null : (note ?? t.asOf(formatStamp(age.readAt, now)));
    return { text, late: note !== null, until: age.until };
  });
  return (
    <AppText variant="caption" tone={late ? 'caution' : 'secondary'} maxFontSizeMultiplier={1.2} style={styles.time}>
      {text}
    </AppText>
  );
}

/** Blames the outlets only when the relay answers, and its reply was already late when it came. */
export function FeedsDownNotice({ news }: { news: NewsState }): ReactNode {
  const t = useMessages(newsMessages);
  const now = useNow();
  const { reply, updatedAt } = news;
  const isCutOff = useConnectionNotice(news) !== null;
  if (isCutOff || !reply || !updatedAt || ageOf('headlines', updatedAt, reply.askedAt).state === 'CURRENT') return null;
  return <Notice icon="clock-o" text={t.nothingSince(formatStamp(updatedAt, now))} />;
}

const styles = StyleSheet.create({ time: { paddingRight: 12 } });
