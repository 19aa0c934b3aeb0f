import type { Instant } from './measures';
import type { BiteSummary } from './widget';

export interface LockScreenSession {
  title: string;
  startedAt: Instant;
  startText: string;
  /** `null` for a session without a spot, or whose target has no local model. */
  summary: BiteSummary | null;
  /** After this instant the content is shown greyed, with `updatedText`. */
  staleAt: Instant;
  updatedText: string;
  /** All of the content except `title` as plain text, for an Android notification. */
  body: string;
  /** The name of the Android notification channel. */
  channelName: string;
}

export interface LockScreen {
  /** Shows the system's permission prompt if the platform needs one. */
  requestPermission(): Promise<void>;
  /** Starts or updates the one session on the lock screen. Does nothing without permission. */
  showSession(session: LockScreenSession): Promise<void>;
  /** Also removes a session that an earlier process started. */
  removeSession(): Promise<void>;
}
