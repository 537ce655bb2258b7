import { useCallback, useEffect } from 'react';

import { useMessages } from '@/contexts/language';
import { openPage } from '@/integrations/browser/openPage';
import { newsMessages } from '@/locales/news';
import { endNotice, showNotice } from '@/services/app/notices';
import { online } from '@/services/app/state';

const subject = 'article';

/** Opens an article in the in-app browser, or says why not. */
export function useArticleOpener(): { open: (link: string) => void } {
  const t = useMessages(newsMessages);
  useEffect(() => online.subscribe(() => endNotice(subject)), []);

  const open = useCallback(
    (link: string) => {
      if (online.get()) openPage(link).catch(() => showNotice({ subject, text: t.noBrowser }));
      else showNotice({ subject, text: t.noConnection });
    },
    [t],
  );
  return { open };
}
