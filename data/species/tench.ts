import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { WEIGHTS } from '../bite/weights';

export const TENCH: Species = {
  id: 'tench',
  scientificNames: ['Tinca tinca'],
  names: {
    en: 'Tench',
    sv: 'Sutare',
    nl: 'Zeelt',
    de: 'Schleie',
    fr: 'Tanche',
    da: 'Suder',
    nb: 'Suter',
  },
  aliases: ['Tinca', 'Lindare', 'Schlei'],
  waters: ['lake', 'river'],
  usualCm: [30, 50],
  maxCm: 75,
  cupsCm: { bronze: 42, silver: 50, gold: 60 },
  salmonid: false,
  model: {
    weights: WEIGHTS.forager,
    tempOptC: [16, 25],
    rhythm: RHYTHMS.twilight,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      INLAND.ireland,
      INLAND.scotland,
      INLAND.englandAndWales,
      INLAND.southernNordic,
      INLAND.denmark,
      INLAND.centralEurope,
      INLAND.easternEurope,
      INLAND.iberia,
      INLAND.italyAndBalkans,
      INLAND.southEastAustralia,
      INLAND.newZealand,
    ],
  },
  published: {},
  informedBy: {},
};
