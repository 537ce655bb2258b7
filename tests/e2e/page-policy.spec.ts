import { startDemo } from '@/server/cli/demo';
import { systemClock } from '@/server/src/clock';

import { expect, test, watch } from './support';

test('no screen needs anything that the content policy forbids', async ({ context, page }) => {
  const refused: string[] = [];
  await page.exposeFunction('report', (what: string) => refused.push(what));
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) => report(`${event.violatedDirective} ${event.blockedURI}`)),
  );
  await watch(context, '005930');
  for (const path of '/ /today /quotes /flows /news /search?q=삼성 /settings /stand?code=005930'.split(' ')) {
    await page.goto(path, { waitUntil: 'networkidle' });
    await expect(page.locator('#root')).not.toBeEmpty();
  }
  expect(refused).toEqual([]);

  await expect(page.addScriptTag({ content: 'document.title = "ran"' })).rejects.toThrow(/Content Security Policy/);
  await expect.poll(() => refused).toEqual(['script-src-elem inline']);
});

test('the privacy page is shown under the same policy, in place of the app', async ({ page }) => {
  const demo = await startDemo({ clock: systemClock, webDir: 'dist/web' });
  try {
    const reply = await page.goto(`${demo.url}/privacy?lang=en`);
    expect(reply?.headers()['content-security-policy']).toContain("frame-ancestors 'none'");
    await expect(page.getByRole('heading', { name: /privacy/i })).toBeVisible();
    await expect(page.getByRole('main')).not.toHaveCSS('max-width', 'none');
  } finally {
    await demo.close();
  }
});

test('the app cannot be framed', async ({ page }) => {
  await page.goto('/');
  const blocked = page.waitForEvent('requestfailed', (request) => request.isNavigationRequest());
  await page.evaluate(() => document.body.append(Object.assign(document.createElement('iframe'), { src: '/today' })));
  expect((await blocked).failure()?.errorText).toContain('BLOCKED_BY_RESPONSE');
});
