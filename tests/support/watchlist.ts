import { STARTER_LISTING } from '@/domain/listing';
import type { StandIn } from '@/server/stand-in/standIn';

/** A stored watchlist of these codes. */
export function watchlistOf(codes: string[]) {
  return codes.map((code, order) => ({
    code,
    name: STARTER_LISTING.find((stock) => stock.code === code)?.name ?? code,
    addedAt: '2026-09-01T09:00:00+09:00',
    order,
  }));
}

/** Gives the stand-in a quote and a pivot for each of the listing's first stocks, and returns their codes. */
export function serveStocks({ data }: StandIn, count: number) {
  const [quote, pivot] = [data.quotes[0]!, data.pivots['005930']!];
  const stocks = STARTER_LISTING.slice(0, count);
  data.quotes = stocks.map((stock) => ({ ...quote, regular: { ...quote.regular, ...stock } })) as typeof data.quotes;
  data.pivots = Object.fromEntries(stocks.map(({ code }) => [code, pivot]));
  return stocks.map(({ code }) => code);
}
