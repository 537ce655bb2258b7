import { MINUTE } from '@/domain/time';
import { stocksOnAny } from '@/domain/widgets';
import { widgets } from '@/integrations/widgets';
import type { WidgetContent } from '@/integrations/widgets/types';
import { clockOffset } from '@/services/app/clock';
import { languagePreference } from '@/services/app/languagePreference';
import { foreground } from '@/services/app/state';
import { createTurns } from '@/services/state/inTurn';
import { watchlist } from '@/services/watchlist/watchlist';

import { widgetChoices } from './choices';
import { snapshotLanguage, snapshotOf, loadSnapshotSource, onQuotes } from './snapshot';

const inTurn = createTurns();
let written: { at: number; text: string; outline: string } | undefined;

export function widgetContent(): WidgetContent {
  const choices = widgetChoices.get();
  return {
    ...snapshotOf(widgets.surface, stocksOnAny(watchlist.get(), choices)),
    choices,
    language: snapshotLanguage(),
    clockOffset: Math.round(clockOffset.get()),
  };
}

/** All but the figures and their time. */
function outlineOf({ choices, language, rows }: WidgetContent): string {
  return JSON.stringify([choices, language, rows.map(({ code, sample, looks }) => [code, sample, looks[0]?.label])]);
}

/** Each write reloads every widget. So new figures alone are written once a minute, unless `urgent`. */
async function write(urgent: boolean): Promise<void> {
  if (!(await loadSnapshotSource())) return;
  const content = widgetContent();
  const next = { at: performance.now(), text: JSON.stringify(content), outline: outlineOf(content) };
  if (next.text === written?.text) return;
  if (!urgent && next.outline === written?.outline && next.at - written.at < MINUTE) return;
  await widgets.show(content);
  written = next;
}

/** Never rejects: a write that fails is made again with the next quotes. */
export function updateWidgets({ urgent = false } = {}): Promise<void> {
  return inTurn(() => write(urgent)).catch((error: unknown) => console.warn('The widgets were not updated', error));
}

export function startWidgetSync(): void {
  const update = (): void => void updateWidgets();
  watchlist.subscribe(update);
  widgetChoices.subscribe(update);
  languagePreference.subscribe(update);
  onQuotes(update);
  // Leaving the app is when the widgets come into view.
  foreground.subscribe(() => void updateWidgets({ urgent: !foreground.get() }));
  update();
}
