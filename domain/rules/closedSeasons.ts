import type { FishId } from '@/types/guideIds';
import type { ClosedSeason, Jurisdiction } from '@/types/jurisdiction';
import type { LocalDate } from '@/types/measures';
import type { WaterKind } from '@/types/water';

export function isClosedOn({ period }: ClosedSeason, date: LocalDate): boolean {
  if (period === null) return true;
  const [start, end] = period;
  const monthDay = date.slice(5);
  return start <= end ? monthDay >= start && monthDay <= end : monthDay >= start || monthDay <= end;
}

/** Returns the usual closures of `speciesId` in any of `waters`, at any time of year. */
export function listClosedSeasons(
  jurisdiction: Jurisdiction,
  speciesId: FishId,
  waters: readonly WaterKind[],
): ClosedSeason[] {
  return jurisdiction.closedSeasons.filter(
    (season) =>
      season.speciesIds.includes(speciesId) &&
      season.waters.some((water) => waters.includes(water)),
  );
}

/** Returns a usual closure that includes any of `dates`. `null` does not mean an open season. */
export function findClosedSeason(
  jurisdiction: Jurisdiction,
  speciesId: FishId,
  water: WaterKind,
  dates: readonly LocalDate[],
): ClosedSeason | null {
  const seasons = listClosedSeasons(jurisdiction, speciesId, [water]);
  return seasons.find((season) => dates.some((date) => isClosedOn(season, date))) ?? null;
}
