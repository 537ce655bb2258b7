export const QUOTE_CALLS = '/domestic/stock/';
export const PER_STOCK_CALLS = /\/api\/stock\/\w+\/integration|\/minute/;

/** Every source of the portal, by a part of its path. */
export const SOURCES = {
  quotes: '/realtime/domestic/stock/',
  minuteBars: '/minute',
  fundamentals: /\/api\/stock\/\w+\/integration/,
  stockBars: /domestic\/item\/\w+\/day/,
  listing: '/marketValue/',
  koreanIndices: '/realtime/domestic/index/',
  indexBars: '/chart/domestic/index/',
  usIndices: '/worldstock/index/',
  usStocks: '/worldstock/stock/',
  usHistory: /^\/index\/|\/chart\/foreign\//,
  fx: '/marketindex/exchange/',
  fxHistory: 'category=exchange',
  oil: '/marketindex/energy/',
  oilHistory: 'category=energy',
  turnover: '/priceTop/',
  flows: /\/api\/index\/\w+\/integration/,
  trend: '/trend/daily',
  treasury2y: 'KR2YT',
  treasury3y: 'KR3YT',
  treasury10y: 'KR10YT',
  corporate3y: 'KFIA',
};
