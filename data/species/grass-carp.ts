import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const GRASS_CARP: Species = {
  id: 'grass-carp',
  scientificNames: ['Ctenopharyngodon idella'],
  names: {
    en: 'Grass carp',
    sv: 'Gräskarp',
    nl: 'Graskarper',
    de: 'Graskarpfen',
    fr: 'Amour blanc',
    da: 'Græskarpe',
    nb: 'Gresskarpe',
  },
  aliases: ['White amur', 'Amur', 'Weißer Amur', 'Graser', 'Carpe amour', 'Carpe herbivore'],
  waters: ['lake', 'river'],
  usualCm: [55, 95],
  maxCm: 150,
  cupsCm: { bronze: 70, silver: 90, gold: 110 },
  salmonid: false,
  model: {
    weights: WEIGHTS.forager,
    tempOptC: [20, 29],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.upByDay,
    range: [
      INLAND.englandAndWales,
      INLAND.southernNordic,
      INLAND.denmark,
      INLAND.centralEurope,
      INLAND.easternEurope,
      INLAND.italyAndBalkans,
      INLAND.eastAsia,
      INLAND.uplandSouth,
      INLAND.southernStates,
    ],
  },
  published: {},
  informedBy: { cupsCm: [SOURCES.lengthClasses] },
};
