import { useEffect, useState } from 'react';

import type { LadderState } from '@/presenters/ladder';
import { heldReply } from '@/services/relay/resources';
import { restoreReplies } from '@/services/relay/savedReplies';
import { laddersResource, pivotResource } from '@/services/stand/ladders';

import { useResource } from './useResource';

/** Looks up the ladder of any wanted stock. Until a first reply comes, those that were saved one by one stand in. */
export function useLadders(): (code: string) => LadderState {
  const { reply, failing } = useResource(laddersResource);
  const [restored, setRestored] = useState(false);
  const stranded = failing && !reply;
  useEffect(() => {
    if (stranded) void restoreReplies(pivotResource).then(() => setRestored(true));
  }, [stranded]);

  return (code) => {
    const saved = stranded && restored ? heldReply(pivotResource, code) : undefined;
    return { ladder: saved ? { ...saved.data, askedAt: saved.askedAt } : reply?.data[code], failing };
  };
}
