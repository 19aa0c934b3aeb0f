import type { TFunction } from 'i18next';

import { bandOf } from '@/domain/bite/score';
import type { Site } from '@/domain/bite/site';
import type { NextWindow } from '@/domain/bite/timeline';
import type { Spell } from '@/domain/bite/windows';
import type { Format } from '@/hooks/useFormat';
import type { Instant } from '@/types/measures';
import { dotted } from '@/utils/dotted';
import { localDateOf } from '@/utils/localTime';

/** The next window as a headline and one line under it. */
export function wordNextWindow(
  t: TFunction,
  format: Format,
  next: NextWindow,
  { place: { timeZone }, today }: Site,
  now: Instant,
) {
  const times = ({ start, end }: Spell) => format.timeSpan(start, end, timeZone);
  const dateOf = ({ start }: Spell) => localDateOf(start, timeZone);
  const day = (spell: Spell) => format.day(dateOf(spell), today, 'medium');
  const peak = ({ peak: { score } }: Spell) =>
    t('forecast.window.peaks', { score, band: t(`forecast.band.${bandOf(score)}`) });

  if (next.state === 'none') {
    const best = next.bestHour;
    return {
      headline: t('forecast.window.none'),
      detail: best
        ? t('forecast.window.bestHour', {
            day: day(best),
            times: times(best),
            score: best.peak.score,
          })
        : '',
    };
  }
  const { window } = next;
  if (next.state === 'on-now') {
    const left = t('forecast.window.left', { duration: format.duration(window.end - now) });
    return {
      headline: t('forecast.window.onNow', { time: format.time(window.end, timeZone) }),
      detail: dotted(left, window.peak.at > now && peak(window)),
    };
  }
  const duration = format.duration(window.start - now);
  const wait =
    dateOf(window) === today
      ? t('forecast.window.in', { duration })
      : t('forecast.window.onDayIn', { day: day(window), duration });
  return { headline: times(window), detail: dotted(wait, peak(window)) };
}
