import { readTime } from '@/domain/age';
import { intradaySchema, rowsOf, type Intraday } from '@/domain/contract';
import { extendLine } from '@/domain/intraday';
import { nextLineFill } from '@/domain/stand';
import { foreground } from '@/services/app/state';
import { createOnDemandResource } from '@/services/quotes/onDemandResource';
import { quotesResource } from '@/services/quotes/quotes';
import { askRelay } from '@/services/relay/ask';
import { keyOf, queryClient } from '@/services/relay/queryClient';
import { heldReply } from '@/services/relay/resources';
import { saveRepliesSoon } from '@/services/relay/savedReplies';
import { TURN } from '@/services/relay/turn';
import { createObservable } from '@/services/state/observable';

/** When a screen with lines last came into view. */
export const linesShownAt = createObservable(0);

const lineRows = rowsOf(intradaySchema);

/** Each stock's line is asked for once, grows with the phone's own quotes, and is asked for again only after a gap. */
export const linesResource = createOnDemandResource<Intraday>({
  name: 'lines',
  row: intradaySchema,
  ask: (codes) => askRelay(`/intraday?codes=${codes.join(',')}`, lineRows),
  dueAt(line) {
    const quote = heldReply(quotesResource)?.data[line.code];
    const readAt = quote && readTime(quote);
    return readAt ? nextLineFill(line, readAt, linesShownAt.get(), TURN) : Infinity;
  },
});

function extendLines(): void {
  const [lines, quotes] = [heldReply(linesResource), heldReply(quotesResource)];
  if (!lines || lines.sample !== quotes?.sample) return;
  const extended = Object.values(lines.data).map((line) => {
    const quote = quotes.data[line.code];
    return [line.code, quote ? extendLine(line, quote) : line];
  });
  const key = keyOf(linesResource);
  // This is no reply, so it must not clear a failure or pass a saved copy off as fetched.
  const updatedAt = queryClient.getQueryState(key)?.dataUpdatedAt;
  queryClient.setQueryData(key, { ...lines, data: Object.fromEntries(extended) }, { updatedAt });
}

queryClient.getQueryCache().subscribe((event) => {
  const isReply = event.type === 'updated' && event.action.type === 'success';
  if (isReply && event.query.queryKey[0] === quotesResource.name) extendLines();
});

// A day's lines are too large to write out every minute as they grow.
foreground.subscribe(() => {
  if (!foreground.get() && heldReply(linesResource)) saveRepliesSoon(linesResource, true);
});
