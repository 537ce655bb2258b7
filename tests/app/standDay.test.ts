import { kstInstant } from '@/domain/time';
import { serveStocks } from '@/tests/support/watchlist';

import { device, launch, requestsTo, store, wait, watch } from './support';

test('08:00 to 20:00 with 30 stocks and two outages: every session, one request a tick, no growth', async () => {
  jest.setSystemTime(kstInstant('2026-09-30', '07:58'));
  store('cycle-sec', 60);
  watch(...serveStocks(device.relay, 30));
  const app = await launch('/stand');
  const cache = jest.requireActual('@/services/relay/queryClient').queryClient.getQueryCache();
  const load = () => ({ queries: cache.getAll().length, listeners: device.appStateListeners.size });
  const [loadAtStart, timersAtStart] = [load(), jest.getTimerCount()];
  const sessions: string[] = [];
  for (let minute = 0; minute < 724; minute += 2) {
    device.relay.switches.fail = [200, 202, 560, 562].includes(minute);
    const before = requestsTo('/quote').length;
    await wait(120_000, 120_000);
    expect(requestsTo('/quote').length - before).toBeLessThanOrEqual(19);
    const session = app.getByText(/^(Pre|Regular|After|Closed)$/).props.children;
    if (sessions.at(-1) !== session) sessions.push(session);
  }
  expect(sessions.filter((session) => session !== 'Closed')).toEqual(['Pre', 'Regular', 'After']);
  expect(sessions.slice(-6)).toEqual(['Pre', 'Closed', 'Regular', 'Closed', 'After', 'Closed']);
  expect(requestsTo('/quote').length).toBeGreaterThan(5800);
  expect(app.getByText('Next session’s levels, from 9/30')).toBeTruthy();
  expect(load()).toEqual(loadAtStart);
  expect(jest.getTimerCount()).toBeLessThanOrEqual(timersAtStart + 3);
}, 600_000);
