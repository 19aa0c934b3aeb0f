import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const TURBOT: Species = {
  id: 'turbot',
  scientificNames: ['Scophthalmus maximus'],
  names: {
    en: 'Turbot',
    sv: 'Piggvar',
    nl: 'Tarbot',
    de: 'Steinbutt',
    fr: 'Turbot',
    da: 'Pighvar',
    nb: 'Piggvar',
  },
  aliases: ['Pighvarre', 'Psetta maxima'],
  waters: ['open-sea', 'coast'],
  usualCm: [30, 55],
  maxCm: 100,
  cupsCm: { bronze: 40, silver: 55, gold: 70 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [11, 19],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.steady,
    range: [
      SEAS.centralBaltic,
      SEAS.southernBaltic,
      SEAS.beltSea,
      SEAS.kattegat,
      SEAS.skagerrak,
      SEAS.southernNorthSea,
      SEAS.northernNorthSea,
      SEAS.celticSeas,
      SEAS.channel,
      SEAS.biscay,
      SEAS.iberianAtlantic,
      SEAS.mediterranean,
      SEAS.blackSea,
    ],
  },
  published: {},
  informedBy: { tempOptC: [SOURCES.turbotGrowth] },
};
