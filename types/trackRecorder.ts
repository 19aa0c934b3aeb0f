import type { TrackPoint } from './records';

/** One reading of the location receiver. `null` marks a value that it did not report. */
export interface LocationFix extends TrackPoint {
  accuracyM: number | null;
  speedMs: number | null;
}

export interface TrackRecording {
  tripId: string;
  /** Unfiltered, in order of arrival. */
  fixes: LocationFix[];
}

/** The text of the notification that Android requires while recording. */
export interface RecordingNotification {
  title: string;
  body: string;
}

/** Records location fixes to durable storage, also while the screen is locked or no UI is running. */
export interface TrackRecorder {
  /** Asks for permission if needed. Continues a stored recording of the same `tripId`. */
  startRecording(
    tripId: string,
    notification: RecordingNotification,
  ): Promise<'started' | 'denied' | 'unavailable'>;
  /** Stops the receiver. The recording stays until `clearRecording`. */
  stopRecording(): Promise<void>;
  clearRecording(): void;
  /** Returns the same object until the recording changes. */
  getRecording(): TrackRecording | null;
  /** Returns the function that unsubscribes. */
  subscribe(onChange: () => void): () => void;
}
