import type { LockScreenSession } from '@/types/lockScreen';
import type { Instant } from '@/types/measures';
import { dotted } from '@/utils/dotted';
import { MINUTE_MS } from '@/utils/time';

import { createBiteSummarizer } from './createBiteSummarizer';
import type { Localization, RunningSession } from './readDeviceData';

/** Two refresh intervals, because the system runs background tasks late. */
const STALE_AFTER_MS = 30 * MINUTE_MS;

export function buildLockScreenSession(
  { t, format }: Localization,
  { trip, scoredSpot }: RunningSession,
  now: Instant,
): LockScreenSession {
  const summary = scoredSpot?.own
    ? createBiteSummarizer({ t, format }, scoredSpot, scoredSpot.own.model)(now).summary
    : null;
  const time = format.time(now, trip.timeZone);
  const duration = format.duration(now - trip.start);
  const elapsedText = t('device.lockScreen.elapsed', { duration, time });
  const bodyLines = summary
    ? [
        dotted(
          t('device.lockScreen.score', { score: summary.score, band: summary.bandLabel }),
          elapsedText,
        ),
        t('device.lockScreen.window', { label: summary.windowLabel, window: summary.windowText }),
        summary.statusText,
      ]
    : [elapsedText];

  return {
    title: scoredSpot
      ? dotted(scoredSpot.spot.name, format.name(scoredSpot.target))
      : t('device.lockScreen.title'),
    startedAt: trip.start,
    startText: t('device.lockScreen.since', { time: format.time(trip.start, trip.timeZone) }),
    summary,
    staleAt: now + STALE_AFTER_MS,
    updatedText: t('device.lockScreen.asOf', { time }),
    body: bodyLines.join('\n'),
    channelName: t('device.notifications.lockScreen.name'),
  };
}
