import { expect, test } from 'vitest';

import { startRelay, startSource, testClock } from './support';

test('the Date header comes from the injected clock', async () => {
  const portal = await startSource(() => undefined);
  const relay = await startRelay({ clock: testClock('2026-09-15 16:05'), portalUrl: portal.url });
  for (const path of ['/health', '/listing', '/openapi.json', '/nowhere']) {
    const r = await relay.get(path);
    expect(r.headers.get('date')).toBe('Tue, 15 Sep 2026 07:05:00 GMT');
  }
});
