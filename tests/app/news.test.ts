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
  expect((await launch('/compare?cluster=cluster-a')).getByText('One issue, as 3 outlets word it')).toBeTruthy();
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
    { ...news[3], id: 'new', clusterId: 'new', minutesAgo: 0 },
    { ...news[3], id: 'unsafe', clusterId: 'unsafe', link: 'javascript:alert(1)' },
  );
  await wait(2 * MINUTE + 1000, 5000);
  expect(rows(app)).toEqual(['new', 'h1', 'h4', 'h5', 'h6']);
});

test('it reads in Korean', async () => {
  device.language = 'ko';
  const app = await launch('/news');
  await app.press(/3개 언론사/);
  expect(app.getByText('같은 이슈, 3개 언론사의 제목')).toBeTruthy();
});
