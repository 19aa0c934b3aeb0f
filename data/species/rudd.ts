import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { WEIGHTS } from '../bite/weights';

export const RUDD: Species = {
  id: 'rudd',
  scientificNames: ['Scardinius erythrophthalmus'],
  names: {
    en: 'Rudd',
    sv: 'Sarv',
    nl: 'Ruisvoorn',
    de: 'Rotfeder',
    fr: 'Rotengle',
    da: 'Rudskalle',
    nb: 'Sørv',
  },
  aliases: ['Common rudd', 'Rietvoorn', 'Gardon rouge'],
  waters: ['lake', 'river'],
  usualCm: [14, 28],
  maxCm: 50,
  cupsCm: { bronze: 25, silver: 32, gold: 39 },
  salmonid: false,
  model: {
    weights: WEIGHTS.forager,
    tempOptC: [16, 26],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.upByDay,
    range: [
      INLAND.ireland,
      INLAND.englandAndWales,
      INLAND.southernNordic,
      INLAND.denmark,
      INLAND.centralEurope,
      INLAND.easternEurope,
      INLAND.italyAndBalkans,
      INLAND.newZealand,
    ],
  },
  published: {},
  informedBy: {},
};
