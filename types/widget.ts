import type { Band } from './bite';
import type { Instant } from './measures';

// iOS stores these types in a property list, which rejects `null`, so no field may be nullable.

/** The score and next window at one instant, as translated text. */
export interface BiteSummary {
  score: number;
  band: Band;
  bandLabel: string;
  hasWindow: boolean;
  windowLabel: string;
  windowText: string;
  /** The data source and its age, such as "Updated 13:52". */
  statusText: string;
  isStale: boolean;
}

export interface WidgetForecast extends BiteSummary {
  kind: 'forecast';
  spotName: string;
  speciesName: string;
  /** The next twelve hours, one score for each half hour. */
  chartScores: number[];
  /** Whether the half hour at the same index of `chartScores` starts within a bite window. */
  chartWindowMask: boolean[];
  /** The start times of the chart's four quarters. */
  axisLabels: string[];
}

export interface WidgetMessage {
  kind: 'message';
  title: string;
  message: string;
}

export interface WidgetEntry {
  /** The entry applies from this instant until the next entry's. The last one never ends. */
  at: Instant;
  content: WidgetForecast | WidgetMessage;
  /** The accessibility label of the whole widget. */
  spokenSummary: string;
  /** Spoken by Siri. */
  answers: { biteNow: string; nextWindow: string };
}

/** Replaces the timeline that the home-screen widgets and Siri read. */
export type PublishWidgetTimeline = (entries: WidgetEntry[]) => Promise<void>;
