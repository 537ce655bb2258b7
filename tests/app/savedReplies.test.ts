import { MINUTE } from '@/domain/time';

import { device, happen, launch, requestsTo, setConnected, wait, watch } from './support';

const add = (code: string) =>
  happen(() => jest.requireActual('@/services/watchlist/edits').addStocks([{ code, name: code }]));

function answerWith(status: number, body: string) {
  device.relay.answer = async () => ({ status, headers: {}, body });
}

test('each stock’s first price is saved at once, so a force-quit keeps it', async () => {
  await launch();
  await add('000660');
  await add('005930');
  device.connected = false;
  expect((await launch()).getByText('278,500')).toBeTruthy();
});

test('the bar gives no time when nothing has ever come', async () => {
  answerWith(502, '<html>Bad gateway</html>');
  const app = await launch();
  await add('005930');
  expect(app.getByText('Can’t reach the server')).toBeTruthy();
});

test.each([
  [503, '{"message":"The source is unavailable"}', 'The data source is down'],
  [503, '<html>No upstream</html>', 'Can’t reach the server'],
  [500, '{"message":"Fault"}', 'Server error'],
  [200, '{"not":"quotes"}', 'Server error'],
])('a %d of %s keeps the price and names its cause', async (status, body, cause) => {
  watch('005930');
  const app = await launch();
  answerWith(status, body);
  await wait(8000);
  expect(app.getByText(`${cause}, last updated 10:15`)).toBeTruthy();
  expect(app.getByText('278,500')).toBeTruthy();
});

test('check 8: on the sample market, an empty list leaves the saved charts alone', async () => {
  device.relay.switches.sample = true;
  await launch('/quotes');
  await setConnected(false);
  const app = await launch('/quotes');
  expect(app.getByTestId('series-headline')).toHaveTextContent(/6,006\.25/);
  expect(requestsTo('/quote')).toEqual([]);
});

test('a real reply drops the sample market’s saved figures', async () => {
  watch('005930');
  device.relay.switches.sample = true;
  await launch();
  device.relay.switches.sample = false;
  const { answer } = device.relay;
  device.relay.answer = (url) => (url.startsWith('/series') ? answer(url) : Promise.reject(new Error('Lost')));
  const app = await launch('/quotes');
  await app.press('Watchlist', 'tab');
  expect(app.getByText('005930')).toBeTruthy();
  expect(app.queryByText('278,500')).toBeNull();
});

test('a clock that is set back does not put off a retry', async () => {
  watch('005930');
  device.relay.switches.fail = true;
  await launch();
  const asked = requestsTo('/quote').length;
  await wait(3000);
  jest.setSystemTime(Date.now() - 10 * MINUTE);
  await wait(12_000);
  expect(requestsTo('/quote')).toHaveLength(asked + 1);
});
