import type { Language } from '@/domain/contract';
import type { Snapshot, WidgetChoices } from '@/domain/widgets';
import type { Surface } from '@/presenters/snapshot';

/** A row for every stock that some widget can show. */
export interface WidgetContent extends Snapshot {
  choices: WidgetChoices;
  language: Language;
  /** The relay's time less the device's, in whole milliseconds. */
  clockOffset: number;
}

/** What the app group holds for one kind of iOS widget. RefreshingProvider.swift reads it too. */
export interface IosWidgetProps extends Snapshot, Pick<WidgetContent, 'clockOffset'> {
  /** Where the widget gets newer rows. Empty with no stocks. */
  refreshUrl: string;
  /** The rows that each size shows, by WidgetKit's name for the size. */
  codes: Record<string, string[]>;
}

/** The home-screen and lock-screen widgets. */
export interface Widgets {
  surface: Surface;
  show(content: WidgetContent): Promise<void>;
}
