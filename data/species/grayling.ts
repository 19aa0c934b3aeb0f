import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const GRAYLING: Species = {
  id: 'grayling',
  scientificNames: ['Thymallus thymallus'],
  names: {
    en: 'Grayling',
    sv: 'Harr',
    nl: 'Vlagzalm',
    de: 'Äsche',
    fr: 'Ombre',
    da: 'Stalling',
    nb: 'Harr',
  },
  aliases: ['European grayling', 'Europäische Äsche', 'Ombre commun', 'Harjus'],
  waters: ['river', 'lake'],
  usualCm: [25, 40],
  maxCm: 60,
  cupsCm: { bronze: 35, silver: 43, gold: 50 },
  salmonid: true,
  model: {
    weights: WEIGHTS.predator,
    tempOptC: [4, 18],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      INLAND.scotland,
      INLAND.englandAndWales,
      INLAND.easternFennoscandia,
      INLAND.denmark,
      INLAND.centralEurope,
      INLAND.easternEurope,
    ],
  },
  published: { tempOptC: SOURCES.adultOptimum },
  informedBy: {},
};
