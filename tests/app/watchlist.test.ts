import { SESSION_TIMES } from '@/server/stand-in/standIn';
import { serveStocks } from '@/tests/support/watchlist';

import { device, happen, launch, requestsTo, setAppState, setConnected, stored, wait, watch } from './support';

const storedCodes = () => stored('watchlist').map(({ code }) => code);

test('check 1: a fresh install shows the empty prompt, which leads to Search', async () => {
  const app = await launch();
  expect(app.getByText('Add your first stock')).toBeTruthy();
  expect(requestsTo('/quote')).toEqual([]);
  await happen(() => app.fireEvent.press(app.getByText('Search')));
  expect(app.getPathname()).toBe('/search');
});

test('a row shows name, code, price, change and session, in the device’s language', async () => {
  device.language = 'ko';
  watch('005930', '000660');
  const app = await launch();
  const row = app.within(app.getByTestId('row-000660'));
  for (const text of ['SK하이닉스', '000660', '1,652,000', '▼ 9,000', '−0.54%', '정규장']) {
    expect(row.getByText(text)).toBeTruthy();
  }
  expect(requestsTo('/quote')).toEqual(['/quote?codes=005930,000660']);
});

test('check 7: at 16:00 KST the row has the After badge and the after-hours price', async () => {
  jest.setSystemTime(SESSION_TIMES.AFTER);
  watch('005930', '069500');
  const app = await launch();
  expect(app.getByLabelText('삼성전자, 280,000 won, up +2.75%, After')).toBeTruthy();
  expect(app.getByLabelText(/^KODEX 200, 101,240 won.*Closed$/)).toBeTruthy();
});

test('a missing field shows a dash and costs nothing else', async () => {
  device.relay.switches.omit = 'changePct';
  watch('005930');
  const app = await launch();
  expect(app.within(app.getByTestId('row-005930')).getByText('—')).toBeTruthy();
  expect(app.getByText('▲ 6,000')).toBeTruthy();
});

test('a deleted stock comes back in its old place with Undo', async () => {
  watch('005930', '000660', '035420');
  const app = await launch();
  await app.press('Delete SK하이닉스');
  expect(storedCodes()).toEqual(['005930', '035420']);
  expect(app.getByText('278,500')).toBeTruthy();
  await app.press('Undo');
  expect(storedCodes()).toEqual(['005930', '000660', '035420']);
  expect(app.getByText('1,652,000')).toBeTruthy();
});

test('a screen reader can reorder, which makes no request and blanks no row', async () => {
  watch('005930', '000660');
  const app = await launch();
  const action = { nativeEvent: { actionName: 'moveUp' } };
  await happen(() => app.fireEvent(app.getByLabelText(/^SK하이닉스, /), 'accessibilityAction', action));
  expect(stored('watchlist')).toMatchObject([
    { code: '000660', order: 0 },
    { code: '005930', order: 1 },
  ]);
  expect(app.getByText('1,652,000')).toBeTruthy();
  expect(requestsTo('/quote')).toHaveLength(1);
});

test('a stock that a reply leaves out keeps its last value, and alone turns Delayed', async () => {
  watch('005930', '000660');
  const app = await launch();
  device.relay.data.quotes.shift();
  await wait(31_000);
  expect(app.getByLabelText(/^삼성전자, 278,500 won.*Delayed 10:15$/)).toBeTruthy();
  expect(app.getAllByText('Delayed')).toHaveLength(1);
});

test('offline, the last prices stay under the offline bar, and return with the network', async () => {
  watch('005930');
  const app = await launch();
  await setConnected(false);
  await wait(40_000);
  expect(app.getByText('Offline, last updated 10:15')).toBeTruthy();
  expect(app.getByText('278,500')).toBeTruthy();
  await setConnected(true);
  expect(app.queryByText(/Offline|Delayed/)).toBeNull();
});

test('thirty stocks cost one request a tick, none in the background and one on return', async () => {
  watch(...serveStocks(device.relay, 30));
  await launch();
  await wait(15_000, 1000);
  expect(requestsTo('/quote')).toHaveLength(3);
  await setAppState('background');
  await wait(1000);
  await setAppState('active');
  expect(requestsTo('/quote')).toHaveLength(4);
  await setAppState('background');
  await wait(600_000, 60_000);
  expect(requestsTo('/quote')).toHaveLength(4);
});
