/** A weekday in Korean: 수, 수요일 or (수). A month's 월 and a day's 일 follow a digit. */
const WEEKDAY = /(?<![\d가-힣])\(?[월화수목금토일](?:요일)?\)?(?![가-힣]),?/g;

/** The orders in which Korean feeds write a day; what follows it is the time. */
const DAYS = [
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)/,
  /^(?<year>\d{4})[-./년] ?(?<month>\d\d?)[-./월] ?(?<day>\d\d?)[.일]?/,
  /^(?<day>\d\d?)일? (?<month>\d\d?)월 (?<year>\d{4})년?/,
  /^(?<month>\d\d?)월 (?<day>\d\d?)일?,? (?<year>\d{4})년?/,
  /^(?:[a-z]+,? ?)?(?<day>\d\d?)[ -](?<month>[a-z]{3})[a-z]*[ -](?<year>\d{4}|\d\d)/i,
  /^(?:[a-z]+,? )?(?<month>[a-z]{3})[a-z]* (?<day>\d\d?),? (?<year>\d{4})/i,
];

const TIME =
  /^[ T,]*(?:(?<half>오전|오후)? ?(?<hour>\d\d?)[:시]? ?(?<minute>\d\d|\d(?=분))[:분]? ?(?<second>\d\d?)?초?(?:\.\d+)? ?(?<suffix>[AP]M)?)? ?(?<zone>[-+A-Z].*)?$/i;

/** A feed's time, or null when it cannot be read. Korean outlets mean KST when they name no zone. */
export function parseFeedDate(written: string): number | null {
  const text = written.replace(WEEKDAY, ' ').replace(/\s+/g, ' ').trim();
  const date = DAYS.map((order) => order.exec(text)).find(Boolean);
  const time = date && TIME.exec(text.slice(date[0].length));
  if (!time) return null;
  const { year, month, day } = date.groups!;
  const { half, hour = '0', minute = '0', second = '0', suffix = '', zone = 'KST' } = time.groups!;
  const meridiem = half ? (half === '오전' ? 'AM' : 'PM') : suffix;
  return (
    Date.parse(`${month}/${day}/${year} ${hour}:${minute}:${second} ${meridiem} ${zone === 'KST' ? '+0900' : zone}`) ||
    null
  );
}
