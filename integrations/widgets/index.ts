// iOS. Android has its twin, and the web build imports neither.
import { createWidget } from 'expo-widgets';

import { IOS_WIDGETS } from '@/constants/widgets';
import { changesOf, stocksOn, type SnapshotRow } from '@/domain/widgets';
import { RELAY_URL } from '@/integrations/relay/address';

import { QuoteWidget } from './QuoteWidget';
import type { IosWidgetProps, WidgetContent, Widgets } from './types';

const kinds = Object.entries(IOS_WIDGETS).map(([name, sizes]) => ({
  sizes: Object.entries(sizes),
  widget: createWidget<Partial<IosWidgetProps>>(name, QuoteWidget),
}));

const codesOf = (rows: SnapshotRow[]): string[] => rows.map(({ code }) => code);

/** The widget fetches for itself, so it may hold a later quote than the app does. */
function laterOf(row: SnapshotRow, held: SnapshotRow[]): SnapshotRow {
  const other = held.find(({ code, sample }) => code === row.code && sample === row.sample);
  return other && other.quotedAt > row.quotedAt ? other : row;
}

async function showOn(
  { widget, sizes }: (typeof kinds)[number],
  { choices, language, ...content }: WidgetContent,
): Promise<void> {
  const held = (await widget.getTimeline())[0]?.props;
  const sameLanguage = held?.empty?.text === content.empty.text;
  const codes = Object.fromEntries(
    sizes.map(([family, size]) => [family, codesOf(stocksOn(size, content.rows, choices[size]))]),
  );
  const rows = content.rows
    .filter(({ code }) => Object.values(codes).flat().includes(code))
    .map((row) => laterOf(row, (sameLanguage && held.rows) || []));
  const refreshUrl = rows.length > 0 ? `${RELAY_URL}/widget?codes=${codesOf(rows).join()}&lang=${language}` : '';
  const props = { ...content, rows, codes, refreshUrl, changes: changesOf(rows) };
  const now = Date.now();
  const later = props.changes.map((at) => at - content.clockOffset).filter((at) => at > now);
  widget.updateTimeline([now, ...later].map((at) => ({ date: new Date(at), props })));
}

export const widgets: Widgets = {
  surface: 'widget',
  async show(content) {
    await Promise.all(kinds.map((kind) => showOn(kind, content)));
  },
};
