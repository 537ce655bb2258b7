// iOS. Android has its twin, and the web build imports neither.
import { createWidget } from 'expo-widgets';

import { IOS_WIDGET } from '@/constants/widgets';
import { changesOf, type SnapshotRow } from '@/domain/widgets';

import { QuoteWidget } from './QuoteWidget';
import type { WidgetContent, Widgets } from './types';

const widget = createWidget<Partial<WidgetContent>>(IOS_WIDGET, QuoteWidget);

/** The widget fetches for itself, so it may hold a later quote than the app does. */
function laterOf(row: SnapshotRow, held: SnapshotRow[]): SnapshotRow {
  const other = held.find(({ code, sample }) => code === row.code && sample === row.sample);
  return other && other.quotedAt > row.quotedAt ? other : row;
}

export const widgets: Widgets = {
  surface: 'widget',
  async show(content) {
    const held = (await widget.getTimeline())[0]?.props;
    const sameLanguage = held?.empty?.text === content.empty.text;
    const rows = content.rows.map((row) => laterOf(row, (sameLanguage && held.rows) || []));
    const props = { ...content, rows, changes: changesOf(rows) };
    const now = Date.now();
    const later = props.changes.map((at) => at - content.clockOffset).filter((at) => at > now);
    widget.updateTimeline([now, ...later].map((at) => ({ date: new Date(at), props })));
  },
};
