import type { FishGuide } from '@/types/fishGuide';
import type { LureId, RetrieveId, RigId } from '@/types/guideIds';
import type { Lure } from '@/types/lure';
import type { Retrieve } from '@/types/retrieve';
import type { LureOffering, Offering, Setup } from '@/types/tackle';
import type { WaterKind } from '@/types/water';
import { middleOf } from '@/utils/spans';

export interface LureCatalog {
  lures: Record<LureId, Lure>;
  retrieves: Record<RetrieveId, Retrieve>;
}

type Equipment = 'fly-rod' | 'boat';

export interface Candidate<Kind extends Offering = Offering> {
  offering: Kind;
  setup: Setup | null;
  /** Whether the offering is used for this fish in this kind of water. */
  matchesWater: boolean;
  /** Equipment that this candidate requires and another setup for this water does not. */
  extraEquipment: Equipment | null;
  /** The score before conditions apply: 0 for the guide's first choice, negative for later ones. */
  baseScore: number;
}

const OFFERING_INDEX_PENALTY = 0.5;
const SECOND_SETUP_PENALTY = 1.8;
const SETUP_INDEX_PENALTY = 0.2;
const OTHER_LURE_PENALTY = 2.6;
const OTHER_LURE_INDEX_PENALTY = 0.1;

/** Rigs on which one lure can be swapped for another. */
const INTERCHANGEABLE_RIGS: RigId[] = [
  'leader-and-snap',
  'wire-trace',
  'wire-jig-head',
  'jig-head',
  'pirk-and-dropper',
];

function isSetupCompatible(setup: Setup, offering: LureOffering, lure: Lure): boolean {
  const { rod } = setup;
  if (lure.family === 'ice' || setup.from === 'ice') return lure.family === setup.from;
  if (lure.family === 'fly') return 'flyWeight' in rod || setup.method === 'bombarda';
  if (setup.method === 'trolling') return offering.retrieves.includes('troll');
  if (offering.retrieves.every((id) => id === 'troll')) return false;
  if (!offering.weightG) return setup.rig === lure.rig;
  if (!('loadG' in rod) || !INTERCHANGEABLE_RIGS.includes(setup.rig)) return false;
  const weightG = middleOf(offering.weightG);
  return weightG >= rod.loadG[0] && weightG <= rod.loadG[1];
}

function isLureForWater(lure: Lure, setup: Setup | null, water: WaterKind): boolean {
  // A setup for both lake and coast is for brackish bays, where lake lures work.
  const isBrackish = water === 'coast' && setup !== null && setup.waters.includes('lake');
  return lure.waters.includes(water) || (isBrackish && lure.waters.includes('lake'));
}

function getRequiredEquipment({ rod, method, from }: Setup, water: WaterKind): Equipment | null {
  if ('flyWeight' in rod) return 'fly-rod';
  // An angler on the open sea already has a boat.
  return method === 'trolling' || (from === 'boat' && water !== 'open-sea') ? 'boat' : null;
}

/** Lists every lure and bait in `guide`. An offering appears once for each setup that uses it. */
export function listCandidates(
  guide: FishGuide,
  water: WaterKind,
  catalog: LureCatalog,
): Candidate[] {
  const localSetups = guide.setups.filter((setup) => setup.waters.includes(water));
  const hasBasicSetup = localSetups.some(
    (setup) => setup.from !== 'ice' && getRequiredEquipment(setup, water) === null,
  );
  // Fly or trolling tackle is not extra where the guide's starting setup uses it.
  const [firstSetup] = guide.setups;
  const isSpecialistStart = firstSetup.method === 'trolling' || 'flyWeight' in firstSetup.rod;
  const standardEquipment = isSpecialistStart ? getRequiredEquipment(firstSetup, water) : null;

  function getExtraEquipment(setup: Setup): Equipment | null {
    const equipment = getRequiredEquipment(setup, water);
    return hasBasicSetup && equipment !== standardEquipment ? equipment : null;
  }

  const setupCandidates = localSetups.flatMap((setup, setupIndex) => {
    const setupPenalty =
      setupIndex === 0 ? 0 : SECOND_SETUP_PENALTY + SETUP_INDEX_PENALTY * (setupIndex - 1);
    return setup.offerings.map((offering, index): Candidate => ({
      offering,
      setup,
      matchesWater:
        offering.kind === 'bait' || isLureForWater(catalog.lures[offering.id], setup, water),
      extraEquipment: getExtraEquipment(setup),
      baseScore: -setupPenalty - OFFERING_INDEX_PENALTY * index,
    }));
  });

  const luresFromOtherWaters = guide.setups
    .filter((setup) => !localSetups.includes(setup))
    .flatMap(({ offerings }) => offerings.filter((offering) => offering.kind === 'lure'));
  const otherLures = [...guide.otherLures, ...luresFromOtherWaters];
  const otherCandidates = otherLures.map((offering, index): Candidate => {
    const lure = catalog.lures[offering.id];
    const setup = localSetups.find((local) => isSetupCompatible(local, offering, lure)) ?? null;
    const lureEquipment = lure.family === 'fly' ? 'fly-rod' : null;
    return {
      offering,
      setup,
      matchesWater: isLureForWater(lure, setup, water),
      extraEquipment: setup ? getExtraEquipment(setup) : lureEquipment,
      baseScore: -OTHER_LURE_PENALTY - OTHER_LURE_INDEX_PENALTY * index,
    };
  });
  return [...setupCandidates, ...otherCandidates];
}
