import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useMessages } from '@/contexts/language';
import type { ArticleOpener } from '@/hooks/useArticleOpener';
import { newsMessages } from '@/locales/news';

export function OpenProblemNotice({ problem, dismiss }: ArticleOpener): ReactNode {
  const t = useMessages(newsMessages);
  return problem && <Notice tone="secondary" icon="chain-broken" text={t.problem[problem]} onDismiss={dismiss} />;
}
