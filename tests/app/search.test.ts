import { BUNDLED_TABLE, STARTER_LISTING } from '@/domain/listing';
import { DAY, MINUTE } from '@/domain/time';
import { serveStocks } from '@/tests/support/watchlist';

import { device, happen, launch, requestsTo, setAppState, setConnected, stored, wait, watch } from './support';

const NEW_STOCK = { code: '999990', name: '새길전자', market: 'KOSDAQ' } as const;
const storedCodes = () => stored('watchlist').map(({ code }) => code);
/** `npm run listing` replaces the starter. */
const withStarter = BUNDLED_TABLE.complete ? test.skip : test;

async function openSearch() {
  const app = await launch('/search');
  return Object.assign(app, {
    type: (text: string) => happen(() => app.fireEvent.changeText(app.getByLabelText('Stock name or code'), text)),
  });
}

async function finds(name: string) {
  const app = await openSearch();
  await app.type(name);
  return app.queryByRole('button', { name: new RegExp(`^${name},`) }) !== null;
}

test('check 2: a code is found and added, and adding it again shows "Already added"', async () => {
  const app = await launch();
  const add = async () => {
    await happen(() => app.fireEvent.press(app.getByLabelText('Search')));
    await happen(() => app.fireEvent.changeText(app.getByLabelText('Stock name or code'), '005930'));
    await app.press(/^삼성전자, 005930, KOSPI/);
  };
  await add();
  expect(app.getPathname()).toBe('/');
  expect(app.within(app.getByTestId('row-005930')).getByText('278,500')).toBeTruthy();
  expect(device.haptics).toBe(1);

  await add();
  expect(app.getByText('Already added')).toBeTruthy();
  expect(storedCodes()).toEqual(['005930']);
});

test('check 3: a thirty-first stock is refused with the limit', async () => {
  watch(...serveStocks(device.relay, 30));
  const app = await openSearch();
  await app.type('247540');
  await app.press(/^에코프로비엠, 247540, KOSDAQ/);
  expect(app.getByText(/limit of 30 stocks/)).toBeTruthy();
  expect(storedCodes()).toHaveLength(30);

  await app.press('Clear the search');
  expect(app.queryByText(/limit of 30/)).toBeNull();
  expect(app.getByText('Well-known stocks')).toBeTruthy();
});

test('search works on a first launch with no network, in Korean too', async () => {
  Object.assign(device, { connected: false, language: 'ko' });
  const app = await launch('/search');
  await happen(() => app.fireEvent.changeText(app.getByLabelText('종목명 또는 코드'), '네이버'));
  await app.press('NAVER, 035420, 코스피');
  expect(app.getPathname()).toBe('/');
  expect(storedCodes()).toEqual(['035420']);
});

withStarter('"No match" mentions the starter until the full table has come', async () => {
  device.connected = false;
  const app = await openSearch();
  await app.type('없는종목');
  expect(app.getByText('No match')).toBeTruthy();
  expect(app.getByText(/Only the starter list/)).toBeTruthy();

  await setConnected(true);
  expect(app.queryByText(/starter/)).toBeNull();
  expect(app.getByText('No match')).toBeTruthy();
});

describe('a code that the table lacks', () => {
  test('is looked up through the relay, and can be added', async () => {
    const [quote] = device.relay.data.quotes;
    device.relay.data.quotes.push({ ...quote, regular: { ...quote.regular, ...NEW_STOCK } });
    const app = await openSearch();
    await app.type('99999');
    expect(requestsTo('/quote')).toEqual([]);
    await app.type('999990');
    await app.press('새길전자, 999990, KOSDAQ');
    expect(stored('watchlist')).toMatchObject([{ code: '999990', name: '새길전자' }]);
  });

  test('is called unknown only once the relay has said so', async () => {
    device.relay.switches = { fail: true, delayMs: 1000 };
    const app = await openSearch();
    await app.type('999990');
    expect(app.getByLabelText('Loading')).toBeTruthy();
    await wait(1500);
    expect(app.getByText(/couldn’t be reached to check it/)).toBeTruthy();

    device.relay.switches = {};
    await app.press('Retry');
    expect(app.getByText('No KOSPI or KOSDAQ stock has this code.')).toBeTruthy();
  });
});

describe('the full table', () => {
  beforeEach(() => void device.relay.data.listing.push(NEW_STOCK));

  test('is asked for only after the first price', async () => {
    watch('005930');
    device.relay.switches.delayMs = 1000;
    const app = await launch();
    expect(requestsTo('/listing')).toEqual([]);
    await wait(1250);
    expect(app.getByText('278,500')).toBeTruthy();
    expect(requestsTo('/listing')).toHaveLength(1);
  });

  test('is kept for offline use', async () => {
    await launch();
    device.connected = false;
    expect(await finds('새길전자')).toBe(true);
  });

  test('is renewed after a week and not before, also without a restart', async () => {
    await launch();
    jest.setSystemTime(Date.now() + 6 * DAY);
    await launch();
    expect(requestsTo('/listing')).toHaveLength(1);

    await setAppState('background');
    jest.setSystemTime(Date.now() + DAY + MINUTE);
    device.relay.data.listing.push({ ...NEW_STOCK, code: '999980', name: '한결화학' });
    await setAppState('active');
    expect(requestsTo('/listing')).toHaveLength(2);
    expect(await finds('한결화학')).toBe(true);
  });

  test.each([
    ['a shorter reply', () => (device.relay.data.listing = STARTER_LISTING.slice(0, 60))],
    ['an empty reply', () => (device.relay.data.listing = [])],
    ['one row over and over', () => (device.relay.data.listing = STARTER_LISTING.map(() => STARTER_LISTING[0]))],
    ['rows without names', () => (device.relay.switches.omit = 'name')],
    ['an error', () => (device.relay.switches.fail = true)],
    [
      'the sample market’s table',
      () => {
        device.relay.switches.sample = true;
        device.relay.data.listing.splice(-1, 1, { ...NEW_STOCK, name: '가짜전자' });
      },
    ],
  ])('is not replaced by %s', async (_, spoil) => {
    await launch();
    const before = stored('listing');
    spoil();
    jest.setSystemTime(Date.now() + 8 * DAY);
    expect(await finds('새길전자')).toBe(true);
    expect(requestsTo('/listing').length).toBeGreaterThan(1);
    expect(stored('listing')).toEqual(before);
  });

  withStarter('from the sample market is labelled, and never stored', async () => {
    device.relay.switches.sample = true;
    const app = await openSearch();
    await app.type('새길');
    expect(app.getByText('새길전자')).toBeTruthy();
    expect(app.getByText('Sample data')).toBeTruthy();
    expect(stored('listing')).toBeUndefined();

    device.connected = false;
    expect(await finds('새길전자')).toBe(false);
  });
});
