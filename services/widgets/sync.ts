import { MINUTE } from '@/domain/time';
import { WIDGET_ROWS } from '@/domain/widgets';
import { RELAY_URL } from '@/integrations/relay/address';
import { widgets } from '@/integrations/widgets';
import type { WidgetContent } from '@/integrations/widgets/types';
import { clockOffset } from '@/services/app/clock';
import { languagePreference } from '@/services/app/languagePreference';
import { foreground } from '@/services/app/state';
import { createTurns } from '@/services/state/inTurn';
import { watchlist } from '@/services/watchlist/watchlist';

import { snapshotLanguage, snapshotOf, loadSnapshotSource, onQuotes } from './snapshot';

const inTurn = createTurns();
let written: { at: number; text: string; outline: string } | undefined;

export function widgetContent(): WidgetContent {
  const stocks = watchlist.get().slice(0, WIDGET_ROWS);
  const codes = stocks.map(({ code }) => code).join(',');
  return {
    ...snapshotOf(widgets.surface, stocks),
    refreshUrl: codes && `${RELAY_URL}/widget?codes=${codes}&lang=${snapshotLanguage()}`,
    clockOffset: Math.round(clockOffset.get()),
  };
}

/** All but the figures and their time. */
function outlineOf({ refreshUrl, empty, rows }: WidgetContent): string {
  return JSON.stringify([refreshUrl, empty, rows.map(({ sample, looks }) => [sample, looks[0]?.label])]);
}

/** Each write reloads every widget. So new figures alone are written once a minute, unless `urgent`. */
async function write(urgent: boolean): Promise<void> {
  if (!(await loadSnapshotSource())) return;
  const content = widgetContent();
  const next = { at: Date.now(), text: JSON.stringify(content), outline: outlineOf(content) };
  if (next.text === written?.text) return;
  if (!urgent && next.outline === written?.outline && Math.abs(next.at - written.at) < MINUTE) return;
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
  languagePreference.subscribe(update);
  onQuotes(update);
  // Leaving the app is when the widgets come into view.
  foreground.subscribe(() => void updateWidgets({ urgent: !foreground.get() }));
  update();
}
