import type { Page } from '@playwright/test';

import type { SeriesPoint } from '@/domain/contract';

/** Gives every instrument these points in place of the stand-in's. */
export async function servePoints(page: Page, points: SeriesPoint[]) {
  await page.route('**/series?*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), points } });
  });
}

/** A real touch, which the browser is free to turn into a scroll. */
export async function fingerOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: { x: number; y: number }[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    down: (x: number, y: number) => send('touchStart', { x, y }),
    move: (x: number, y: number) => send('touchMove', { x, y }),
    up: () => send('touchEnd'),
  };
}
