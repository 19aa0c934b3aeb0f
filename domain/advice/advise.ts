import type {
  Advice,
  BaitAdvice,
  Lie,
  LureAdvice,
  Obstacle,
  OfferingAdvice,
  Situation,
} from '@/types/advice';
import type { FishGuide } from '@/types/fishGuide';
import type { Species } from '@/types/species';
import type { BaitOffering, LureOffering } from '@/types/tackle';
import { sum } from '@/utils/maths';

import { ballastOf, chooseLoad, usualWeightG } from './chooseLoad';
import { chooseRetrieve } from './chooseRetrieve';
import type { Finding } from './findings';
import { findLie } from './findLie';
import { listCandidates, type Candidate, type Stock } from './listCandidates';
import { readScene, type Scene } from './readScene';
import { chooseColour, sizeLure } from './sizeLure';
import { obstacleToBait, weighBait } from './weighBait';
import { obstacleToLure, weighLure } from './weighLure';

/** A finding that counts for less than this is not worth giving as the main reason. */
const NOTABLE_POINTS = 1;
/** What belongs to other water or to the ice is further out of the question than the rest. */
const OBSTACLE_POINTS: Partial<Record<Obstacle, number>> = { otherWater: -300, needsIce: -200 };

interface Occasion {
  guide: FishGuide;
  scene: Scene;
  lie: Lie;
  stock: Stock;
}

interface Ranked<Kind extends OfferingAdvice = OfferingAdvice> {
  advice: Kind;
  points: number;
  /** The best that can be said for it. */
  merit: OfferingAdvice['reason'];
}

function sumUp({ setup, standing }: Candidate, findings: Finding[], obstacle: Obstacle | null) {
  const weighty = findings
    .filter(([, points]) => Math.abs(points) >= NOTABLE_POINTS)
    .sort((a, b) => Math.abs(b[1]) - Math.abs(a[1]));
  const gain = sum(findings.map(([, points]) => points));
  const reaches = findings.some(([reason]) => reason === 'coversDepth');
  const plain = standing === 0 ? 'firstChoice' : reaches ? 'coversDepth' : 'proven';
  const merit = weighty.find(([, points]) => points > 0)?.[0] ?? plain;
  const fault = gain < 0 ? weighty.find(([, points]) => points < 0)?.[0] : undefined;
  const reasons = obstacle
    ? [obstacle]
    : [...new Set([merit, ...weighty.map(([reason]) => reason)])];
  return {
    verdict: { setup, obstacle, reason: obstacle ?? fault ?? merit, reasons },
    points: standing + gain + (obstacle ? (OBSTACLE_POINTS[obstacle] ?? -100) : 0),
    merit: obstacle ?? merit,
  };
}

function rankLure(
  candidate: Candidate<LureOffering>,
  { guide, scene, lie, stock }: Occasion,
): Ranked<LureAdvice> {
  const { offering, setup, belongs } = candidate;
  const lure = stock.lures[offering.id];
  const ballast = ballastOf(offering, lure, setup);
  const retrieve = chooseRetrieve(candidate, lie.depthM, scene, stock);
  const rigged = { lure, setup, belongs, ballast, retrieve: stock.retrieves[retrieve.id] };
  const findings = weighLure(rigged, setup === guide.setups[0], lie, scene);
  const { verdict, ...rank } = sumUp(candidate, findings, obstacleToLure(rigged, lie, scene));
  const size = sizeLure(offering, ballast, lie.depthM, scene);
  const colour = chooseColour(lure.palette, scene);
  return { ...rank, advice: { kind: 'lure', offering, retrieve, colour, ...size, ...verdict } };
}

function rankBait(
  candidate: Candidate<BaitOffering>,
  { guide, scene, lie }: Occasion,
): Ranked<BaitAdvice> {
  const { offering, setup } = candidate;
  const findings = weighBait(setup, setup === guide.setups[0], lie, scene);
  const { verdict, ...rank } = sumUp(candidate, findings, obstacleToBait(candidate, scene));
  // From the bank, the cast and the float decide the sinker, and the depth does not.
  const load =
    scene.water === 'open-sea' && setup?.sinkerG
      ? chooseLoad(
          { part: 'sinker', rangeG: setup.sinkerG },
          usualWeightG(lie.depthM, scene),
          scene,
        )
      : null;
  return { ...rank, advice: { kind: 'bait', offering, load, ...verdict } };
}

/**
 * Where to start for a fish and with what, and its lures in order. Gives `null` where the guide
 * does not know the fish in this kind of water.
 */
export function advise(
  guide: FishGuide,
  { model }: Pick<Species, 'model'>,
  situation: Situation,
  stock: Stock,
): Advice | null {
  const scene = readScene(guide, situation);
  const haunt = guide.haunts[scene.water]?.[scene.season];
  if (!haunt) return null;
  const lie = findLie(haunt, model, scene);
  const occasion = { guide, scene, lie, stock };

  const ranked = listCandidates(guide, scene.water, stock)
    .map(({ offering, ...rest }): Ranked =>
      offering.kind === 'lure'
        ? rankLure({ offering, ...rest }, occasion)
        : rankBait({ offering, ...rest }, occasion),
    )
    .sort((a, b) => b.points - a.points);

  // The winner must come with a whole setup, and is introduced by what speaks for it.
  const winner = ranked.find(({ advice }) => advice.setup);
  if (!winner?.advice.setup || winner.advice.obstacle === 'otherWater') return null;
  const start = { ...winner.advice, setup: winner.advice.setup, reason: winner.merit };

  const lures = new Map<string, LureAdvice>();
  for (const advice of [start, ...ranked.map((each) => each.advice)]) {
    if (advice.kind === 'lure' && !lures.has(advice.offering.id))
      lures.set(advice.offering.id, advice);
  }
  return { lie, start, lures: [...lures.values()] };
}
