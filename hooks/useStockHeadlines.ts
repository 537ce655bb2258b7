import { isInWindow, latestAbout } from '@/domain/news';
import { formatStamp } from '@/presenters/format';
import { now } from '@/services/app/clock';
import { stockHeadlinesResource } from '@/services/news/stockHeadlines';

import { useResources } from './useResource';

export interface StockHeadline {
  outlet: string;
  time: string;
  title: string;
  link: string;
}

/** Looks up the latest real headline of any of these stocks. One slow request serves them all. */
export function useStockHeadlines(codes: readonly string[]): (code: string) => StockHeadline | null {
  const [state] = useResources(stockHeadlinesResource, codes.length > 0 ? [[...codes].sort().join()] : []);
  return (code) => {
    const headline = latestAbout(state?.reply?.data ?? [], code);
    if (!headline || !isInWindow(headline, now())) return null;
    const { outlet, title, link, publishedAt } = headline;
    return { outlet, title, link, time: formatStamp(Date.parse(publishedAt), now()) };
  };
}
