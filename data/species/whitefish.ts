import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const WHITEFISH: Species = {
  id: 'whitefish',
  scientificNames: ['Coregonus lavaretus'],
  names: {
    en: 'Whitefish',
    sv: 'Sik',
    nl: 'Grote marene',
    de: 'Renke',
    fr: 'Corégone',
    da: 'Helt',
    nb: 'Sik',
  },
  aliases: [
    'European whitefish',
    'Common whitefish',
    'Powan',
    'Marene',
    'Maräne',
    'Große Maräne',
    'Felchen',
    'Reinanke',
    'Lavaret',
    'Corégone lavaret',
    'Féra',
    'Siika',
  ],
  waters: ['lake', 'river', 'coast'],
  usualCm: [25, 45],
  maxCm: 75,
  cupsCm: { bronze: 40, silver: 50, gold: 60 },
  salmonid: true,
  model: {
    weights: WEIGHTS.predator,
    tempOptC: [6, 14],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      INLAND.lakeDistrictAndSnowdonia,
      INLAND.easternFennoscandia,
      INLAND.denmark,
      INLAND.rhineToVistula,
      INLAND.alps,
      INLAND.siberia,
      SEAS.balticGulfs,
      SEAS.centralBaltic,
      SEAS.southernBaltic,
    ],
  },
  published: {},
  informedBy: {},
};
