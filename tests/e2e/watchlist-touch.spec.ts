import type { Locator, Page } from '@playwright/test';

import { serveStocks } from '@/tests/support/watchlist';

import { expect, test, watch } from './support';

test.use({ hasTouch: true });

const storedCodes = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage['stock-quote-widget/watchlist']).value.map(({ code }) => code));
const scrolled = (page: Page) => page.getByTestId('watchlist').evaluate((list) => list.scrollTop);

async function open(page: Page) {
  await page.goto('/');
  await expect(page.getByTestId('today-line').first()).toBeAttached();
}

/** Puts a finger on the middle of the target, and unless it rests, moves it at once. */
async function touch(target: Locator, start?: { x: number; y: number }) {
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await target.page().context().newCDPSession(target.page());
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd') =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: type === 'touchEnd' ? [] : [{ ...point }] });
  async function moveBy({ x, y }: typeof point) {
    for (let step = 0; step < 8; step++) {
      Object.assign(point, { x: point.x + x / 8, y: point.y + y / 8 });
      await send('touchMove');
    }
  }
  await Promise.all([send('touchStart'), start && moveBy(start)]);
  return { point, moveBy, lift: () => send('touchEnd') };
}

/** A row grows a little once it has been picked up. */
const lifted = (row: Locator) => expect.poll(async () => (await row.boundingBox())!.width).toBeGreaterThan(362);

test('a scroll that starts on a handle scrolls, and reorders nothing', async ({ app, page, context }) => {
  const codes = serveStocks(app.relay, 20);
  await watch(context, ...codes);
  await open(page);
  await page.getByRole('button', { name: 'Edit' }).tap();
  await (await touch(page.getByTestId('grip').nth(5), { x: 0, y: -280 })).lift();
  await expect.poll(() => scrolled(page)).toBeGreaterThan(150);
  expect(await storedCodes(page)).toEqual(codes);
});

test('a row dragged to just above the banner scrolls the list along', async ({ app, page, context }) => {
  const codes = serveStocks(app.relay, 14);
  await watch(context, ...codes);
  await open(page);
  await page.getByRole('button', { name: 'Edit' }).tap();
  const finger = await touch(page.getByTestId('grip').first());
  await lifted(page.getByTestId('row-005930'));
  const banner = (await page.getByTestId('ad-banner').boundingBox())!;
  await finger.moveBy({ x: 0, y: banner.y - 36 - finger.point.y });
  const top = async (code: string) => (await page.getByTestId(`row-${code}`).boundingBox())!.y;
  await expect.poll(async () => (await top('005930')) - (await top(codes.at(-1)!))).toBeGreaterThan(40);
  expect(await top('005930')).toBeLessThan(banner.y - 60);
  await finger.lift();
  await expect.poll(async () => (await storedCodes(page)).at(-1)).toBe('005930');
});

test('outside Edit mode a row is dragged after a long press, which does not open it', async ({ page, context }) => {
  await watch(context, '005930', '000660', '035420');
  await open(page);
  const finger = await touch(page.getByTestId('row-005930'));
  await lifted(page.getByTestId('row-005930'));
  await finger.moveBy({ x: 0, y: 80 });
  await finger.lift();
  await expect.poll(() => storedCodes(page)).toEqual(['000660', '005930', '035420']);
  await expect(page).toHaveURL('/');
  await page.getByTestId('row-035420').tap();
  await expect(page).toHaveURL('/stand?code=035420');
});

test('one row at a time is swiped open, with its name in view', async ({ page, context }) => {
  await watch(context, '000270', '005930', '035420');
  await open(page);
  const deletes = page.getByRole('button', { name: /^Delete / });
  for (const row of [1, 0]) {
    await (await touch(page.getByTestId(/^row-/).nth(row), { x: -160, y: 0 })).lift();
    await expect(deletes.nth(row)).toBeInViewport({ ratio: 0.9 });
  }
  await expect(deletes.nth(1)).not.toBeInViewport({ ratio: 0.1 });
  await expect(page.getByText('기아')).toBeInViewport({ ratio: 1 });
  await page.getByTestId('row-035420').tap();
  await expect(deletes.nth(0)).not.toBeInViewport({ ratio: 0.1 });
  await expect(page).toHaveURL('/');
});
