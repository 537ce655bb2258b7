import { useCallback, useEffect, useState } from 'react';

import { openPage } from '@/integrations/browser/openPage';
import { online } from '@/services/app/state';

export type OpenProblem = 'OFFLINE' | 'NO_BROWSER';

export interface ArticleOpener {
  open: (link: string) => void;
  /** Why the last article did not open, until the connection changes. */
  problem: OpenProblem | null;
  dismiss: () => void;
}

export function useArticleOpener(): ArticleOpener {
  const [problem, setProblem] = useState<OpenProblem | null>(null);
  const dismiss = useCallback(() => setProblem(null), []);
  useEffect(() => online.subscribe(dismiss), [dismiss]);

  const open = useCallback((link: string) => {
    setProblem(online.get() ? null : 'OFFLINE');
    if (online.get()) openPage(link).catch(() => setProblem('NO_BROWSER'));
  }, []);
  return { open, problem, dismiss };
}
