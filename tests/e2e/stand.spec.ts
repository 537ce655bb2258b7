import { pivotLevels } from '@/domain/pivots';
import { SESSION_TIMES } from '@/server/stand-in/standIn';
import { serveStocks } from '@/tests/support/watchlist';

import { expect, setHidden, test, watch } from './support';

for (const [device, timezoneId, error] of [
  ['in Seoul', 'Asia/Seoul', 0],
  ['in Los Angeles with its clock ten minutes off', 'America/Los_Angeles', 600_000],
] as const) {
  test.describe(`a device ${device}`, () => {
    test.use({ timezoneId });

    test('check 4: two refreshes in 15 s under a real wake lock', async ({ app, page, context }) => {
      await page.clock.install({ time: app.clock.now() + error });
      await page.addInitScript(() => {
        const request = navigator.wakeLock.request.bind(navigator.wakeLock);
        const locks: WakeLockSentinel[] = [];
        navigator.wakeLock.request = async (type) => locks[locks.push(await request(type)) - 1]!;
        Object.assign(window, { heldLocks: () => locks.filter((lock) => !lock.released).length });
      });
      const locks = () => expect.poll(() => page.evaluate('heldLocks()'));
      await watch(context, '005930');
      await page.goto('/stand');
      await expect(page.getByTestId('stand-price')).toHaveText('278,500');
      const before = app.requestsTo('/quote').length;
      await expect.poll(() => app.requestsTo('/quote').length - before).toBeGreaterThanOrEqual(2);
      await expect(page.getByText('Delayed')).toHaveCount(0);
      await locks().toBe(1);
      await setHidden(page, true);
      await locks().toBe(0);
      await setHidden(page, false);
      await locks().toBe(1);
      await page.keyboard.press('Escape');
      await expect(page).toHaveURL('/');
      await locks().toBe(0);
    });

    test('check 5: three stocks advance in order and loop', async ({ app, page, context }) => {
      await page.clock.install({ time: app.clock.now() + error });
      await watch(context, '005930', '000660', '035420');
      await page.goto('/stand');
      await expect(page.getByTestId('stand-name')).toHaveText('삼성전자');
      for (const name of ['SK하이닉스', 'NAVER', '삼성전자']) {
        await page.clock.fastForward(15_000);
        await expect(page.getByTestId('stand-name')).toHaveText(name, { timeout: 10_000 });
        await page.waitForTimeout(300);
      }
    });

    test('check 6: the ladder, and check 7: the after-hours price', async ({ app, page, context }) => {
      app.setTime(SESSION_TIMES.AFTER);
      app.relay.data.pivots['005930'] = pivotLevels({ high: 100, low: 90, close: 95 }, 0);
      await page.clock.install({ time: SESSION_TIMES.AFTER + error });
      await watch(context, '005930');
      await page.goto('/stand');
      await expect(page.getByTestId(/^level-/)).toHaveText(['R2105', 'R1100', 'P95', 'S190', 'S285']);
      await expect(page.getByTestId('stand')).toContainText(/After16:0.*280,000.*Regular close 278,500/);
    });
  });
}

test('keys, a swipe and a tap move and pause it, and rotation keeps both', async ({ page, context }) => {
  await watch(context, '005930', '000660', '035420');
  await page.goto('/stand?code=000660');
  const name = page.getByTestId('stand-name');
  await page.getByTestId('stand-price').click();
  await expect(page.getByText(/Paused/)).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await expect(name).toHaveText('삼성전자');
  await page.mouse.move(60, 450);
  await page.mouse.down();
  await page.mouse.move(300, 450, { steps: 10 });
  await page.mouse.up();
  await expect(name).toHaveText('NAVER');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByTestId('stand-next')).toHaveText(/3\/3 · Paused/);
  await page.getByText(/tap to resume/).click();
  await expect(page.getByText(/Paused/)).toHaveCount(0);
  await page.keyboard.press(' ');
  await expect(page.getByText(/Paused/)).toBeVisible();
});

test('the marker glides to a new price instead of jumping', async ({ app, page, context }) => {
  await watch(context, '005930');
  await page.goto('/stand');
  const marker = page.getByTestId('zone-marker');
  await expect(marker).toBeVisible();
  await expect(page.getByTestId('today-line')).toBeAttached();
  const glided = marker.evaluate(
    (element) =>
      new Promise((resolve) =>
        element.addEventListener('transitionend', (end) => resolve([end.propertyName, end.elapsedTime])),
      ),
  );
  const before = (await marker.boundingBox())!.y;
  app.relay.data.quotes[0]!.regular.price = 270_000;
  expect(await glided).toEqual(['transform', 0.6]);
  expect((await marker.boundingBox())!.y).toBeGreaterThan(before + 20);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a swipe from a tile turns the page, and a double tap opens its stock and nothing more', async ({
    app,
    page,
    context,
  }) => {
    const codes = serveStocks(app.relay, 12);
    await watch(context, ...codes);
    await page.goto('/stand');
    await page.getByRole('button', { name: 'Show the board' }).tap();
    await expect(page.getByTestId('tile-name')).toHaveCount(6);
    await page.mouse.move(330, 450);
    await page.mouse.down();
    await page.mouse.move(60, 450, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByTestId('stand-next')).toHaveText(/^2\/2 · Next/);

    const { x, y } = (await page.getByTestId(`tile-${codes[8]}`).boundingBox())!;
    const touches = await context.newCDPSession(page);
    const start = Date.now() / 1000;
    for (const [step, type] of (['touchStart', 'touchEnd', 'touchStart', 'touchEnd'] as const).entries()) {
      const touchPoints = type === 'touchStart' ? [{ x: x + 40, y: y + 40 }] : [];
      await touches.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: start + step * 0.05 });
    }
    await expect(page.getByTestId('stand-next')).toHaveText(/^9\/12 · Next/);
  });
});

test('the browser itself fills the progress bar and glides the marker, and a pause holds the bar', async ({
  page,
  context,
}) => {
  await watch(context, '005930', '000660');
  await page.goto('/stand');
  const bar = page.getByTestId('cycle-progress');
  const offset = () => bar.evaluate((element) => new DOMMatrix(getComputedStyle(element).transform).e);
  const first = await offset();
  expect(first).toBeLessThan(0);
  await expect.poll(offset).toBeGreaterThan(first);
  await expect(bar).toHaveCSS('animation-duration', '15s');
  await expect(page.getByTestId('zone-marker')).toHaveCSS('transition-duration', '0.6s');
  await page.keyboard.press('Space');
  await expect(bar).toHaveCSS('animation-play-state', 'paused');
});

test('a page that opens at Stand mode asks for its ladders once, the linked stock first, before its code has come', async ({
  app,
  page,
  context,
}) => {
  await watch(context, '005930', '000660');
  const asked = page.waitForResponse(/\/pivots\?/);
  await page.route(/laterParts/, (route) => asked.then(() => route.continue()));
  await page.goto('/stand?code=000660');
  await expect(page.getByTestId('zone-marker')).toBeVisible();
  expect(app.requestsTo('/pivots')).toEqual(['/pivots?codes=000660,005930']);
});
