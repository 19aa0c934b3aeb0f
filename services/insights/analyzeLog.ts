import { GENERAL_MODELS } from '@/data/bite/general';
import { FISH_GUIDES } from '@/data/guide/fish';
import { SPECIES } from '@/data/species';
import { buildDepthProfiles, type DepthProfile } from '@/domain/insights/buildDepthProfiles';
import { findLuckyLure, type LuckyLureResult } from '@/domain/insights/findLuckyLure';
import { findPatterns, type PatternAnalysis } from '@/domain/insights/findPatterns';
import { summarizeReadings, type ReadingSummary } from '@/domain/insights/summarizeReadings';
import type { FishId } from '@/types/guideIds';
import type { AnalysisCatch, AnalysisLog } from '@/types/insights';
import type { LocalDate, Span } from '@/types/measures';
import { MODE_OF_WATER } from '@/types/water';
import { forEachWithProgress, type ReportProgress } from '@/utils/progress';

export interface Insights {
  isEmpty: boolean;
  hasCatches: boolean;
  /** The species of the plate and the depth profiles: the most caught one. */
  featuredSpeciesId: FishId;
  /** The species whose biology is the prior, or `null` for fish in general. */
  priorSpeciesId: FishId | null;
  idealWaterC: Span;
  patterns: PatternAnalysis;
  luckyLure: LuckyLureResult;
  readings: ReadingSummary[];
  depthProfiles: DepthProfile[];
}

export interface AnalysisDefaults {
  /** Featured if the log has no catch of a known species. */
  speciesId: FishId;
  /** The date of the depth profile if no catch has a depth. */
  date: LocalDate;
}

async function findMostCaughtSpecies(
  catches: readonly AnalysisCatch[],
  reportProgress: ReportProgress,
) {
  const fishCountBySpecies = new Map<FishId, number>();
  let totalFishCount = 0;
  await forEachWithProgress(catches, reportProgress, ({ speciesId, count }) => {
    totalFishCount += count;
    if (speciesId)
      fishCountBySpecies.set(speciesId, (fishCountBySpecies.get(speciesId) ?? 0) + count);
  });
  const [speciesId, fishCount = 0] = [...fishCountBySpecies].sort((a, b) => b[1] - a[1])[0] ?? [];
  return { speciesId, isMinority: fishCount < totalFishCount / 2 };
}

/** Runs every analysis of the Insights screen. Each step reports its own progress from 0 to 1. */
export async function analyzeLog(
  log: AnalysisLog,
  defaults: AnalysisDefaults,
  reportProgress: ReportProgress,
): Promise<Insights> {
  const mostCaught = await findMostCaughtSpecies(log.catches, reportProgress);
  const species = SPECIES[mostCaught.speciesId ?? defaults.speciesId];
  const speciesModel = mostCaught.isMinority ? null : species.model;
  const model = speciesModel ?? GENERAL_MODELS[MODE_OF_WATER[species.waters[0]]];
  const spot = log.spots.find(({ water }) => species.waters.includes(water));
  return {
    isEmpty: log.trips.length === 0 && log.catches.length === 0,
    hasCatches: log.catches.length > 0,
    featuredSpeciesId: species.id,
    priorSpeciesId: speciesModel && species.id,
    idealWaterC: model.tempOptC,
    patterns: await findPatterns(log, model, reportProgress),
    luckyLure: await findLuckyLure(log, reportProgress),
    readings: await summarizeReadings(log.catches, reportProgress),
    depthProfiles: await buildDepthProfiles(
      log,
      { ...species, haunts: FISH_GUIDES[species.id].haunts },
      spot ? { place: spot, water: spot.water, date: defaults.date } : null,
      reportProgress,
    ),
  };
}
