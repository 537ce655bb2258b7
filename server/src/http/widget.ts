import * as z from 'zod/mini';

import { LANGUAGES } from '@/domain/contract';
import { WIDGET_ROWS, widgetReplySchema } from '@/domain/glance';
import { presentGlance } from '@/presenters/glance';

import type { RelayPlugin } from '../context';
import { codesParameter } from './codes';
import { errorResponses } from './errors';
import { sendOnce } from './send';

export const widgetRoute: RelayPlugin = async (app, { context }) => {
  const schema = {
    summary: 'Finished text for the iOS widget; a stock with no quote is left out, so the widget keeps its last one',
    querystring: z.object({
      codes: codesParameter(WIDGET_ROWS),
      lang: z._default(z.enum(LANGUAGES, { error: `give ${LANGUAGES.join(' or ')}` }), 'ko'),
    }),
    response: { 200: widgetReplySchema, ...errorResponses },
  };

  app.get('/widget', { schema, compress: false }, async ({ query }, reply) => {
    const quotes = await context.quotes.get(query.codes);
    const { rows, changes } = presentGlance({
      surface: 'widget',
      stocks: quotes.map(({ code }) => ({ code, name: context.listing.find(code)?.name ?? code })),
      quotes: Object.fromEntries(quotes.map((quote) => [quote.code, quote])),
      sample: context.settings.sample,
      now: context.clock.now(),
      language: query.lang,
    });
    sendOnce(reply, Buffer.from(JSON.stringify({ rows, changes })));
    return reply;
  });
};
