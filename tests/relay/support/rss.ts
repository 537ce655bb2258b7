export type RssItem = { title: string; link: string; date?: string };

export function rss(items: RssItem[], declaration = '<?xml version="1.0" encoding="UTF-8"?>') {
  const entries = items.map(
    ({ title, link, date }) =>
      `<item><title><![CDATA[${title}]]></title><link><![CDATA[${link}]]></link>` +
      `${date ? `<pubDate>${date}</pubDate>` : ''}<description>본문</description></item>`,
  );
  return `${declaration}<rss version="2.0"><channel><title>Feed</title>${entries.join('')}</channel></rss>`;
}
