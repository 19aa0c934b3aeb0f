import { SPECIES } from '@/data/species';
import { listAnalysisCatches, listAnalysisTrips } from '@/db/analysisRecords';
import type { Db } from '@/db/openDb';
import { listRecords } from '@/db/readRecords';
import type { FishId } from '@/types/guideIds';
import type { AnalysisFilter, AnalysisTrip } from '@/types/insights';
import type { Spot } from '@/types/records';
import type { ReportProgress } from '@/utils/progress';

import { analyzeLog, type AnalysisDefaults, type Insights } from './analyzeLog';

/**
 * Drops trips without a target in water where the species does not live. Trips are never selected
 * by what they caught, because that would leave out the blanks.
 */
function selectSpeciesTrips(trips: AnalysisTrip[], speciesId: FishId, spots: readonly Spot[]) {
  const { waters } = SPECIES[speciesId];
  const unsuitableSpotIds = new Set<string | null>(
    spots.filter(({ water }) => !waters.includes(water)).map(({ id }) => id),
  );
  return trips.filter(
    ({ targetSpeciesId, spotId }) => targetSpeciesId !== null || !unsuitableSpotIds.has(spotId),
  );
}

export async function loadInsights(
  db: Db,
  filter: AnalysisFilter,
  defaults: AnalysisDefaults,
  reportProgress: ReportProgress,
): Promise<Insights> {
  const { speciesId } = filter;
  const [spots, boxLures] = await Promise.all([listRecords(db, 'spots'), listRecords(db, 'lures')]);
  const matchingTrips = await listAnalysisTrips(db, filter, reportProgress);
  const trips = speciesId ? selectSpeciesTrips(matchingTrips, speciesId, spots) : matchingTrips;
  const catches = await listAnalysisCatches(db, filter, trips, reportProgress);
  return analyzeLog(
    { trips, catches, spots, boxLures },
    { ...defaults, speciesId: speciesId ?? defaults.speciesId },
    reportProgress,
  );
}
