import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { SECOND } from '@/domain/time';

import { market } from './areas/market';
import { news } from './areas/news';
import { pages } from './areas/pages';
import { stocks } from './areas/stocks';
import { createContext } from './context';
import { keepHeapSmall } from './heap';
import { refuseOversized, sendError } from './http/errors';
import { addCommonHeaders } from './http/headers';
import { healthRoute } from './http/health';
import { addOpenApi } from './http/openapi';
import { addRateLimit } from './http/rateLimit';
import { widgetRoute } from './http/widget';
import { createRuntime, type RelayOptions } from './runtime';

const FEATURES = [stocks, market, news, widgetRoute, healthRoute, pages];

/**
 * The relay, not yet listening: the caller can still add hooks, routes and a not-found handler.
 * Jobs start when it is ready. `close()` stops them and writes what is unwritten.
 */
export async function createRelay(options: RelayOptions): Promise<FastifyInstance> {
  const { settings, logStream } = options;
  keepHeapSmall();
  const app = Fastify({
    logger: { level: settings.logLevel, stream: logStream },
    // A request's log line would tie an address to the stocks that it watches.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    requestTimeout: 10 * SECOND,
    bodyLimit: 1024,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.server.prependListener('clientError', refuseOversized);

  const context = createContext(await createRuntime(app, options));
  try {
    await addCommonHeaders(app, context);
    await addRateLimit(app, context);
    await addOpenApi(app);
    for (const feature of FEATURES) await app.register(feature, { context });
  } catch (error) {
    await context.store.close();
    throw error;
  }
  return app;
}
