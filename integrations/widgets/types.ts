import type { Snapshot } from '@/domain/widgets';
import type { Surface } from '@/presenters/snapshot';

export interface WidgetContent extends Snapshot {
  /** Where a widget that fetches for itself gets newer rows. Empty with no stocks. */
  refreshUrl: string;
  /** The relay's time less the device's, in whole milliseconds. */
  clockOffset: number;
}

/** The home-screen and lock-screen widgets. */
export interface Widgets {
  surface: Surface;
  show(content: WidgetContent): Promise<void>;
}
