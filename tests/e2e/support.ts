import { test as base, expect, type Page } from '@playwright/test';

import { serveWithStandIn } from '@/tests/support/browser';

export { watch } from '@/tests/support/browser';
export { expect };

/** Each test gets its own stand-in as `app`, which paths are relative to. An error on the page fails the test. */
export const test = base.extend<{ app: Awaited<ReturnType<typeof serveWithStandIn>> }>({
  async app({ browserName: _ }, provide) {
    const app = await serveWithStandIn();
    await provide(app);
    await app.close();
  },
  baseURL: ({ app }, provide) => provide(app.url),
  async page({ page }, provide) {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

/** Hides or shows the page, as switching apps does. */
export function setHidden(page: Page, hidden: boolean) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value: value ? 'hidden' : 'visible', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);
}
