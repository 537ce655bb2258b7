import { DAY, MINUTE } from '@/domain/time';
import { serveStocks, watchlistOf } from '@/tests/support/watchlist';

import { device, happen, launch, store, stored, wait, watch } from './support';

const THREE = ['000660', '005930', '035420'];
const storedCodes = () => stored('watchlist').map(({ code }) => code);
const quoteOf = (code: string) => device.relay.data.quotes.find(({ regular }) => regular.code === code)!.regular;
const shownCodes = (app) => app.getAllByTestId(/^row-/).map((row) => row.props.testID.slice(4));

test('the strip, a line in each row, and a count that leaves out a late figure', async () => {
  watch(...THREE);
  const app = await launch();
  expect(app.within(app.getByTestId('market-strip')).getByText('KOSDAQ')).toBeTruthy();
  expect(app.getAllByTestId('today-line', { includeHiddenElements: true })).toHaveLength(3);
  expect(app.getByTestId('movers')).toHaveTextContent(/^Up\s1 · Down\s1 · Flat\s1$/);
  device.relay.data.quotes.shift();
  await wait(31_000, 1000);
  expect(app.getByTestId('movers')).toHaveTextContent(/^Up\s0 · Down\s1 · Flat\s1 · 1\snot\scounted$/);
});

test('the first price waits for neither strip nor lines, and a tick draws only the row that changed', async () => {
  watch(...THREE);
  device.relay.switches.delayMs = 1000;
  const app = await launch();
  expect(device.relay.requests.filter((path) => /indices|intraday/.test(path))).toEqual([]);
  await wait(1250);
  expect(app.getByText('278,500')).toBeTruthy();

  await wait(10_000, 500);
  const drawn = () => THREE.map((code) => app.within(app.getByTestId(`row-${code}`)).getByText(code).props);
  const before = drawn();
  quoteOf('005930').price = 279_000;
  await wait(8000, 500);
  expect(drawn().map((props, row) => props !== before[row])).toEqual([false, true, false]);
});

test('sorting is a view: it is remembered, leaves the saved order alone, and stands still under a finger', async () => {
  watch(...THREE);
  let app = await launch();
  await app.press('Sort: My order');
  await app.press('Top % gain', 'radio');
  app = await launch();
  expect(shownCodes(app)).toEqual(['005930', '035420', '000660']);

  await happen(() => app.fireEvent(app.getByTestId('watchlist'), 'touchStart'));
  quoteOf('000660').changePct = 9;
  await wait(9000, 1000);
  expect(app.getByText('+9.00%')).toBeTruthy();
  expect(shownCodes(app)).toEqual(['005930', '035420', '000660']);
  quoteOf('035420').changePct = 12;
  await happen(() => app.fireEvent(app.getByTestId('watchlist'), 'touchEnd', { nativeEvent: { touches: [] } }));
  await wait(9000, 1000);
  expect(shownCodes(app)).toEqual(['035420', '000660', '005930']);

  await app.press('Edit');
  expect([shownCodes(app), storedCodes()]).toEqual([THREE, THREE]);
});

test('two deletions can each be undone, also after a tap on the bolt', async () => {
  watch(...THREE);
  const app = await launch();
  await app.press('Edit');
  await app.press('Delete 삼성전자');
  await app.press('Delete NAVER');
  await app.press('Live card', 'switch');
  expect(storedCodes()).toEqual(['000660']);
  await happen(() => app.fireEvent.press(app.getAllByText('Undo')[1]));
  await app.press('Undo');
  expect(storedCodes()).toEqual(THREE);
});

test.each([
  ['Share as text', /^SK하이닉스 000660\n삼성전자 005930\nNAVER 035420$/],
  ['Share as a link', /\/search\?q=000660,005930,035420$/],
])('"%s" goes to the share sheet, and fills a new phone’s list', async (option, expected) => {
  watch(...THREE);
  let app = await launch();
  const share = jest.spyOn(jest.requireActual('react-native').Share, 'share').mockResolvedValue({});
  await app.press('Share the list');
  await app.press(option);
  const { message } = share.mock.calls[0][0] as { message: string };
  expect(message).toMatch(expected);

  watch();
  app = await launch('/search');
  await happen(() => app.fireEvent.changeText(app.getByLabelText('Stock name or code'), message));
  await app.press('Add 3 stocks');
  expect(storedCodes()).toEqual(THREE);
});

test('a list that does not all fit says what was not found and what was left out', async () => {
  watch(...serveStocks(device.relay, 28));
  const [quote] = device.relay.data.quotes;
  device.relay.data.quotes.push({ ...quote, regular: { ...quote.regular, code: '999990', name: '새길전자' } });
  const app = await launch(`/search?q=${encodeURIComponent('삼성전자,999990,에코프로비앰,KODEX 200,TIGER 200')}`);
  for (const text of ['1 not found', '에코프로비앰', '에코프로비엠', '1 in your watchlist']) {
    expect(app.getByText(text)).toBeTruthy();
  }
  expect(storedCodes()).toHaveLength(28);
  await app.press('Add 2 stocks');
  expect(storedCodes().slice(28)).toEqual(['999990', '069500']);
  expect(app.getByText('1 left out by the limit of 30')).toBeTruthy();
  expect(app.getByLabelText('Add TIGER 200')).toBeTruthy();

  await happen(() => app.fireEvent.changeText(app.getByLabelText('Stock name or code'), '005930,'.repeat(3000)));
  expect(app.getByText(/The limit is 20,000 characters/)).toBeTruthy();
});

test('one bad row in the stored list costs only that row', async () => {
  const [first, second, third] = watchlistOf(THREE);
  store('watchlist', [first, { ...second, code: 5930 }, { ...third, addedAt: 'yesterday' }]);
  expect(shownCodes(await launch())).toEqual(['000660', '035420']);
});

test.each([
  [false, '삼성일렉'],
  [true, '삼성전자'],
])('a renamed stock takes its new name, which is saved unless it is sample data (%s)', async (sample, name) => {
  watch('005930');
  device.relay.switches.sample = sample;
  quoteOf('005930').name = '삼성일렉';
  expect((await launch()).getByText('삼성일렉')).toBeTruthy();
  expect(stored('watchlist')).toMatchObject([{ name }]);
});

describe('a stock with no quotes', () => {
  const unlist = () => (device.relay.data.listing = device.relay.data.listing.filter(({ code }) => code !== '035720'));
  beforeEach(() => watch('005930', '035720'));

  test('is called delisted within a day of leaving the listing, and can be removed', async () => {
    expect((await launch()).queryByText('Delisted')).toBeNull();
    unlist();
    jest.setSystemTime(Date.now() + DAY + MINUTE);
    const app = await launch();
    await wait(1000);
    expect(app.within(app.getByTestId('row-035720')).getByText('Delisted')).toBeTruthy();
    await app.press('Delete 카카오');
    expect(storedCodes()).toEqual(['005930']);
  });

  test.each([
    ['with only the starter table', '/listing', '999990'],
    ['while the relay cannot ask its source', '/quote?codes=035720', '035720'],
  ])('is not called delisted %s', async (_, failing, code) => {
    unlist();
    watch('005930', code);
    const { answer } = device.relay;
    device.relay.answer = async (path) => ({ ...(await answer(path)), ...(path === failing && { status: 503 }) });
    const app = await launch();
    await wait(1000);
    expect(device.relay.requests).toContain(failing);
    expect(app.queryByText('Delisted')).toBeNull();
  });
});
