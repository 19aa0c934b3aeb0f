import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const SILVER_BREAM: Species = {
  id: 'silver-bream',
  scientificNames: ['Blicca bjoerkna'],
  names: {
    en: 'Silver bream',
    sv: 'Björkna',
    nl: 'Kolblei',
    de: 'Güster',
    fr: 'Brème bordelière',
    da: 'Flire',
    nb: 'Flire',
  },
  aliases: ['White bream', 'Blicke', 'Halbbrachse', 'Bordelière', 'Abramis bjoerkna'],
  waters: ['lake', 'river'],
  usualCm: [15, 25],
  maxCm: 45,
  cupsCm: { bronze: 24, silver: 30, gold: 36 },
  salmonid: false,
  model: {
    weights: WEIGHTS.forager,
    tempOptC: [16, 25],
    rhythm: RHYTHMS.twilight,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      INLAND.englishLowlands,
      INLAND.southernNordic,
      INLAND.bothnianLowlands,
      INLAND.denmark,
      INLAND.centralEurope,
      INLAND.easternEurope,
    ],
  },
  published: { tempOptC: SOURCES.adultOptimum },
  informedBy: {},
};
