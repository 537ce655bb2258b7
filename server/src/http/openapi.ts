import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { sendCached } from './send';

/** Describes the routes added after it, from their own schemas. */
export async function addOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(import('@fastify/swagger'), {
    openapi: { openapi: '3.1.0', info: { title: 'Stock Quote Widget relay', version: '1' } },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { summary: 'This document' } }, (_request, reply) =>
    sendCached(reply, app.swagger()),
  );
}
