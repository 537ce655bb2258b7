import { startDemo } from '@/server/cli/demo';
import { clockFrom } from '@/server/src/clock';
import { SESSION_TIMES } from '@/server/stand-in/standIn';

import { expect, test } from './support';

test('on the real relay and the sample market: search, add, and see a moving price in its zone', async ({ page }) => {
  const demo = await startDemo({ clock: clockFrom(SESSION_TIMES.REGULAR), webDir: 'dist/web' });
  try {
    await page.goto(demo.url);
    await page.getByRole('button', { name: 'Search' }).first().click();
    await page.getByRole('textbox').fill('005930');
    await page
      .getByRole('button', { name: /삼성전자/ })
      .first()
      .click();
    await page.goto(demo.url);
    await page.getByRole('button', { name: /^삼성전자, .*won/ }).click();
    await expect(page.getByTestId('zone-marker')).toBeVisible();
    await expect(page.getByTestId('stand')).toContainText('Sample data');
    const first = await page.getByTestId('stand-price').innerText();
    await expect(page.getByTestId('stand-price')).not.toHaveText(first, { timeout: 90_000 });
  } finally {
    await page.close();
    await demo.close();
  }
});
