import { device, happen, launch, stored, watch } from './support';

const KEY = 'stock-quote-widget/watchlist';
const service = () => jest.requireActual('@/services/watchlist/watchlist');
const add = (code: string) => service().addStock({ code, name: code });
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
