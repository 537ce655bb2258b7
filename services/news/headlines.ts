import { headlineSchema, type Headline } from '@/domain/contract';
import { MINUTE } from '@/domain/time';
import { rowsOf } from '@/integrations/relay/client';
import { askRelay } from '@/services/relay/ask';
import type { Resource } from '@/services/relay/queryClient';

const schema = rowsOf(headlineSchema);

export const newsResource: Resource<Headline[]> = {
  name: 'news',
  schema,
  load: () => askRelay('/news', schema),
  refreshAt: ({ askedAt }) => askedAt + 2 * MINUTE,
};
