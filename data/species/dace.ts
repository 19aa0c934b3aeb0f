import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const DACE: Species = {
  id: 'dace',
  scientificNames: ['Leuciscus leuciscus'],
  names: {
    en: 'Dace',
    sv: 'Stäm',
    nl: 'Serpeling',
    de: 'Hasel',
    fr: 'Vandoise',
    da: 'Strømskalle',
    nb: 'Gullbust',
  },
  aliases: ['Common dace', 'Eurasian dace'],
  waters: ['river'],
  usualCm: [12, 22],
  maxCm: 40,
  cupsCm: { bronze: 20, silver: 24, gold: 28 },
  salmonid: false,
  model: {
    weights: WEIGHTS.forager,
    tempOptC: [10, 25],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.upByDay,
    range: [
      INLAND.ireland,
      INLAND.englandAndWales,
      INLAND.southernNordic,
      INLAND.bothnianLowlands,
      INLAND.denmark,
      INLAND.centralEurope,
      INLAND.easternEurope,
      INLAND.siberia,
    ],
  },
  published: { tempOptC: SOURCES.adultOptimum },
  informedBy: {},
};
