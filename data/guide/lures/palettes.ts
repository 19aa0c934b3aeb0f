import type { LureColourId, Palette } from '@/types/lure';

type ByClarity = readonly [clear: LureColourId, stained: LureColourId, murky: LureColourId];

const byClarity = ([clear, stained, murky]: ByClarity) => ({ clear, stained, murky });

export function palette(bright: ByClarity, dull: ByClarity, night: LureColourId): Palette {
  return { bright: byClarity(bright), dull: byClarity(dull), night };
}

export const METAL = palette(
  ['silver', 'gold', 'firetiger'],
  ['copper', 'orange', 'chartreuse'],
  'black',
);
export const BRIGHT_METAL = palette(
  ['silver', 'gold', 'firetiger'],
  ['copper', 'orange', 'glow'],
  'glow',
);
export const SALMON_METAL = palette(
  ['blue-silver', 'copper', 'yellow'],
  ['black-gold', 'red', 'yellow'],
  'black',
);
export const STOCKED_TROUT = palette(
  ['olive', 'gold', 'orange'],
  ['black-gold', 'pink', 'chartreuse'],
  'glow',
);
export const PLUG = palette(
  ['natural', 'perch', 'firetiger'],
  ['white', 'gold', 'chartreuse'],
  'black',
);
export const CRANKBAIT = palette(
  ['natural', 'red', 'firetiger'],
  ['perch', 'orange', 'chartreuse'],
  'black',
);
export const SURFACE = palette(
  ['natural', 'white', 'chartreuse'],
  ['white', 'yellow', 'black'],
  'black',
);
export const FROG = palette(['olive', 'white', 'yellow'], ['white', 'yellow', 'black'], 'black');
export const SOFT_FISH = palette(
  ['natural', 'motor-oil', 'chartreuse'],
  ['white', 'orange', 'firetiger'],
  'black',
);
export const SOFT_BOTTOM = palette(
  ['green-pumpkin', 'motor-oil', 'black-blue'],
  ['brown', 'black-blue', 'black'],
  'black',
);
export const TUBE = palette(
  ['green-pumpkin', 'motor-oil', 'chartreuse'],
  ['white', 'orange', 'black'],
  'black',
);
export const LARVA = palette(['tan', 'white', 'orange'], ['brown', 'pink', 'chartreuse'], 'glow');
export const SKIRTED = palette(
  ['natural', 'white', 'chartreuse'],
  ['white', 'chartreuse', 'orange'],
  'black',
);
export const MARABOU = palette(
  ['olive', 'brown', 'chartreuse'],
  ['black', 'white', 'black'],
  'black',
);
export const DEEP_SEA = palette(
  ['blue-silver', 'orange', 'chartreuse'],
  ['silver', 'red-black', 'glow'],
  'glow',
);
export const INSHORE = palette(
  ['blue-silver', 'green-silver', 'chartreuse'],
  ['white', 'pink', 'orange'],
  'glow',
);
export const SAND_EEL = palette(
  ['natural', 'blue-silver', 'chartreuse'],
  ['olive', 'white', 'pink'],
  'white',
);
export const SEA_TROUT = palette(
  ['green-silver', 'copper', 'chartreuse'],
  ['white', 'red-black', 'orange'],
  'black',
);
export const FEATHERS = palette(['silver', 'white', 'yellow'], ['white', 'pink', 'glow'], 'glow');
export const RUBBER_EEL = palette(['black', 'red', 'yellow'], ['red', 'orange', 'glow'], 'glow');
export const SQUID = palette(['pink', 'orange', 'glow'], ['white', 'glow', 'glow'], 'glow');
export const FLATFISH = palette(
  ['silver', 'white', 'yellow'],
  ['white', 'orange', 'chartreuse'],
  'glow',
);
export const SALMON_FLY = palette(
  ['blue-silver', 'orange', 'yellow'],
  ['black', 'copper', 'orange'],
  'black',
);
