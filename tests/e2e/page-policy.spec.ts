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

test('the app cannot be framed', async ({ page }) => {
  await page.goto('/');
  const blocked = page.waitForEvent('requestfailed', (request) => request.isNavigationRequest());
  await page.evaluate(() => document.body.append(Object.assign(document.createElement('iframe'), { src: '/today' })));
  expect((await blocked).failure()?.errorText).toContain('BLOCKED_BY_RESPONSE');
});
