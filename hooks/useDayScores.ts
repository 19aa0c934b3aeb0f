import { useMemo } from 'react';

import { STEP_MS, type Site } from '@/domain/bite/site';
import { scoreCurve, type BiteDay } from '@/domain/bite/timeline';
import { bestHour, type ScorePoint, type Spell } from '@/domain/bite/windows';
import { outlookFor, type Outlook } from '@/services/outlookFor';
import type { BiteModel } from '@/types/bite';
import type { LocalDate } from '@/types/measures';
import type { Species } from '@/types/species';

import { useSetting } from './useSettings';

export interface DayScores {
  model: BiteModel;
  day: BiteDay;
  peak: ScorePoint;
  /** From midnight to the next midnight, inclusive. */
  points: ScorePoint[];
  /** The curve that `windows` come from, if they are general ones. */
  generalPoints?: ScorePoint[];
  windows: Spell[];
}

/** Scores `dayCount` days from `startDate`, with the windows that the angler's tier gives. */
export function useDateRangeOutlook(
  site: Site,
  species: Species,
  startDate: LocalDate,
  dayCount: number,
): Outlook {
  const isPro = useSetting('isPro');
  return useMemo(
    () => outlookFor(site, species, isPro, dayCount, startDate),
    [site, species, isPro, dayCount, startDate],
  );
}

/** Returns `null` if `species` has no model at the site. */
export function useDayScores(site: Site, species: Species, date: LocalDate): DayScores | null {
  const { own, windowed } = useDateRangeOutlook(site, species, date, 1);
  return useMemo(() => {
    const day = own?.timeline.days[0];
    const peak = day && bestHour(day.points)?.peak;
    if (!day || !peak) return null;
    const scoreDay = (model: BiteModel) => scoreCurve(site, model, day.start, day.end + STEP_MS);
    return {
      model: own.model,
      day,
      peak,
      points: scoreDay(own.model),
      generalPoints: windowed.isGeneral ? scoreDay(windowed.model) : undefined,
      windows: windowed.timeline.windows,
    };
  }, [site, own, windowed]);
}
