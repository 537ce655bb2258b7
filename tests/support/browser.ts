import type { BrowserContext } from '@playwright/test';

import { serveWebApp } from '@/server/cli/web';
import { standInServer } from '@/server/stand-in/serve';
import { createStandIn, SESSION_TIMES } from '@/server/stand-in/standIn';

import { watchlistOf } from './watchlist';

/** The built web app and the stand-in on one free port. The stand-in's clock runs on from `setTime`. */
export async function serveWithStandIn() {
  let offset = SESSION_TIMES.REGULAR - Date.now();
  const clock = { now: () => Date.now() + offset };
  const relay = createStandIn(() => clock.now());
  const server = standInServer(relay);
  await serveWebApp(server, 'dist/web');
  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    relay,
    clock,
    setTime: (at: number) => void (offset = at - Date.now()),
    requestsTo: (route: string) => relay.requests.filter((path) => path.split('?')[0] === route),
    close: () => server.close(),
  };
}

/** Stores a value before the app first opens. A reload keeps whatever the app has stored since. */
async function store(context: BrowserContext, key: string, value: unknown) {
  await context.addInitScript(
    ([name, text]) => {
      if (location.protocol !== 'http:' || sessionStorage.getItem(name)) return;
      sessionStorage.setItem(name, 'seeded');
      if (!localStorage.getItem(name)) localStorage.setItem(name, text);
    },
    [`stock-quote-widget/${key}`, JSON.stringify({ version: 1, value })] as const,
  );
}

export function watch(context: BrowserContext, ...codes: string[]) {
  return store(context, 'watchlist', watchlistOf(codes));
}
