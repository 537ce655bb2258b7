import type { Locator, Page } from '@playwright/test';

import { expect, test, watch } from './support';

/** Two taps 150 ms apart by their own stamps, the second after `between`, however slow this machine is. */
async function doubleTap(page: Page, target: Locator, between: () => Promise<unknown>) {
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await target.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (const timestamp of [start, start + 0.15]) {
    const tap = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1, timestamp } as const;
    for (const type of ['mousePressed', 'mouseReleased'] as const)
      await session.send('Input.dispatchMouseEvent', { type, ...tap });
    await between();
  }
}

const row = (page: Page) => page.getByRole('button', { name: /^삼성전자, [\d,]+ won/ });

test('a double tap is one action, whatever comes under the finger', async ({ page, context }) => {
  await watch(context, '005930', '000660');
  await page.goto('/', { waitUntil: 'networkidle' });
  const close = page.getByRole('button', { name: 'Close', exact: true });
  await doubleTap(page, row(page), () => close.waitFor());
  await page.waitForTimeout(500);
  await expect(page.getByRole('button', { name: 'Pause cycling' })).toBeVisible();

  await doubleTap(page, close, () => row(page).waitFor());
  await page.waitForTimeout(500);
  await expect(page).toHaveURL('/');
});

test('a double tap on Remove ads only buys, and each tap on a stepper counts', async ({ page }) => {
  await page.goto('/settings');
  await doubleTap(page, page.getByRole('button', { name: /longer/i }), async () => {});
  await expect(page.getByText('25 s')).toBeVisible();
  await doubleTap(page, page.getByRole('button', { name: 'Remove ads' }), () => page.getByRole('alert').waitFor());
  await expect(page.getByRole('alert')).not.toContainText(/restored/i);
});

test('two tabs follow each other’s list', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByText('Add your first stock')).toBeVisible();
  const other = await context.newPage();
  await other.goto('/search?q=005930');
  await other
    .getByRole('button', { name: /^삼성전자/ })
    .first()
    .click();
  await expect(row(page)).toBeVisible();
});

test.describe('when the later chunk cannot be loaded', () => {
  const CHUNK = '**/laterParts-*.js';

  function countLoads(page: Page) {
    const loads: string[] = [];
    page.on('request', (request) => request.isNavigationRequest() && loads.push(request.url()));
    return loads;
  }

  test('an upgrade is met by a reload', async ({ page }) => {
    await page.route(CHUNK, (route) => route.fulfill({ status: 404 }), { times: 1 });
    await page.goto('/settings');
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('the page reloads only once', async ({ page }) => {
    const loads = countLoads(page);
    await page.route(CHUNK, (route) => route.fulfill({ status: 404 }));
    await page.goto('/settings');
    await expect.poll(() => loads.length).toBe(2);
    await page.getByRole('button', { name: 'Retry' }).click();
    await page.waitForLoadState('networkidle');
    expect(loads).toHaveLength(2);
  });

  test('the page stays if the server is away, and Retry works once it is back', async ({ page }) => {
    const loads = countLoads(page);
    await page.route('**/*', (route) =>
      route.request().resourceType() === 'fetch' || route.request().url().includes('laterParts')
        ? route.abort()
        : route.continue(),
    );
    await page.goto('/settings', { waitUntil: 'networkidle' });
    await page.unrouteAll();
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    expect(loads).toHaveLength(1);
  });
});
