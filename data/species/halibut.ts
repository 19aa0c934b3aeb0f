import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const HALIBUT: Species = {
  id: 'halibut',
  scientificNames: ['Hippoglossus hippoglossus'],
  names: {
    en: 'Halibut',
    sv: 'Hälleflundra',
    nl: 'Heilbot',
    de: 'Heilbutt',
    fr: 'Flétan',
    da: 'Helleflynder',
    nb: 'Kveite',
  },
  aliases: [
    'Atlantic halibut',
    'Helgeflundra',
    'Weißer Heilbutt',
    "Flétan de l'Atlantique",
    'Flétan blanc',
  ],
  waters: ['open-sea', 'coast'],
  usualCm: [70, 140],
  maxCm: 300,
  cupsCm: { bronze: 100, silver: 140, gold: 180 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [6, 12],
    rhythm: RHYTHMS.twilight,
    depth: DEPTH_HABITS.steady,
    range: [
      SEAS.skagerrak,
      SEAS.northernNorthSea,
      SEAS.norwegianSea,
      SEAS.barentsSea,
      SEAS.icelandAndFaroes,
      SEAS.greenland,
      SEAS.newfoundland,
      SEAS.maineAndMaritimes,
    ],
  },
  published: {},
  informedBy: { tempOptC: [SOURCES.halibutGrowth] },
};
