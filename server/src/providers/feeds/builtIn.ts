/** Each outlet's economy, markets and world sections. Site-wide feeds carry sport and are left out. */
export const BUILT_IN_FEEDS = Object.entries({
  연합뉴스: ['economy', 'market', 'international'].map((section) => `https://www.yna.co.kr/rss/${section}.xml`),
  한국경제: ['economy', 'finance', 'international'].map((section) => `https://www.hankyung.com/feed/${section}`),
  매일경제: ['30100041', '50200011', '30300018'].map((section) => `https://www.mk.co.kr/rss/${section}/`),
  뉴시스: ['economy', 'international'].map((section) => `https://newsis.com/RSS/${section}.xml`),
  조선일보: ['economy', 'international'].map(
    (section) => `https://www.chosun.com/arc/outboundfeeds/rss/category/${section}/?outputType=xml`,
  ),
  조선비즈: ['https://biz.chosun.com/arc/outboundfeeds/rss/category/stock/?outputType=xml'],
  동아일보: ['economy', 'international'].map((section) => `https://rss.donga.com/${section}.xml`),
  경향신문: ['economy_news', 'kh_world'].map((section) => `https://www.khan.co.kr/rss/rssdata/${section}.xml`),
  한겨레: ['economy', 'international'].map((section) => `https://www.hani.co.kr/rss/${section}/`),
  서울경제: ['economy', 'international'].map((section) => `https://www.sedaily.com/rss/${section}`),
  // This host does not serve https.
  이데일리: ['http://rss.edaily.co.kr/stock_news.xml'],
  SBS: ['https://news.sbs.co.kr/news/SectionRssFeed.do?sectionId=02&plink=RSSREADER'],
  아시아경제: ['https://www.asiae.co.kr/rss/stock.htm'],
}).flatMap(([outlet, urls]) => urls.map((url) => ({ outlet, url })));
