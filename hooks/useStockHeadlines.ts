import { isInWindow } from '@/domain/news';
import { formatStamp } from '@/presenters/format';
import { now } from '@/services/app/clock';
import { stockHeadlinesResource } from '@/services/news/stockHeadlines';

import { useResource } from './useResource';

export interface StockHeadline {
  outlet: string;
  time: string;
  title: string;
  link: string;
}

/** Looks up the latest real headline of any saved stock, or of the guest. One slow request serves them all. */
export function useStockHeadlines(): (code: string) => StockHeadline | null {
  const { reply } = useResource(stockHeadlinesResource);
  return (code) => {
    const headline = reply?.data[code]?.headline;
    if (!headline || !isInWindow(headline, now())) return null;
    const { outlet, title, link, publishedAt } = headline;
    return { outlet, title, link, time: formatStamp(Date.parse(publishedAt), now()) };
  };
}
