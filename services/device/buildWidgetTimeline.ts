import { startOfStep, STEP_MS } from '@/domain/bite/site';
import { scoreCurve } from '@/domain/bite/timeline';
import { STEPS_AN_HOUR } from '@/domain/bite/windows';
import type { BiteModel } from '@/types/bite';
import type { Instant } from '@/types/measures';
import type { WidgetEntry } from '@/types/widget';
import { joinSentences } from '@/utils/joinSentences';
import { remembered } from '@/utils/remembered';
import { HOUR_MS } from '@/utils/time';

import { createBiteSummarizer } from './createBiteSummarizer';
import type { Localization, ScoredSpot } from './readDeviceData';

/** Outlasts a day without a refresh. WidgetKit renders every entry at once, in limited memory. */
const ENTRY_COUNT = 36 * STEPS_AN_HOUR;
const CHART_STEP_COUNT = 12 * STEPS_AN_HOUR;
const STEPS_PER_BAR = 2;
const AXIS_OFFSETS_MS = [3 * HOUR_MS, 6 * HOUR_MS, 9 * HOUR_MS];

function createMessageEntry(at: Instant, title: string, message: string): WidgetEntry {
  return {
    at,
    content: { kind: 'message', title, message },
    spokenSummary: message,
    answers: { biteNow: message, nextWindow: message },
  };
}

/** Returns one of `stepValues` for each bar of the chart that begins at `startIndex`. */
function sampleBars<Value>(stepValues: Value[], startIndex: number): Value[] {
  return stepValues
    .slice(startIndex, startIndex + CHART_STEP_COUNT)
    .filter((_, index) => index % STEPS_PER_BAR === 0);
}

function createForecastEntries(
  { t, format }: Localization,
  home: ScoredSpot,
  model: BiteModel,
  start: Instant,
): WidgetEntry[] {
  const { spot, site, forecast, windowed } = home;
  const summarize = createBiteSummarizer({ t, format }, home, model);
  const points = scoreCurve(site, model, start, start + (ENTRY_COUNT + CHART_STEP_COUNT) * STEP_MS);
  const scores = points.map(({ score }) => score);
  const windowMask = points.map(({ at }) =>
    windowed.timeline.windows.some((window) => at >= window.start && at < window.end),
  );
  const formatTime = remembered((at: Instant) => format.time(at, spot.timeZone));
  const speciesName = format.name(home.target);
  const nowLabel = t('common.now');
  const staleCaveat = t('device.voice.stale');
  const sourceCaveat = !forecast?.weather && t('device.voice.seasonal');

  return points.slice(0, ENTRY_COUNT).map(({ at }, index) => {
    const { summary, spokenWindow } = summarize(at);
    const caveat = summary.isStale ? staleCaveat : sourceCaveat;
    const spokenScore = t('device.voice.score', {
      spot: spot.name,
      species: speciesName,
      score: summary.score,
      band: summary.bandLabel,
    });
    return {
      at,
      content: {
        kind: 'forecast',
        spotName: spot.name,
        speciesName,
        ...summary,
        chartScores: sampleBars(scores, index),
        chartWindowMask: sampleBars(windowMask, index),
        axisLabels: [nowLabel, ...AXIS_OFFSETS_MS.map((offsetMs) => formatTime(at + offsetMs))],
      },
      spokenSummary: joinSentences(spokenScore, spokenWindow, caveat),
      answers: {
        biteNow: joinSentences(spokenScore, caveat),
        nextWindow: joinSentences(spokenWindow, caveat),
      },
    };
  });
}

/** Returns entries in 15-minute steps from `now`, and a final one that says they have run out. */
export function buildWidgetTimeline(
  localization: Localization,
  home: ScoredSpot | null,
  now: Instant,
): WidgetEntry[] {
  const { t, format } = localization;
  const start = startOfStep(now);
  if (!home) {
    const title = t('device.widget.noSpot.title');
    return [createMessageEntry(start, title, t('device.widget.noSpot.message'))];
  }
  if (!home.own) {
    return [createMessageEntry(start, format.name(home.target), t('device.widget.noModel'))];
  }
  return [
    ...createForecastEntries(localization, home, home.own.model, start),
    createMessageEntry(
      start + ENTRY_COUNT * STEP_MS,
      t('device.widget.expired.title'),
      t('device.widget.expired.message'),
    ),
  ];
}
