import type {
  Advice,
  AdviceConditions,
  Evaluation,
  ExclusionReason,
  FishLocation,
  LureAdvice,
  OfferingAdvice,
  OfferingReason,
} from '@/types/advice';
import type { FishGuide } from '@/types/fishGuide';
import type { LureId } from '@/types/guideIds';
import type { Species } from '@/types/species';
import type { BaitOffering, LureOffering } from '@/types/tackle';
import { sum } from '@/utils/maths';

import type { Adjustment } from './adjustments';
import { chooseRetrieve } from './chooseRetrieve';
import { chooseWeight, findWeightedPart, getTargetWeightG } from './chooseWeight';
import { classifyConditions, type AdviceContext } from './classifyConditions';
import { estimateLocation } from './estimateLocation';
import { listCandidates, type Candidate, type LureCatalog } from './listCandidates';
import { findBaitExclusion, scoreBait } from './scoreBait';
import { findLureExclusion, scoreLure } from './scoreLure';
import { chooseColour, sizeLure } from './sizeLure';

/** A smaller adjustment affects the score but is not reported as a reason. */
const MIN_REPORTED_POINTS = 1;

/** Sorts excluded offerings last, and those that no weather could make usable last of all. */
const EXCLUSION_POINTS: Record<ExclusionReason, number> = {
  tooCold: -100,
  tooRough: -100,
  tooShallow: -100,
  tooDeep: -100,
  tooLight: -100,
  needsIce: -200,
  otherWater: -300,
};

interface ScoredAdvice {
  advice: OfferingAdvice;
  score: number;
}

/** Returns the reason to report for a candidate with no significant positive adjustment. */
function getDefaultReason({ baseScore }: Candidate, adjustments: Adjustment[]): OfferingReason {
  if (baseScore === 0) return 'firstChoice';
  return adjustments.some(({ reason }) => reason === 'coversDepth') ? 'coversDepth' : 'proven';
}

function evaluateCandidate(
  candidate: Candidate,
  adjustments: Adjustment[],
  exclusion: ExclusionReason | null,
): Evaluation & { score: number } {
  const { setup, baseScore } = candidate;
  const netPoints = sum(adjustments.map(({ points }) => points));
  if (exclusion) {
    const score = baseScore + netPoints + EXCLUSION_POINTS[exclusion];
    return { setup, exclusion, score, reason: exclusion, reasons: [exclusion] };
  }

  const reported = adjustments
    .filter(({ points }) => Math.abs(points) >= MIN_REPORTED_POINTS)
    .sort((a, b) => Math.abs(b.points) - Math.abs(a.points));
  const advantage =
    reported.find(({ points }) => points > 0)?.reason ?? getDefaultReason(candidate, adjustments);
  const drawback = reported.find(({ points }) => points < 0)?.reason;
  return {
    setup,
    exclusion,
    score: baseScore + netPoints,
    reason: drawback && netPoints < 0 ? drawback : advantage,
    reasons: [...new Set([advantage, ...reported.map(({ reason }) => reason)])],
  };
}

function evaluateLure(
  candidate: Candidate<LureOffering>,
  location: FishLocation,
  context: AdviceContext,
  catalog: LureCatalog,
): ScoredAdvice {
  const { offering, setup } = candidate;
  const lure = catalog.lures[offering.id];
  const weightedPart = findWeightedPart(offering, lure, setup);
  const retrieve = chooseRetrieve(candidate, location.depthM, context, catalog);
  const rigged = { ...candidate, lure, weightedPart, retrieve: catalog.retrieves[retrieve.id] };
  const { score, ...evaluation } = evaluateCandidate(
    candidate,
    scoreLure(rigged, location, context),
    findLureExclusion(rigged, location, context),
  );
  const size = sizeLure(offering, weightedPart, location.depthM, context);
  const colour = chooseColour(lure.palette, context);
  return { score, advice: { kind: 'lure', offering, retrieve, colour, ...size, ...evaluation } };
}

function evaluateBait(
  candidate: Candidate<BaitOffering>,
  location: FishLocation,
  context: AdviceContext,
): ScoredAdvice {
  const { offering, setup } = candidate;
  const { score, ...evaluation } = evaluateCandidate(
    candidate,
    scoreBait(candidate, location, context),
    findBaitExclusion(candidate, context),
  );
  // From the bank, the sinker depends on the cast and the float rather than on the depth.
  const rangeG = setup?.from === 'boat' && setup.method !== 'trolling' ? setup.sinkerG : undefined;
  const weight = rangeG
    ? chooseWeight({ part: 'sinker', rangeG }, getTargetWeightG(location.depthM, context), context)
    : null;
  return { score, advice: { kind: 'bait', offering, weight, ...evaluation } };
}

/** Keeps the first advice for each lure. */
function listDistinctLures(ranking: OfferingAdvice[]): LureAdvice[] {
  const adviceByLureId = new Map<LureId, LureAdvice>();
  for (const advice of ranking) {
    if (advice.kind === 'lure' && !adviceByLureId.has(advice.offering.id)) {
      adviceByLureId.set(advice.offering.id, advice);
    }
  }
  return [...adviceByLureId.values()];
}

/**
 * Computes where to start for a fish and with what, and ranks its lures. Returns `null` if `guide`
 * has no habitat or setup for `conditions.water`.
 */
export function computeAdvice(
  guide: FishGuide,
  { model }: Pick<Species, 'model'>,
  conditions: AdviceConditions,
  catalog: LureCatalog,
): Advice | null {
  const context = classifyConditions(guide, conditions);
  const habitat = guide.haunts[context.water]?.[context.season];
  if (!habitat) return null;
  const location = estimateLocation(habitat, model, context);

  const ranking = listCandidates(guide, context.water, catalog)
    .map(({ offering, ...candidate }) =>
      offering.kind === 'lure'
        ? evaluateLure({ offering, ...candidate }, location, context, catalog)
        : evaluateBait({ offering, ...candidate }, location, context),
    )
    .sort((a, b) => b.score - a.score)
    .map(({ advice }) => advice);

  // `start` links to a complete setup, and its `reason` is its advantage rather than a drawback.
  const best = ranking.find(({ setup }) => setup !== null);
  if (!best?.setup) return null;
  const start = { ...best, setup: best.setup, reason: best.reasons[0] ?? best.reason };
  return { conditions, location, start, lures: listDistinctLures([start, ...ranking]) };
}
