import { useAwards, useFilterOptions, useFishTotals } from './useLogbook';
import { useEndedTripSummaries } from './useSpotRecords';

/** All-time totals of the log; `undefined` while loading. */
export function useLogStatistics() {
  const fishTotals = useFishTotals();
  const filterOptions = useFilterOptions('catches');
  const awards = useAwards();
  const trips = useEndedTripSummaries();
  if (!fishTotals || !filterOptions || !awards || !trips) return undefined;

  const bestLengthsCm = awards.map(({ best }) => best.lengthCm);
  return {
    fishCount: fishTotals.allTime,
    tripCount: trips.length,
    speciesCount: filterOptions.speciesIds.length,
    maxLengthCm: awards.length > 0 ? Math.max(...bestLengthsCm) : null,
  };
}
