import { serveStocks } from '@/tests/support/watchlist';

import { device, launch, store, wait, watch } from './support';

const tiles = (app) => app.queryAllByTestId(/^tile-\d/).map(({ props }) => props.testID.slice(5));

beforeEach(() => Object.assign(device.screen, { width: 390, height: 844, fontScale: 1 }));

test('pages of six cycle and loop with the screen awake, and a tile opens its stock', async () => {
  const codes = serveStocks(device.relay, 12);
  watch(...codes);
  const app = await launch('/stand');
  await app.press('Show the board');
  for (const page of [codes.slice(0, 6), codes.slice(6), codes.slice(0, 6)]) {
    expect([tiles(app), app.getAllByTestId('today-line', { includeHiddenElements: true }).length]).toEqual([page, 6]);
    await wait(15_100, 1000);
  }
  expect(device.wakeLocks.size).toBe(1);
  const { name } = device.relay.data.quotes[8].regular;
  await app.press(`${name}, 278,500 won, up +2.20%, Regular, R1–R2`);
  expect([tiles(app), app.getByTestId('stand-name').props.children]).toEqual([[], name]);
});

test('the board is remembered, and a link to one stock still opens that stock', async () => {
  watch('005930', '000660');
  await (await launch('/stand')).press('Show the board');
  expect(tiles(await launch('/stand?code=000660'))).toEqual([]);
  const app = await launch('/stand');
  expect(tiles(app)).toEqual(['005930', '000660']);
  await app.press('Show one stock');
  expect(tiles(await launch('/stand'))).toEqual([]);
});

test('only the tile whose quote stops coming turns Delayed', async () => {
  store('stand-board', true);
  watch('005930', '000660');
  const app = await launch('/stand');
  device.relay.data.quotes.shift();
  await wait(32_000, 1000);
  expect(app.within(app.getByTestId('tile-005930')).getByText('Delayed 10:15')).toBeTruthy();
  expect(app.getAllByText(/Delayed/)).toHaveLength(1);
});
