import type { Snapshot, Look } from '@/domain/widgets';

export interface CardContent {
  url: string;
  sample: string;
  colors: Snapshot['colors'];
  current: Look;
  /** What to show if no update has come by `staleAt`. */
  stale: Look;
  /** By the device's clock. Absent when the current look never runs out. */
  staleAt?: number;
  /** The quote's time by the device's clock. Absent with no quote. */
  quotedAt?: number;
  labels: { title: string; turnOff: string };
}

/** The one live card. The system knows whether it is showing, even across a relaunch. */
export interface LiveCard {
  isShowing(): Promise<boolean>;
  /** Replaces a card that is showing. Rejects when the system or the user does not allow one. */
  start(content: CardContent): Promise<void>;
  update(content: CardContent): Promise<void>;
  end(): Promise<void>;
  /** Called when the card is turned off from outside the app. iOS gives no such call. */
  onEnded(listener: () => void): void;
}
