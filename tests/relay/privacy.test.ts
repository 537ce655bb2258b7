import { expect, it } from 'vitest';

import { startOnSample } from './support';

it('/privacy is a page, in Korean unless English is asked for', async () => {
  const { relay } = await startOnSample('2026-10-14 10:15');
  for (const [query, title] of Object.entries({ '': '개인정보 처리방침', '?lang=en': 'Privacy policy' })) {
    const response = await fetch(`${relay.url}/privacy${query}`, { headers: { Accept: 'text/html' } });
    expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
    expect(await response.text()).toContain(`<h1>${title}</h1>`);
  }
  expect((await relay.get('/privacy?lang=fr')).body.message).toBe('lang: give ko or en');
});
