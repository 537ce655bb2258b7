import { router } from 'expo-router';

import { useMessages } from '@/contexts/language';
import { MAX_CODES } from '@/domain/contract';
import type { Found } from '@/hooks/useStockSearch';
import { haptics } from '@/integrations/device/haptics';
import { searchMessages } from '@/locales/search';
import { showNotice } from '@/services/app/notices';
import { addStocks } from '@/services/watchlist/edits';

export const ADDING_NOTICE = 'adding';

/** Adds stocks and says how it went. With `leave`, a success goes back to the Watchlist. */
export function useAdding(): (stocks: Found[], options: { leave: boolean }) => void {
  const t = useMessages(searchMessages);
  const say = (text: string): void => showNotice({ subject: ADDING_NOTICE, text });
  return (stocks, { leave }) => {
    const { fitting, leftOut } = addStocks(stocks);
    if (!fitting[0]) return say(t.refused[leftOut.length > 0 ? 'FULL' : 'ALREADY_ADDED'](MAX_CODES));
    haptics.thud();
    say(fitting.length > 1 ? t.addedMany(fitting.length) : t.added(fitting[0].name));
    if (leave) router.dismissTo('/');
  };
}
