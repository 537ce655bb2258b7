import { codesOf } from '@/domain/watchlist';
import { appLink, shareText } from '@/integrations/device/share';

import { watchlist } from './watchlist';

export const SHARE_FORMS = ['TEXT', 'LINK'] as const;

/** Search reads either form back. The link itself holds the codes, so the relay stores nothing. */
export function shareWatchlist(form: (typeof SHARE_FORMS)[number]): ReturnType<typeof shareText> {
  const list = watchlist.get();
  const lines = list.map(({ name, code }) => `${name} ${code}`);
  return shareText(form === 'TEXT' ? lines.join('\n') : `${appLink('search')}?q=${codesOf(list).join()}`);
}
