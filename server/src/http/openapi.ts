import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { sendCached } from './send';

/** A reply's defaults are only what the app falls back on, and a null one in a record breaks the generator. */
function withoutDefaults(schemas: unknown): unknown {
  return JSON.parse(JSON.stringify(schemas, (key, value) => (key === 'default' ? undefined : value)));
}

/** Describes the routes added after it, from their own schemas. */
export async function addOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(import('@fastify/swagger'), {
    openapi: { openapi: '3.1.0', info: { title: 'Stock Quote Widget relay', version: '1' } },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      return { url, schema: { ...schema, response: schema?.response && withoutDefaults(schema.response) } };
    },
  });
  app.get('/openapi.json', { schema: { summary: 'This document' } }, (_request, reply) =>
    sendCached(reply, app.swagger()),
  );
}
