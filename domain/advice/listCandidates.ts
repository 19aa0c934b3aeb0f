import type { FishGuide } from '@/types/fishGuide';
import type { LureId, RetrieveId, RigId } from '@/types/guideIds';
import type { Lure } from '@/types/lure';
import type { Retrieve } from '@/types/retrieve';
import type { LureOffering, Offering, Setup } from '@/types/tackle';
import type { WaterKind } from '@/types/water';
import { middleOf } from '@/utils/spans';

/** The guide's facts on lures and retrieves. */
export interface Stock {
  lures: Record<LureId, Lure>;
  retrieves: Record<RetrieveId, Retrieve>;
}

export interface Candidate<Kind extends Offering = Offering> {
  offering: Kind;
  setup: Setup | null;
  /** Whether it is used for this fish in this kind of water. */
  belongs: boolean;
  /** Points before conditions count: 0 for the guide's first choice, and fewer down its order. */
  standing: number;
}

const NEXT_OFFERING = 0.5;
const OTHER_SETUP = 1.8;
const NEXT_SETUP = 0.2;
const OUTSIDE_SETUPS = 2.6;
const NEXT_OUTSIDER = 0.1;

/** Rigs on which one lure can be swapped for another. */
const LURE_RIGS: RigId[] = [
  'leader-and-snap',
  'wire-trace',
  'wire-jig-head',
  'jig-head',
  'pirk-and-dropper',
];

function canFish(setup: Setup, offering: LureOffering, lure: Lure): boolean {
  const { rod } = setup;
  if (lure.family === 'ice' || setup.from === 'ice') return lure.family === setup.from;
  if (lure.family === 'fly') return 'flyWeight' in rod || setup.method === 'bombarda';
  if (setup.method === 'trolling') return offering.retrieves.includes('troll');
  if (!offering.weightG) return setup.rig === lure.rig;
  if (!('loadG' in rod) || !LURE_RIGS.includes(setup.rig)) return false;
  const weightG = middleOf(offering.weightG);
  return weightG >= rod.loadG[0] && weightG <= rod.loadG[1];
}

/** Every lure and bait in a fish's entry. One that several setups use is listed with each. */
export function listCandidates(guide: FishGuide, water: WaterKind, stock: Stock): Candidate[] {
  const local = guide.setups.filter((setup) => setup.waters.includes(water));

  const inSetups = guide.setups.flatMap((setup) => {
    const place = local.indexOf(setup);
    const setupCost = place === 0 ? 0 : OTHER_SETUP + NEXT_SETUP * Math.max(0, place - 1);
    return setup.offerings.map((offering, index) => ({
      offering,
      setup,
      belongs: place >= 0,
      standing: -setupCost - NEXT_OFFERING * index,
    }));
  });

  const outsiders = guide.otherLures.map((offering, index) => {
    const lure = stock.lures[offering.id];
    const setup = local.find((each) => canFish(each, offering, lure)) ?? null;
    // Tackle that serves in lakes and on the coast alike is for brackish bays, where lake lures work.
    const isBrackish = water === 'coast' && setup !== null && setup.waters.includes('lake');
    return {
      offering,
      setup,
      belongs: lure.waters.includes(water) || (isBrackish && lure.waters.includes('lake')),
      standing: -OUTSIDE_SETUPS - NEXT_OUTSIDER * index,
    };
  });
  return [...inSetups, ...outsiders];
}
