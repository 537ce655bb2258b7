import type { Snapshot, RowText } from '@/domain/widgets';

export interface CardContent {
  url: string;
  sample: string;
  colors: Snapshot['colors'];
  current: RowText;
  /** What to show if no update has come by `staleAt`. */
  stale: RowText;
  /** By the device's clock. Absent when the current text never runs out. */
  staleAt?: number;
  /** The quote's time by the device's clock. Absent with no quote. */
  quotedAt?: number;
  labels: { title: string; running: string; turnOff: string };
}

/** The one live card. */
export interface LiveCard {
  /** The system can end it, and on iOS it outlives the app's process. */
  isOn(): Promise<boolean>;
  /** Replaces a card that is showing. Rejects when the system or the user does not allow one. */
  start(content: CardContent): Promise<void>;
  update(content: CardContent): Promise<void>;
  end(): Promise<void>;
}
