import type { Page } from '@playwright/test';

import { kstInstant } from '@/domain/time';
import { startDemo } from '@/server/cli/demo';
import { clockFrom } from '@/server/src/clock';
import { SESSION_TIMES } from '@/server/stand-in/standIn';

import { expect, test, watch } from './support';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const adBanners = (page: Page) => page.getByTestId('ad-banner').filter({ visible: true });

async function expectOnEveryTab(page: Page, banners: number) {
  for (const name of ['Today', 'Quotes', 'Flows', 'News', 'Watchlist']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('tab', { name })).toHaveAttribute('aria-selected', 'true');
    await expect(adBanners(page)).toHaveCount(banners);
  }
}

test('check 1: with no stocks Today hides "My stocks vs KOSPI", and with one it shows it', async ({
  page,
  context,
}) => {
  await page.goto('/today');
  await expect(page.getByText('▲ Up', { exact: true })).toBeVisible();
  await expect(page.getByText('My stocks vs KOSPI')).toHaveCount(0);
  await watch(context, '005930');
  await page.reload();
  await expect(page.getByText('+1.46')).toBeVisible();
});

test('check 9: one banner is on each tab, and none on any other screen', async ({ page, context }) => {
  await watch(context, '005930');
  await page.goto('/');
  await expectOnEveryTab(page, 1);
  for (const name of ['Stand mode', 'Search', 'Settings']) {
    await button(page, name).click();
    await expect(adBanners(page)).toHaveCount(0);
    await page.goBack();
    await expect(adBanners(page)).toHaveCount(1);
  }
  await page.goto('/compare');
  await expect(button(page, 'Back')).toBeVisible();
  await expect(adBanners(page)).toHaveCount(0);
});

test('check 9: only a completed purchase removes the banner, and Restore does after a reinstall', async ({ page }) => {
  async function inSettings(action: string, message: string) {
    await button(page, 'Settings').click();
    await button(page, action).click();
    await expect(page.getByText(message)).toBeVisible();
    await button(page, 'Back').click();
  }
  const wipe = () => page.evaluate(() => localStorage.clear());

  await page.goto('/');
  await page.evaluate(() => localStorage.setItem('stock-quote-widget/local-billing-result', 'CANCELLED'));
  await inSettings('Remove ads', 'The purchase was cancelled.');
  await expect(adBanners(page)).toHaveCount(1);

  await wipe();
  await inSettings('Remove ads', 'The purchase is complete.');
  await page.reload();
  await expectOnEveryTab(page, 0);

  await wipe();
  await page.reload();
  await expect(adBanners(page)).toHaveCount(1);
  await inSettings('Restore purchase', 'Your purchase is restored.');
  await expectOnEveryTab(page, 0);
});

test('check 10: FX +1.3% alerts once, across a restart and across midnight', async ({ page, app }) => {
  const alerts = page.getByTestId('alert-banner');
  async function restartAt(date: string, time: string) {
    app.setTime(kstInstant(date, time));
    await page.reload();
    await expect(page.getByText(`As of ${time}`, { exact: true }).first()).toBeVisible();
  }

  app.relay.switches.fxJump = true;
  await page.goto('/today');
  await expect(alerts).toHaveText(/KRW\/USD is up \+1\.30%/);
  await restartAt('2026-09-30', '11:00');
  await expect(alerts).toHaveText(/10:1\d/);
  await button(page, /^Close alert/).click();

  await restartAt('2026-09-30', '23:50');
  await expect(alerts).toHaveCount(0);
  await restartAt('2026-10-01', '00:10');
  await expect(alerts).toHaveCount(0);

  app.relay.data.today.fxBase = 1382.75;
  await restartAt('2026-10-01', '10:00');
  await expect(alerts).toHaveText(/10:00/);
});

test('a threshold is kept after Enter, Back or a reload, and its error stays in view', async ({ page }) => {
  const field = page.getByLabel('WTI oil threshold (%)');
  await page.goto('/settings');
  // What is left of a small phone above its keyboard.
  await page.setViewportSize({ width: 320, height: 300 });
  await field.fill('lots');
  await expect(page.getByText(/^Enter a number/)).toBeInViewport();

  await field.fill('1,5');
  await field.press('Enter');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await expect(field).toHaveValue('1.5');

  await field.fill('2.5%');
  await page.reload();
  await expect(field).toHaveValue('2.5');

  await field.fill('3');
  await button(page, 'Back').click();
  await page.goto('/settings');
  await expect(field).toHaveValue('3');
});

for (const session of ['PRE', 'REGULAR', 'AFTER', 'CLOSED'] as const) {
  test(`through the real relay, Today and Flows are whole and current in ${session}`, async ({ page, context }) => {
    const clock = clockFrom(SESSION_TIMES[session]);
    const demo = await startDemo({ clock, webDir: 'dist/web', env: { RELAY_LOG_LEVEL: 'silent' } });
    try {
      await watch(context, '005930', '069500');
      for (const [path, text] of [
        ['/today', session === 'PRE' ? /^The comparison starts/ : '2 stocks'],
        ['/flows', '20-day total'],
      ] as const) {
        await page.goto(demo.url + path);
        await expect(page.getByText(text)).toBeVisible();
        await expect(page.getByText('Sample data', { exact: true })).toBeVisible();
        await expect(page.getByText('Delayed')).toHaveCount(0);
        // A relay that starts before the open never saw the last session's turnover, program trades or breadth.
        if (session !== 'PRE') await expect(page.getByText('—')).toHaveCount(0);
      }
    } finally {
      await demo.close();
    }
  });
}
