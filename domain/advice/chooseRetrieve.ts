import type { LureAdvice, RetrieveReason } from '@/types/advice';
import type { Span } from '@/types/measures';
import { PACES, type Pace, type Retrieve } from '@/types/retrieve';
import type { LureOffering, Setup } from '@/types/tackle';
import { clamp } from '@/utils/maths';
import { middleOf } from '@/utils/spans';

import { isChaseLikely, isTidal, type AdviceContext } from './classifyConditions';
import type { Candidate, LureCatalog } from './listCandidates';

/** Below this depth, a level retrieve lifts the lure above the fish. */
const MAX_LEVEL_RETRIEVE_DEPTH_M = 5;
const RETRIEVE_INDEX_PENALTY = 0.6;
const BOTTOM_CONTACT_BONUS = 1.5;
const SLOW_RETRIEVE_BONUS = 0.7;

const getPaceIndex = (pace: Pace) => PACES.indexOf(pace);

export function isRetrievePossible(
  { needs }: Retrieve,
  setup: Setup | null,
  context: AdviceContext,
): boolean {
  const hasBoat = context.water === 'open-sea' || setup?.from === 'boat';
  if (needs === 'current') return context.water === 'river' || isTidal(context);
  if (needs === 'overhead') return hasBoat || context.isIceLikely || setup?.method === 'feathering';
  return needs === undefined || hasBoat;
}

/** `offset` is added to the index of the lure's own pace in `PACES`. */
function getPaceChange(context: AdviceContext): { reason: RetrieveReason; offset: number } {
  if (context.temperature === 'cold') return { reason: 'cold', offset: -1 };
  if (context.light === 'night') return { reason: 'dark', offset: -1 };
  if (context.clarity === 'murky') return { reason: 'murky', offset: -1 };
  return isChaseLikely(context) ? { reason: 'warm', offset: 1 } : { reason: 'usual', offset: 0 };
}

function isSuitedToDeepFish({ zone }: Retrieve, depthM: Span, context: AdviceContext): boolean {
  const { feeds, water } = context;
  const isFishNearBottom = feeds === 'midwater' ? !isChaseLikely(context) : feeds !== 'upper';
  const isDeep = middleOf(depthM) >= MAX_LEVEL_RETRIEVE_DEPTH_M;
  return zone === 'bottom' && isFishNearBottom && isDeep && water !== 'open-sea';
}

export function chooseRetrieve(
  { offering, setup }: Candidate<LureOffering>,
  depthM: Span,
  context: AdviceContext,
  catalog: LureCatalog,
): LureAdvice['retrieve'] {
  const lure = catalog.lures[offering.id];
  const paceChange = getPaceChange(context);
  // `still` and `fast` are reached only by a lure whose own pace it is.
  const lurePaceIndex = getPaceIndex(lure.pace);
  const targetPaceIndex = clamp(
    lurePaceIndex + paceChange.offset,
    Math.min(lurePaceIndex, getPaceIndex('slow')),
    Math.max(lurePaceIndex, getPaceIndex('steady')),
  );
  const getNearestPaceIndex = ({ paces }: Retrieve) =>
    clamp(targetPaceIndex, getPaceIndex(paces[0]), getPaceIndex(paces[1]));

  function scoreRetrieve(retrieve: Retrieve, index: number): number {
    const paceError =
      paceChange.offset === 0 ? 0 : Math.abs(getNearestPaceIndex(retrieve) - targetPaceIndex);
    const suitsSlowFish =
      (paceChange.offset < 0 && retrieve.paces[1] === 'slow') ||
      (paceChange.reason === 'cold' && retrieve.hasPauses);
    return (
      (isSuitedToDeepFish(retrieve, depthM, context) ? BOTTOM_CONTACT_BONUS : 0) +
      (suitsSlowFish ? SLOW_RETRIEVE_BONUS : 0) -
      paceError -
      RETRIEVE_INDEX_PENALTY * index
    );
  }

  const [best] = offering.retrieves
    .map((id) => catalog.retrieves[id])
    .filter((retrieve) => isRetrievePossible(retrieve, setup, context))
    .map((retrieve, index) => ({ retrieve, score: scoreRetrieve(retrieve, index) }))
    .sort((a, b) => b.score - a.score);
  const retrieve = best?.retrieve ?? catalog.retrieves[offering.retrieves[0]];
  const paceIndex = getNearestPaceIndex(retrieve);
  const choice = { id: retrieve.id, pace: PACES[paceIndex] ?? lure.pace };

  const isSlow = paceIndex <= getPaceIndex('slow');
  const matchesPaceChange = isSlow ? paceChange.offset < 0 : paceChange.offset > 0;
  if (matchesPaceChange) return { ...choice, reason: paceChange.reason };
  if (isSuitedToDeepFish(retrieve, depthM, context)) return { ...choice, reason: 'deep' };
  return { ...choice, reason: retrieve.needs === 'current' ? 'current' : 'usual' };
}
