// The waters are real. The angler, the tackle and the catch rates are made up.
import type { FishId, LureId, RetrieveId } from '@/types/guideIds';
import type { BoxLureFields, SpotFields } from '@/types/records';

export const SAMPLE_TIME_ZONE = 'Europe/Amsterdam';

export interface SampleLure {
  stockId: LureId;
  retrieve: RetrieveId;
  /** Relative to the other lures of the species. */
  catchRate: number;
}

interface SampleSpecies {
  /** Fulton's K: 100 × weight in grams ÷ length in centimetres cubed. */
  conditionFactor: number;
  lures: SampleLure[];
}

export const SAMPLE_SPECIES = {
  pike: {
    conditionFactor: 0.7,
    lures: [
      { stockId: 'paddle-tail-shad', retrieve: 'stop-and-go', catchRate: 4 },
      { stockId: 'glide-bait', retrieve: 'jerk-and-glide', catchRate: 1 },
      { stockId: 'casting-spoon', retrieve: 'steady', catchRate: 0.7 },
      { stockId: 'spinnerbait', retrieve: 'slow-roll', catchRate: 0.7 },
    ],
  },
  perch: {
    conditionFactor: 1.4,
    lures: [
      { stockId: 'paddle-tail-shad', retrieve: 'lift-and-drop', catchRate: 3 },
      { stockId: 'inline-spinner', retrieve: 'steady', catchRate: 1 },
      { stockId: 'suspending-minnow', retrieve: 'twitch-and-pause', catchRate: 1 },
    ],
  },
  zander: {
    conditionFactor: 0.9,
    lures: [
      { stockId: 'paddle-tail-shad', retrieve: 'lift-and-drop', catchRate: 3 },
      { stockId: 'pin-tail', retrieve: 'vertical-jig', catchRate: 1 },
      { stockId: 'suspending-minnow', retrieve: 'twitch-and-pause', catchRate: 0.7 },
    ],
  },
  asp: {
    conditionFactor: 0.95,
    lures: [
      { stockId: 'walking-bait', retrieve: 'walk-the-dog', catchRate: 1 },
      { stockId: 'tail-spinner', retrieve: 'fast-burn', catchRate: 1 },
    ],
  },
  'sea-bass': {
    conditionFactor: 1.05,
    lures: [
      { stockId: 'soft-sand-eel', retrieve: 'lift-and-drop', catchRate: 2 },
      { stockId: 'sea-minnow', retrieve: 'twitch-and-pause', catchRate: 1 },
    ],
  },
  mackerel: {
    conditionFactor: 0.85,
    lures: [
      { stockId: 'casting-jig', retrieve: 'fast-burn', catchRate: 1 },
      { stockId: 'mackerel-feathers', retrieve: 'lift-and-drop', catchRate: 1.5 },
    ],
  },
  cod: {
    conditionFactor: 1,
    lures: [
      { stockId: 'soft-sand-eel', retrieve: 'lift-and-drop', catchRate: 1 },
      { stockId: 'casting-jig', retrieve: 'lift-and-drop', catchRate: 1 },
    ],
  },
} satisfies Partial<Record<FishId, SampleSpecies>>;
export type SampleSpeciesId = keyof typeof SAMPLE_SPECIES;

export interface SampleWater {
  spot: Pick<SpotFields, 'name' | 'lat' | 'lon' | 'water'>;
  /** Catches stay this close to the spot, so that they lie on water. */
  radiusM: number;
  hasBoat: boolean;
  /** Relative to the other waters. */
  visitRate: number;
  speciesShares: Partial<Record<SampleSpeciesId, number>>;
}

export const SAMPLE_WATERS: SampleWater[] = [
  {
    spot: { name: 'Loosdrechtse Plassen', lat: 52.193, lon: 5.062, water: 'lake' },
    radiusM: 400,
    hasBoat: true,
    visitRate: 5,
    speciesShares: { pike: 6, perch: 3, zander: 1 },
  },
  {
    spot: { name: 'Gooimeer', lat: 52.318, lon: 5.205, water: 'lake' },
    radiusM: 450,
    hasBoat: true,
    visitRate: 3,
    speciesShares: { zander: 4, perch: 4, pike: 3 },
  },
  {
    spot: { name: 'Waal at Nijmegen', lat: 51.851, lon: 5.864, water: 'river' },
    radiusM: 70,
    hasBoat: false,
    visitRate: 3,
    speciesShares: { zander: 5, asp: 3, perch: 2, pike: 1 },
  },
  {
    spot: { name: 'IJmuiden north pier', lat: 52.4705, lon: 4.547, water: 'coast' },
    radiusM: 80,
    hasBoat: false,
    visitRate: 2,
    speciesShares: { 'sea-bass': 5, mackerel: 4, cod: 2 },
  },
  {
    spot: { name: 'Zeelandbrug', lat: 51.62, lon: 3.9, water: 'coast' },
    radiusM: 400,
    hasBoat: true,
    visitRate: 1.5,
    speciesShares: { 'sea-bass': 6, mackerel: 2, cod: 2 },
  },
];

export const SAMPLE_BOX_LURES: Omit<BoxLureFields, 'photoKey' | 'notes' | 'createdAt'>[] = [
  { stockId: 'paddle-tail-shad', name: 'Green shad', colour: 'Olive', lengthCm: 12, weightG: 24 },
  { stockId: 'glide-bait', name: null, colour: 'Perch', lengthCm: 15, weightG: 65 },
  {
    stockId: 'casting-spoon',
    name: 'Old copper spoon',
    colour: 'Copper',
    lengthCm: 9,
    weightG: 28,
  },
  { stockId: 'inline-spinner', name: 'Spinner 5 g', colour: 'Silver', lengthCm: 5, weightG: 5 },
  { stockId: 'soft-sand-eel', name: null, colour: 'Khaki', lengthCm: 14, weightG: 25 },
];
