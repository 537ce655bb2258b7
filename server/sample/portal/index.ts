import { investorTrend, marketOverview } from './flows';
import { dailyBars, domesticIndices, energyQuotes, exchangeRate, ratePrices, usIndexPrices, usQuotes } from './indices';
import { stockQuotes } from './quotes';
import { byMarketValue, byTurnover } from './rankings';
import { fundamentals, minuteBars, nxtMinuteBars } from './stock-details';
import { stockDailyBars } from './stock-history';
import { found, type Call, type World } from './wire';

export { Refusal, type World } from './wire';

/** The paths of the portal's four hosts, which do not overlap. */
const ENDPOINTS: [path: RegExp, reply: (call: Call) => unknown][] = [
  [/^\/api\/realtime\/domestic\/stock\/([^/]+)$/, stockQuotes],
  [/^\/api\/realtime\/domestic\/index\/([^/]+)$/, domesticIndices],
  [/^\/api\/realtime\/worldstock\/(?:index|stock)\/([^/]+)$/, usQuotes],
  [/^\/api\/realtime\/marketindex\/energy\/(CLcv1)$/, energyQuotes],
  [/^\/api\/stock\/([^/]+)\/integration$/, fundamentals],
  [/^\/api\/index\/(KOSPI|KOSDAQ)\/integration$/, marketOverview],
  [/^\/api\/stocks\/marketValue\/(KOSPI|KOSDAQ)$/, byMarketValue],
  [/^\/api\/stocks\/priceTop\/(KOSPI|KOSDAQ)$/, byTurnover],
  [/^\/api\/domestic\/market\/trend\/daily$/, investorTrend],
  [/^\/front-api\/marketIndex\/prices$/, ratePrices],
  [/^\/marketindex\/exchange\/(FX_USDKRW)$/, exchangeRate],
  [/^\/index\/(\.[A-Z]+)\/price$/, usIndexPrices],
  [/^\/chart\/domestic\/item\/([^/]+)\/minute$/, minuteBars],
  [/^\/chart\/domestic\/NXT\/item\/([^/]+)\/minute$/, nxtMinuteBars],
  [/^\/chart\/domestic\/index\/(KOSPI|KOSDAQ)\/day$/, dailyBars],
  [/^\/chart\/domestic\/item\/([^/]+)\/day$/, stockDailyBars],
  [/^\/chart\/foreign\/(?:index|item)\/([A-Z.]+)\/day$/, dailyBars],
];

/** The JSON that the portal would send at `at`. Throws a `Refusal` in place of a 400 or 404. */
export function portalReply(world: World, at: number, url: URL): unknown {
  const path = url.pathname.replaceAll('%2C', ',');
  const [pattern, reply] = found(ENDPOINTS.find(([candidate]) => candidate.test(path)));
  return reply({ world, at, name: pattern.exec(path)?.[1] ?? '', query: url.searchParams });
}
