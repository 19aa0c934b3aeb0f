import { findTripIdsWithCatch, listAnalysisTrips } from '@/db/analysisRecords';
import type { Db } from '@/db/openDb';
import { verifyForecast, type Verification } from '@/domain/insights/verifyForecast';
import type { AnalysisFilter } from '@/types/insights';
import type { ReportProgress } from '@/utils/progress';

export async function loadVerification(
  db: Db,
  filter: AnalysisFilter,
  reportProgress: ReportProgress,
): Promise<Verification> {
  const trips = await listAnalysisTrips(db, filter, reportProgress);
  const scoredTrips = trips.filter((trip) => trip.predictedScore !== null);
  return verifyForecast(trips, await findTripIdsWithCatch(db, scoredTrips, reportProgress));
}
