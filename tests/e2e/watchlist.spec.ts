import type { Page } from '@playwright/test';

import { SESSION_TIMES } from '@/server/stand-in/standIn';
import { serveStocks } from '@/tests/support/watchlist';

import { expect, test, watch } from './support';

const storedCodes = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage['stock-quote-widget/watchlist']).value.map(({ code }) => code));

async function openEditable(page: Page) {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Delete 삼성전자', exact: true })).toBeAttached();
  await page.waitForTimeout(500);
}

async function drag(page: Page, from: { x: number; y: number }, by: { x: number; y: number }) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  for (let step = 1; step <= 12; step++) {
    await page.waitForTimeout(40);
    await page.mouse.move(from.x + (by.x * step) / 12, from.y + (by.y * step) / 12);
  }
  await page.waitForTimeout(300);
  await page.mouse.up();
}

test('check 1: a fresh install shows the empty prompt', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Add your first stock')).toBeVisible();
});

test('check 7: at 16:00 KST a row has the After badge and the after-hours price', async ({ app, page, context }) => {
  app.setTime(SESSION_TIMES.AFTER);
  await page.clock.install({ time: SESSION_TIMES.AFTER });
  await watch(context, '005930');
  await page.goto('/');
  await expect(page.getByTestId('row-005930')).toContainText(/280,000.*After.*▲ 7,500/);
});

test('a swipe uncovers Delete without opening the stock, and Undo brings it back', async ({ page, context }) => {
  await watch(context, '005930', '000660');
  await openEditable(page);
  const row = (await page.getByTestId('row-005930').boundingBox())!;
  await drag(page, { x: row.x + 250, y: row.y + 30 }, { x: -140, y: 0 });
  await page.getByRole('button', { name: 'Delete 삼성전자' }).click();
  await expect(page).toHaveURL('/');
  await expect.poll(() => storedCodes(page)).toEqual(['000660']);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => storedCodes(page)).toEqual(['005930', '000660']);
});

test('dragging the grip reorders, and the order survives a reload', async ({ page, context }) => {
  await watch(context, '005930', '000660', '035420');
  await openEditable(page);
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByTestId('grip').first().hover();
  const grip = (await page.getByTestId('row-005930').getByTestId('grip').boundingBox())!;
  await drag(page, { x: grip.x + 20, y: grip.y + 30 }, { x: 0, y: 175 });
  await expect.poll(() => storedCodes(page)).toEqual(['000660', '035420', '005930']);
  await page.reload();
  await expect(page.getByTestId(/^row-/).last()).toContainText('삼성전자');
});

test('a keyboard can reorder and delete', async ({ page, context }) => {
  await watch(context, '005930', '000660');
  await openEditable(page);
  await page.getByRole('button', { name: /^삼성전자, / }).press('Alt+ArrowDown');
  await expect.poll(() => storedCodes(page)).toEqual(['000660', '005930']);
  await page.getByRole('button', { name: /^삼성전자, / }).press('Delete');
  await expect.poll(() => storedCodes(page)).toEqual(['000660']);
});

test('a double tap in Edit mode deletes one stock, and its notice moves no row', async ({ page, context }) => {
  await watch(context, '005930', '000660', '035420');
  await openEditable(page);
  await page.getByRole('button', { name: 'Edit' }).click();
  const before = await page.getByTestId('row-005930').boundingBox();
  await page.getByRole('button', { name: 'Delete SK하이닉스' }).dblclick();
  await expect(page.getByRole('button', { name: 'Undo' })).toHaveCount(1);
  expect(await page.getByTestId('row-005930').boundingBox()).toEqual(before);
  expect(await storedCodes(page)).toEqual(['005930', '035420']);
});

test('a stock added to a long list is confirmed and brought into view', async ({ app, page, context }) => {
  const codes = serveStocks(app.relay, 25);
  await watch(context, ...codes.slice(0, -1));
  await openEditable(page);
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('textbox').fill(codes.at(-1)!);
  await page.getByTestId(`result-${codes.at(-1)}`).click();
  await expect(page.getByRole('alert')).toContainText('added');
  const top = async (id: string) => (await page.getByTestId(id).boundingBox())!.y;
  await expect(page.getByTestId(`row-${codes.at(-1)}`)).toBeInViewport();
  await expect.poll(async () => (await top('ad-banner')) - (await top(`row-${codes.at(-1)}`))).toBeGreaterThan(70);
});

test('on a narrow screen two funds that differ in their last word are shown whole', async ({ page, context }) => {
  await page.setViewportSize({ width: 260, height: 700 });
  await watch(context, '423920', '381180', '005930');
  await openEditable(page);
  for (const name of [page.getByText(/반도체레버리지\(합성\)$/), page.getByText(/반도체나스닥$/)]) {
    await expect(name).toBeInViewport({ ratio: 1 });
    const cut = await name.evaluate(
      (text) => text.scrollHeight > text.clientHeight || text.scrollWidth > text.clientWidth,
    );
    expect(cut).toBe(false);
    await expect(name.locator('+ *'), 'its price').toBeInViewport({ ratio: 1 });
  }
});

for (const [width, leastRight] of [
  [390, 370],
  [1280, 1200],
]) {
  test(`at ${width} wide the rows use the width, and stay put as the rest loads`, async ({ page, context }) => {
    await page.setViewportSize({ width, height: 800 });
    await watch(context, '005930', '000660', '035420', '247540');
    const rest = new Promise<() => void>((resolve) =>
      page.route(/laterParts/, (route) => resolve(() => route.continue())),
    );
    await page.goto('/', { waitUntil: 'commit' });
    await expect(page.getByText('118,400')).toBeVisible();
    const box = () => page.getByTestId('row-247540').boundingBox();
    const first = (await box())!;
    expect(first.x + first.width).toBeGreaterThan(leastRight);
    (await rest)();
    await expect(page.getByTestId('today-line')).toHaveCount(4);
    await expect.poll(box).toEqual(first);
  });
}
