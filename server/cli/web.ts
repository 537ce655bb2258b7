import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { SHARED_WITH_APP } from '../src/http/headers';
import { addPageHeaders } from '../src/http/pageHeaders';
import { SettingsError } from '../src/settings';

const PAGE = 'index.html';
const APP_PATH = /^\/(|quotes|search|settings|stand|compare)\/?(\?|$)/;
/** The export puts a hash of the content in the name of each script, font and image. */
const HASHED_FILE = /^\/(_expo|assets)\/.*[0-9a-f]{32}/;

function quality(accept: string, type: string): number | undefined {
  const range = accept.split(',').find((part) => part.split(';')[0]!.trim().toLowerCase() === type);
  return range === undefined ? undefined : Number(/;\s*q=([\d.]+)/.exec(range)?.[1] ?? 1);
}

/** True for a browser's navigation, and false for `fetch`, curl and the app's own client. */
function prefersPage({ method, headers: { accept = '' } }: FastifyRequest): boolean {
  const json = quality(accept, 'application/json') ?? quality(accept, '*/*') ?? 0;
  return (method === 'GET' || method === 'HEAD') && (quality(accept, 'text/html') ?? 0) > json;
}

function notFound(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const isAppPath = APP_PATH.test(request.url) && (request.method === 'GET' || request.method === 'HEAD');
  if (isAppPath) return reply.sendFile(PAGE);
  reply.code(404).header('vary', 'Accept, Accept-Encoding');
  // The app shows its own "not found" screen.
  if (prefersPage(request)) return reply.sendFile(PAGE, { etag: false, lastModified: false });
  return reply.send({ message: 'There is no such path. /openapi.json lists the routes.' });
}

/** Serves the single-page export beside the relay's routes, so that each of the app's paths survives a reload. */
export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  if (!existsSync(join(webDir, PAGE))) {
    throw new SettingsError(
      `The web app is not in ${webDir}. Build it with "npm run build", or run the relay alone with "stock-quote-widget relay".`,
    );
  }
  await app.register(staticFiles, { root: resolve(webDir), preCompressed: true, cacheControl: false });

  addPageHeaders(app);
  app.addHook('onRequest', (request, reply, done) => {
    if (SHARED_WITH_APP.test(request.url) && prefersPage(request)) reply.sendFile(PAGE);
    else done();
  });
  app.addHook('onSend', (request, reply, _payload, done) => {
    if (reply.statusCode < 400 && HASHED_FILE.test(request.url)) {
      reply.header('cache-control', 'public, max-age=31536000, immutable');
    }
    done();
  });
  app.setNotFoundHandler(notFound);
}
