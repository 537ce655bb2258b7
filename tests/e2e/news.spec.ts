import type { Page } from '@playwright/test';

import { expect, test, watch } from './support';

async function openNews(page: Page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'News' }).click();
}

test('Compare sets the outlets side by side on a small phone, and survives a reload', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openNews(page);
  await page.getByRole('button', { name: /3 outlets/ }).click();
  await expect(page).toHaveURL('/compare?cluster=cluster-a');
  await page.reload();

  const cards = page.getByTestId(/^outlet-/);
  await expect(cards).toHaveCount(3);
  const [left, right] = await Promise.all([cards.nth(0).boundingBox(), cards.nth(1).boundingBox()]);
  expect(right!.y).toBe(left!.y);
  expect(right!.x + right!.width).toBeLessThan(320);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/news');
});

test('a headline stays text, opens its article, and offline says "No connection"', async ({ app, page, context }) => {
  Object.assign(app.relay.data.news[3], { title: '<b>환율</b> & 금리', link: `${app.url}/listing` });
  await openNews(page);
  const headline = page.getByRole('link', { name: '<b>환율</b> & 금리' });
  const [article] = await Promise.all([context.waitForEvent('page'), headline.click()]);
  await expect(article).toHaveURL(`${app.url}/listing`);
  expect(await article.evaluate(() => window.opener)).toBeNull();
  await article.close();

  await context.setOffline(true);
  await expect(page.getByText(/^Offline, last updated/)).toBeVisible();
  // So soon on the same spot, it would be the second of a double tap.
  await headline.click({ position: { x: 10, y: 10 } });
  await expect(page.getByText('No connection')).toBeVisible();
});

test('of 2,000 headlines few are drawn, and "My stocks" finds the last', async ({ app, page, context }) => {
  const { data } = app.relay;
  data.news = Array.from({ length: 2000 }, (_, place) => ({
    ...data.news[3],
    id: `n${place}`,
    storyId: `n${place}`,
    codes: place === 1999 ? ['005930'] : [],
  }));
  await watch(context, '005930');
  await openNews(page);
  await page.getByTestId('headline-n0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByTestId('headline-n20')).toHaveCount(0, { timeout: 100 });
    await expect(page.getByTestId(/^headline-n\d{3}$/).first()).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [100], timeout: 60_000 });
  expect(await page.getByTestId(/^headline-/).count()).toBeLessThan(150);

  await page.getByRole('radio', { name: 'My stocks' }).click();
  await expect(page.getByTestId(/^headline-/)).toHaveCount(1);
  await expect(page.getByTestId('headline-n1999')).toBeInViewport();
});

test('new headlines do not move a scrolled list, and their button leads to them', async ({ app, page, context }) => {
  const { data } = app.relay;
  const lone = (id: string) => ({ ...data.news[3], id, storyId: id });
  data.news = Array.from({ length: 40 }, (_, place) => lone(`n${place}`));
  await openNews(page);
  await page.getByTestId('headline-n20').scrollIntoViewIfNeeded();
  const before = await page.getByTestId('headline-n20').boundingBox();

  data.news.unshift(lone('fresh'));
  await context.setOffline(true);
  await expect(page.getByText(/^Offline, last updated/)).toBeVisible();
  await context.setOffline(false);
  const button = page.getByRole('button', { name: '1 new headline' });
  await expect(button).toBeVisible();
  expect(await page.getByTestId('headline-n20').boundingBox()).toEqual(before);
  await button.click();
  await expect(page.getByTestId('headline-fresh')).toBeInViewport();
});
