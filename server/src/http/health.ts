import * as z from 'zod/mini';

import { instantSchema } from '@/domain/contract';
import { kstIso } from '@/domain/time';

import type { RelayPlugin } from '../context';
import { sourceReportSchema } from '../health';
import { sendOnce } from './send';

const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']),
  time: instantSchema,
  sample: z.boolean(),
  sources: z.record(z.string(), sourceReportSchema),
});
type HealthReport = z.infer<typeof healthSchema>;

export const healthRoute: RelayPlugin = async (app, { context: { clock, health, settings } }) => {
  const schema = { summary: 'The state of each source; 200 whenever the relay is up', response: { 200: healthSchema } };

  app.get('/health', { schema, config: { rateLimit: false } }, (_request, reply) => {
    const sources = health.report();
    const troubled = Object.values(sources).some(({ state }) => state === 'degraded' || state === 'failing');
    const status = troubled ? 'degraded' : 'ok';
    const report: HealthReport = { status, time: kstIso(clock.now()), sample: settings.sample, sources };
    sendOnce(reply, Buffer.from(JSON.stringify(report)));
  });
};
