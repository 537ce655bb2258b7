import { DAY, MINUTE } from '@/domain/time';

import { mockBrowser } from './mocks/browser';
import { device, launch, requestsTo, setAppState, setConnected, wait, watch } from './support';

type App = Awaited<ReturnType<typeof launch>>;
const rows = (app: App) => app.queryAllByTestId(/^headline-/).map((row) => row.props.testID.slice('headline-'.length));

test('headlines show outlet and time, and an issue is one row with its number of outlets', async () => {
  const app = await launch('/news');
  expect(rows(app)).toEqual(['h1', 'h4', 'h5', 'h6']);
  expect(app.getByText('누리일보 · 09:27')).toBeTruthy();
  expect(app.within(app.getByTestId('headline-h1')).getByText('3 outlets')).toBeTruthy();
});

test('a headline opens in the in-app browser, or says why not', async () => {
  const app = await launch('/news');
  await app.press(/환율/, 'link');
  expect(mockBrowser.opened).toEqual(['https://news.example/articles/4']);

  await setConnected(false);
  await app.press(/환율/, 'link');
  expect(app.getByText('No connection')).toBeTruthy();
  expect(mockBrowser.opened).toHaveLength(1);
  await setConnected(true);
  expect(app.queryByText('No connection')).toBeNull();

  mockBrowser.installed = false;
  await app.press(/환율/, 'link');
  expect(app.getByText('No browser could open this article')).toBeTruthy();
});

test('an issue opens Compare, where each outlet’s headline opens its article', async () => {
  const app = await launch('/news');
  await app.press(/3 outlets/);
  expect(app.getPathnameWithParams()).toBe('/compare?cluster=cluster-a');
  expect(app.getAllByTestId(/^outlet-/)).toHaveLength(3);
  await app.press(/내년 가동/, 'link');
  expect(mockBrowser.opened).toEqual(['https://news.example/articles/2']);
  expect(requestsTo('/news')).toHaveLength(1);
});

test('Compare opens cold, and leads to the news when its issue has passed', async () => {
  expect((await launch('/compare?cluster=cluster-a')).getByText('3 outlets · 3 articles')).toBeTruthy();
  const app = await launch('/compare?cluster=gone');
  await app.press('See the latest news');
  expect(app.getPathname()).toBe('/news');
});

test('"My stocks" keeps the headlines that name a watched stock', async () => {
  watch('035420', '069500');
  const app = await launch('/news');
  await app.press('My stocks', 'radio');
  expect(rows(app)).toEqual(['h5']);
  expect(app.within(app.getByTestId('headline-h5')).getByText('NAVER')).toBeTruthy();
});

test('an empty list says why, and what to do', async () => {
  let app = await launch('/news');
  await app.press('My stocks', 'radio');
  expect(app.getByText('Add your first stock')).toBeTruthy();

  watch('069500');
  app = await launch('/news');
  await app.press('My stocks', 'radio');
  await app.press('Show all news');
  expect(rows(app)).toHaveLength(4);

  device.relay.data.news = [];
  expect((await launch('/news')).getByText('No headlines yet')).toBeTruthy();
});

test('with nothing held it shows a skeleton, then the failure with Retry', async () => {
  device.relay.switches = { delayMs: 1000, fail: true };
  const app = await launch('/news');
  expect(app.getByLabelText('Loading')).toBeTruthy();
  await wait(1500);
  device.relay.switches = {};
  await app.press('Retry');
  expect(rows(app)).toHaveLength(4);
});

test('offline after a restart, the saved headlines show with their dates and the offline bar', async () => {
  await launch('/news');
  await setAppState('background');
  Object.assign(device, { connected: false, appState: 'active' });
  jest.setSystemTime(Date.now() + DAY);
  const app = await launch('/news');
  expect(app.getByText('Offline, last updated 9/30 10:15')).toBeTruthy();
  expect(app.getByText('누리일보 · 9/30 09:27')).toBeTruthy();
});

test('new headlines come by themselves, and one with an unsafe link is left out', async () => {
  const app = await launch('/news');
  const { news } = device.relay.data;
  news.unshift(
    { ...news[3], id: 'new', storyId: 'new', minutesAgo: 0 },
    { ...news[3], id: 'unsafe', storyId: 'unsafe', link: 'javascript:alert(1)' },
  );
  await wait(2 * MINUTE + 1000, 5000);
  expect(rows(app)).toEqual(['h1', 'new', 'h4', 'h5', 'h6']);
});

test('it reads in Korean', async () => {
  device.language = 'ko';
  const app = await launch('/news');
  await app.press(/3개 언론사/);
  expect(app.getByText('3개 언론사 · 기사 3건')).toBeTruthy();
});

function publish(id: string, fields = {}) {
  const { news } = device.relay.data;
  news.unshift({ ...news.at(-1), id, storyId: id, minutesAgo: 0, ...fields });
}

test('top issues come before the latest, and routine notices fold away', async () => {
  publish('notice', { filler: true });
  publish('fresh');
  const app = await launch('/news');
  expect(rows(app)).toEqual(['h1', 'fresh', 'h4', 'h5', 'h6']);
  await app.press(/1 routine notice/);
  expect(rows(app).at(-1)).toBe('notice');
});

test('each saved stock with news has a chip, which is remembered, and its headlines show its live %', async () => {
  watch('005930', '005935', '035420', '069500');
  let app = await launch('/news');
  expect(app.getAllByRole('radio')).toHaveLength(5);
  await app.press('삼성전자 1', 'radio');
  app = await launch('/news');
  expect(rows(app)).toEqual(['h1']);
  expect(app.getByText('+2.20%')).toBeTruthy();

  device.relay.switches.fail = true;
  await wait(MINUTE, 5000);
  expect(app.within(app.getByTestId('headline-h1')).getAllByText(/^Delayed 10:1/)).not.toEqual([]);
});

test.each([
  [
    'scrolled',
    'scroll',
    { contentOffset: { y: 200 }, contentSize: { height: 900 }, layoutMeasurement: { height: 600 } },
  ],
  ['under a finger', 'touchStart', {}],
])('a list that is %s keeps still, and offers what has come', async (_state, event, nativeEvent) => {
  const app = await launch('/news');
  app.fireEvent(app.getByTestId('news-list'), event, { nativeEvent });
  publish('fresh');
  await wait(2 * MINUTE + 1000, 5000);
  expect(rows(app)).not.toContain('fresh');
  await app.press(/1 new headline/);
  expect(rows(app)).toContain('fresh');
  expect(requestsTo('/news')).toEqual(['/news?since=0', '/news?since=fixed']);
});

test('Compare names the shared words, marks the rest and the first outlet, and folds follow-ups', async () => {
  publish('later', { storyId: 'cluster-a', title: '삼성전자 공장 기공식 열려' });
  const app = await launch('/compare?cluster=cluster-a');
  expect(app.getByText('삼성전자 · 메모리 · 공장 · 착공')).toBeTruthy();
  expect(app.getAllByTestId('differs').map(({ props }) => props.children)).toEqual(['내년 가동']);
  expect(app.within(app.getByTestId('outlet-다솜뉴스')).getByText('First')).toBeTruthy();
  await app.press(/1 follow-up/);
  expect(app.getByText('기공식 열려')).toBeTruthy();
});

test('with every feed failing, it says since when nothing has been read', async () => {
  const app = await launch('/news');
  expect(app.getByText('As of 10:15')).toBeTruthy();
  device.relay.data.feeds.readMinutesAgo = 47;
  await wait(2 * MINUTE + 1000, 5000);
  expect(app.getByText('Delayed 09:30')).toBeTruthy();
  expect(app.getByText('No outlet could be read since 09:30')).toBeTruthy();
});

test('a relay that knows neither stories nor editions still gives the list and Compare', async () => {
  const { answer } = device.relay;
  device.relay.answer = (path) => answer(path.replace(/^\/news.*/, '/news'));
  device.relay.switches.omit = 'storyId';
  const app = await launch('/news');
  device.relay.data.news.pop();
  await wait(2 * MINUTE + 1000, 5000);
  expect(rows(app)).toEqual(['h1', 'h4', 'h5']);
  expect(app.queryByText(/Delayed|server/)).toBeNull();
  await app.press(/3 outlets/);
  expect(app.getAllByTestId(/^outlet-/)).toHaveLength(3);
});

test('a list saved without an edition opens offline', async () => {
  device.relay.switches.omit = 'storyId';
  const data = JSON.parse((await device.relay.answer('/news')).body);
  device.storage.set(
    'stock-quote-widget/cache.1/news',
    JSON.stringify([{ id: '', data, sample: false, askedAt: Date.now() }]),
  );
  device.connected = false;
  expect(rows(await launch('/news'))).toEqual(['h1', 'h4', 'h5', 'h6']);
});

test('Compare keeps the rest when its oldest headline passes', async () => {
  const app = await launch('/compare?cluster=cluster-a');
  device.relay.data.news.splice(2, 1);
  await wait(2 * MINUTE + 1000, 5000);
  expect(app.getByText('2 outlets · 2 articles')).toBeTruthy();
});

test('Stand mode shows a stock’s latest real headline, from one small request', async () => {
  watch('005930');
  publish('notice', { title: '[인사] 삼성전자', codes: ['005930'], filler: true });
  const app = await launch('/stand');
  expect(app.getByText(/새 메모리 공장 착공/)).toBeTruthy();
  expect(requestsTo('/news')).toEqual(['/news?codes=005930&latest=1']);
});

test('Stand mode does not keep asking a relay that sends the whole day', async () => {
  watch('005930');
  device.relay.switches.omit = 'storyId';
  const app = await launch('/stand');
  await wait(7 * MINUTE, 30_000);
  expect(app.queryByText(/새 메모리 공장 착공/)).toBeNull();
  expect(requestsTo('/news')).toHaveLength(1);
});
