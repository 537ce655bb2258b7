import type { Page } from '@playwright/test';

import { SESSION_TIMES } from '@/server/stand-in/standIn';

import { expect, test, watch } from './support';

const storedCodes = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage['stock-quote-widget/watchlist']).value.map(({ code }) => code));

async function openEditable(page: Page) {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Delete 삼성전자' })).toBeAttached();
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
  await expect(page.getByTestId('row-005930')).toContainText(/After.*280,000.*▲ 7,500/);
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
