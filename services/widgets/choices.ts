import * as z from 'zod/mini';

import { codeSchema, rowsOf } from '@/domain/contract';
import { createStored } from '@/services/storage/stored';

/** A deleted stock stays chosen, so Undo brings it back to its widget. */
export const widgetChoices = createStored({
  key: 'widget-stocks',
  version: 1,
  schema: z.record(z.string(), rowsOf(codeSchema)),
  fallback: {},
  subject: 'settings',
});

/** With no codes the widget follows the top of the list. Resolves to whether the choice was saved. */
export function chooseStocks(widget: string | number, codes: string[]): Promise<boolean> {
  return widgetChoices.update((choices) =>
    Object.fromEntries(Object.entries({ ...choices, [widget]: codes }).filter(([, chosen]) => chosen.length > 0)),
  );
}
