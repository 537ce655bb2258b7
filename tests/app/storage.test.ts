import { watchlistOf } from '@/tests/support/watchlist';

import { device, happen, launch, store, stored, watch } from './support';

const KEY = 'stock-quote-widget/watchlist';
const service = () => jest.requireActual('@/services/watchlist/edits');
const add = (code: string) => service().addStocks([{ code, name: code }]);
const codes = () => stored('watchlist').map(({ code }) => code);

test('rapid edits all persist, in order', async () => {
  await launch();
  await happen(() => {
    ['005930', '000660', '035420'].forEach(add);
    service().removeStock('000660');
    service().moveStock('035420', 0);
  });
  expect(codes()).toEqual(['035420', '005930']);
});

test.each([
  ['{"version":1,"val', /couldn’t be read/],
  ['{"version":2,"value":[]}', /newer version/],
])('a watchlist saved as %s is kept aside and reported', async (text, message) => {
  device.storage.set(KEY, text);
  const app = await launch();
  expect(app.getByText(message)).toBeTruthy();
  expect(device.storage.get(KEY)).toBe(text);
  await happen(() => add('005930'));
  expect([device.storage.get(`${KEY}.kept.1`), codes()]).toEqual([text, ['005930']]);
});

test('a watchlist that could not be opened is not overwritten, and gains the edit later', async () => {
  watch('000660');
  device.failReads = true;
  const app = await launch();
  await happen(() => add('005930'));
  expect(codes()).toEqual(['000660']);
  expect(app.getByText(/watchlist couldn’t be opened/)).toBeTruthy();
  device.failReads = false;
  await happen(() => add('035420'));
  expect(codes()).toEqual(['000660', '005930', '035420']);
});

test('a failed write is reported, and Retry saves it', async () => {
  const app = await launch();
  device.failWrites = true;
  await happen(() => add('005930'));
  expect(app.getByText(/watchlist couldn’t be saved/)).toBeTruthy();
  device.failWrites = false;
  await app.press('Retry');
  expect(codes()).toEqual(['005930']);
});

test('a corrupt cache neither stops the app nor touches the watchlist', async () => {
  watch('005930');
  device.storage.set('stock-quote-widget/cache.1/quotes', '[{"id":"","data":{"005930":7}},nul');
  const app = await launch();
  expect(app.getByText('278,500')).toBeTruthy();
  expect(codes()).toEqual(['005930']);
});

test('a bad row costs only that row, and is reported once', async () => {
  const [first, last] = watchlistOf(['005930', '000660']);
  store('watchlist', [first, { code: 7 }, null, last]);
  const text = device.storage.get(KEY);
  let app = await launch();
  expect(app.getByText(/Part of your saved watchlist was damaged/)).toBeTruthy();
  expect([codes(), device.storage.get(`${KEY}.kept.1`)]).toEqual([['005930', '000660'], text]);
  app = await launch();
  expect(app.queryByText(/watchlist was damaged/)).toBeNull();
});

test('a kept copy that can now be read joins the list, once', async () => {
  watch('035420');
  device.storage.set(`${KEY}.kept.1`, '{"version":1,"val');
  device.storage.set(`${KEY}.kept.2`, JSON.stringify({ version: 1, value: [...watchlistOf(['005930', '035420']), 7] }));
  const app = await launch();
  expect(codes()).toEqual(['035420', '005930']);
  expect(app.getByText(/has been restored/)).toBeTruthy();
  await happen(() => service().removeStock('005930'));
  await launch();
  expect(codes()).toEqual(['035420']);
});

test('a kept setting does not undo a later choice', async () => {
  store('language', 'en');
  device.storage.set('stock-quote-widget/language.kept.1', '{"version":1,"value":"ko"}');
  await launch();
  expect(stored('language')).toBe('en');
});

test.each([
  [1, 5, { ms: 5000 }],
  [2, 7000, { ms: 7000 }],
  [0, 5, { ms: 0 }],
])('a value of version %d goes through each later migration', async (version, value, expected) => {
  const z = jest.requireActual('zod/mini');
  store('pace', value, version);
  const pace = jest.requireActual('@/services/storage/stored').createStored({
    key: 'pace',
    version: 3,
    schema: z.object({ ms: z.number() }),
    migrations: { 1: (seconds) => seconds * 1000, 2: (ms) => ({ ms }) },
    fallback: { ms: 0 },
  });
  expect(await pace.load()).toEqual(expected);
  await pace.update(({ ms }) => ({ ms: ms + 1 }));
  expect(JSON.parse(device.storage.get('stock-quote-widget/pace')!)).toEqual({
    version: 3,
    value: { ms: expected.ms + 1 },
  });
});
