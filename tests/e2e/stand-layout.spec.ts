import { SESSION_TIMES } from '@/server/stand-in/standIn';
import { EXTREME_CODES, serveExtremes, STAND_SIZES } from '@/tests/support/standCases';

import { expect, test, watch } from './support';

/** Runs in the page: every text that is cut short, leaves the screen or lies on another. */
function faults() {
  const mayEndInEllipsis = ['stand-next', 'stand-headline', 'tile-name'];
  const texts = [...document.querySelectorAll<HTMLElement>('[data-testid=stand] [dir=auto]')]
    .filter((element) => element.textContent)
    .map((element) => {
      const { left, right, top, bottom } = element.getBoundingClientRect();
      // A line box is taller than its letters.
      const leading = parseFloat(getComputedStyle(element).fontSize) * 0.15;
      return { element, text: element.textContent, left, right, top: top + leading, bottom: bottom - leading };
    });
  return texts.flatMap((a, index) => [
    ...(a.element.scrollWidth > a.element.clientWidth + 1 && !mayEndInEllipsis.includes(a.element.dataset.testid!)
      ? [`cut: ${a.text}`]
      : []),
    ...(a.left < 0 || a.top < 0 || a.right > innerWidth || a.bottom > innerHeight ? [`outside: ${a.text}`] : []),
    ...texts
      .slice(index + 1)
      .filter((b) => a.left < b.right - 1 && b.left < a.right - 1 && a.top < b.bottom && b.top < a.bottom)
      .map((b) => `overlap: ${a.text} and ${b.text}`),
  ]);
}

for (const locale of ['ko', 'en']) {
  for (const scene of ['REGULAR', 'CLOSED'] as const) {
    test.describe(locale, () => {
      test.use({ locale, reducedMotion: 'reduce' });
      // The fullest screen: closed, sample data, offline and delayed, with large text.
      const fullest = scene === 'CLOSED';

      test(`nothing is clipped or overlaps at any size while ${scene}`, async ({ app, page, context }) => {
        test.slow();
        serveExtremes(app.relay);
        app.setTime(SESSION_TIMES[scene]);
        app.relay.switches.sample = fullest;
        await page.clock.install();
        await watch(context, ...EXTREME_CODES);
        await page.goto('/stand');
        await expect(page.getByTestId('zone-marker')).toBeAttached();
        await page.keyboard.press(' ');
        await page.evaluate(() => document.fonts.ready);
        if (fullest) {
          await page.evaluate(() => (document.documentElement.style.fontSize = '32px'));
          await context.setOffline(true);
          await page.clock.fastForward('05:00:00');
          await expect(page.getByRole('alert')).toBeVisible();
        }
        const found: string[] = [];
        for (const size of [...STAND_SIZES].reverse()) {
          await page.setViewportSize(size);
          await expect
            .poll(async () => (await page.getByTestId('stand').boundingBox())!.width / size.width)
            .toBeCloseTo(0.92, 1);
          await expect
            .poll(async () => (await page.getByTestId('stand').boundingBox())!.height / size.height)
            .toBeCloseTo(0.96, 1.5);
          for (const code of [...EXTREME_CODES, 'board', 'page 2', 'page 3']) {
            if (code === 'board') await page.keyboard.press('b');
            await expect(page.getByTestId('board')).toHaveCount(EXTREME_CODES.includes(code) ? 0 : 1);
            found.push(
              ...(await page.evaluate(faults)).map((fault) => `${size.width}×${size.height} ${code} ${fault}`),
            );
            await page.keyboard.press('ArrowRight');
          }
          await page.keyboard.press('b');
        }
        expect(found).toEqual([]);
      });
    });
  }
}

test('278,500 is at least 76 pt at 390 wide', async ({ page, context }) => {
  await watch(context, '005930');
  await page.goto('/stand');
  const price = page.getByTestId('stand-price');
  await expect(price).toHaveText('278,500');
  expect(await price.evaluate((element) => parseFloat(getComputedStyle(element).fontSize))).toBeGreaterThanOrEqual(76);
});
