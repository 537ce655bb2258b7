import { describe, expect, it } from 'vitest';

import { STARTER_LISTING } from '@/domain/listing';
import { MINUTE } from '@/domain/time';
import { presentSnapshot } from '@/presenters/snapshot';

import { kst, startOnSample } from './support';

const CODES = STARTER_LISTING.map(({ code }) => code);

describe('/widget', () => {
  it('gives the very text that the app writes for the same quotes', async () => {
    const { relay, quotes, clock } = await startOnSample('2026-10-14 10:15', { sample: true });
    const held = await quotes('000660', '005930');
    const { rows, changes } = presentSnapshot({
      surface: 'widget',
      stocks: held.map(({ code }) => ({ code, name: '' })),
      quotes: Object.fromEntries(held.map((quote) => [quote.code, quote])),
      sample: true,
      now: clock.now(),
      language: 'en',
    });
    const { body } = await relay.get('/widget?codes=000660,005930&lang=en');
    expect(body).toEqual({ rows, changes });
    expect(body.rows[0]).toMatchObject({ sample: 'Sample data', url: 'stockquote://stand?code=000660' });
    expect(body.rows[0].looks[0]).toMatchObject({ name: 'SK하이닉스', label: 'Regular', time: '10:15' });
    expect(body.changes).toEqual([kst('2026-10-14 10:50') + 1, kst('2026-10-15 00:00')]);
  });

  it('leaves out a stock that it has no quote for, and is Korean by default', async () => {
    const { relay } = await startOnSample('2026-10-14 16:00');
    const { body } = await relay.get('/widget?codes=999999,005930');
    expect(body.rows).toMatchObject([{ code: '005930', sample: '' }]);
    expect(body.rows[0].looks[0].label).toBe('애프터마켓');
  });

  it('with the source down, marks a held quote Delayed, and refuses when it holds none', async () => {
    const { relay, market, clock } = await startOnSample('2026-10-14 10:15');
    await relay.get('/widget?codes=005930');
    market.fail('', { status: 500 });
    clock.advance(40 * MINUTE);
    const { body } = await relay.get('/widget?codes=005930&lang=en');
    expect(body.rows[0].looks[0]).toMatchObject({ label: 'Delayed', time: '10:15' });
    expect((await relay.get('/widget?codes=000660')).status).toBe(503);
  });

  it('has rows for the large widget’s ten stocks', async () => {
    const { relay } = await startOnSample('2026-10-14 10:15');
    const { body } = await relay.get(`/widget?codes=${CODES.slice(0, 10)}`);
    expect(body.rows.map(({ code }) => code)).toEqual(CODES.slice(0, 10));
  });

  it('names what is wrong with a request', async () => {
    const { relay } = await startOnSample('2026-10-14 10:15');
    const problems = {
      '': 'codes: ',
      [`codes=${CODES.slice(0, 11)}`]: 'at most 10 codes',
      'codes=005930&lang=fr': 'lang: give ko or en',
    };
    for (const [query, cause] of Object.entries(problems)) {
      const { status, body } = await relay.get(`/widget?${query}`);
      expect([status, body.message]).toEqual([400, expect.stringContaining(cause)]);
    }
  });
});
