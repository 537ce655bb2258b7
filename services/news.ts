import { headlineSchema, type Headline } from '@/domain/contract';
import { MINUTE } from '@/domain/time';
import { rowsOf } from '@/integrations/relay/client';

import type { Resource } from './queryClient';
import { askRelay } from './relay';

const schema = rowsOf(headlineSchema);

export const newsResource: Resource<Headline[]> = {
  name: 'news',
  schema,
  load: () => askRelay('/news', schema),
  refreshAt: ({ askedAt }) => askedAt + 2 * MINUTE,
};
