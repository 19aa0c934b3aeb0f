import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const WELS: Species = {
  id: 'wels',
  scientificNames: ['Silurus glanis'],
  names: {
    en: 'Wels catfish',
    sv: 'Mal',
    nl: 'Meerval',
    de: 'Wels',
    fr: 'Silure',
    da: 'Malle',
    nb: 'Malle',
  },
  aliases: [
    'European catfish',
    'Sheatfish',
    'Europese meerval',
    'Waller',
    'Silure glane',
    'Europæisk malle',
  ],
  waters: ['river', 'lake'],
  usualCm: [80, 170],
  maxCm: 280,
  cupsCm: { bronze: 120, silver: 170, gold: 220 },
  salmonid: false,
  model: {
    weights: WEIGHTS.forager,
    tempOptC: [18, 28],
    rhythm: RHYTHMS.lowLight,
    depth: DEPTH_HABITS.upAtNight,
    range: [
      INLAND.englishLowlands,
      INLAND.southSweden,
      INLAND.centralEurope,
      INLAND.easternEurope,
      INLAND.iberia,
      INLAND.italyAndBalkans,
    ],
  },
  published: {},
  informedBy: { tempOptC: [SOURCES.adultOptimum], rhythm: [SOURCES.welsTelemetry] },
};
