const TRACKING = /^(utm_.*|plink|cooper)$/i;

/** An article's address without tracking, so that one article has one link. Null unless it is http or https. */
export function articleLink(link: string, base?: string): string | null {
  if (!link || !URL.canParse(link, base)) return null;
  const url = new URL(link, base);
  if (url.protocol !== 'http:' && url.protocol !== 'https:') return null;
  url.hash = '';
  // URLSearchParams would encode the kept parameters anew, and some outlets' are not UTF-8.
  url.search = url.search
    .slice(1)
    .split('&')
    .filter((pair) => !TRACKING.test(pair.split('=')[0] ?? ''))
    .join('&');
  return url.href;
}
