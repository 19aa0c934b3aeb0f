import type { LureAdvice, RetrieveReason } from '@/types/advice';
import type { Span } from '@/types/measures';
import { PACES, type Pace, type Retrieve } from '@/types/retrieve';
import type { LureOffering, Setup } from '@/types/tackle';
import { clamp } from '@/utils/maths';
import { middleOf } from '@/utils/spans';

import type { Candidate, Stock } from './listCandidates';
import { isTidal, type Scene } from './readScene';

/** Below this a level retrieve rides up out of the fish's depth. */
const DEEP_M = 5;
const NEXT_RETRIEVE = 0.6;

const rank = (pace: Pace) => PACES.indexOf(pace);

export function isPossible({ needs }: Retrieve, setup: Setup | null, scene: Scene): boolean {
  const isAfloat = scene.water === 'open-sea' || setup?.from === 'boat';
  if (needs === 'current') return scene.water === 'river' || isTidal(scene);
  if (needs === 'overhead') return isAfloat || scene.iceLikely || setup?.method === 'feathering';
  return needs === undefined || isAfloat;
}

function changeOfPace({ mood, light, clarity }: Scene): [RetrieveReason, step: number] {
  if (mood === 'cold') return ['cold', -1];
  if (light === 'night') return ['dark', -1];
  if (clarity === 'murky') return ['murk', -1];
  return mood === 'lively' ? ['lively', 1] : ['usual', 0];
}

function keepsDown({ zone }: Retrieve, depthM: Span, { feeds, mood, water }: Scene): boolean {
  const liesLow = feeds === 'midwater' ? mood !== 'lively' : feeds !== 'upper';
  return zone === 'bottom' && liesLow && water !== 'open-sea' && middleOf(depthM) >= DEEP_M;
}

export function chooseRetrieve(
  { offering, setup }: Candidate<LureOffering>,
  depthM: Span,
  scene: Scene,
  stock: Stock,
): LureAdvice['retrieve'] {
  const lure = stock.lures[offering.id];
  const [paceReason, step] = changeOfPace(scene);
  // Only a lure made for it is ever fished quite still, or flat out.
  const own = rank(lure.pace);
  const wanted = clamp(own + step, Math.min(own, rank('slow')), Math.max(own, rank('steady')));
  const paceOf = ({ paces }: Retrieve) => clamp(wanted, rank(paces[0]), rank(paces[1]));

  function pointsFor(retrieve: Retrieve): number {
    const paceMiss = step === 0 ? 0 : Math.abs(paceOf(retrieve) - wanted);
    const givesTime =
      (step < 0 && retrieve.paces[1] === 'slow') || (paceReason === 'cold' && retrieve.hasPauses);
    return (keepsDown(retrieve, depthM, scene) ? 1.5 : 0) + (givesTime ? 0.7 : 0) - paceMiss;
  }

  const [best] = offering.retrieves
    .map((id) => stock.retrieves[id])
    .filter((retrieve) => isPossible(retrieve, setup, scene))
    .map((retrieve, index) => ({ retrieve, points: pointsFor(retrieve) - NEXT_RETRIEVE * index }))
    .sort((a, b) => b.points - a.points);
  const retrieve = best?.retrieve ?? stock.retrieves[offering.retrieves[0]];
  const chosen = { id: retrieve.id, pace: PACES[paceOf(retrieve)] ?? lure.pace };

  const isSlow = paceOf(retrieve) <= rank('slow');
  if (isSlow ? step < 0 : step > 0) return { ...chosen, reason: paceReason };
  if (keepsDown(retrieve, depthM, scene)) return { ...chosen, reason: 'deep' };
  return { ...chosen, reason: retrieve.needs === 'current' ? 'current' : 'usual' };
}
