import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { WEIGHTS } from '../bite/weights';

export const CRUCIAN_CARP: Species = {
  id: 'crucian-carp',
  scientificNames: ['Carassius carassius'],
  names: {
    en: 'Crucian carp',
    sv: 'Ruda',
    nl: 'Kroeskarper',
    de: 'Karausche',
    fr: 'Carassin',
    da: 'Karusse',
    nb: 'Karuss',
  },
  aliases: ['Crucian', 'Dammruda', 'Carassin commun', 'Søkarusse'],
  waters: ['lake'],
  usualCm: [12, 30],
  maxCm: 60,
  cupsCm: { bronze: 25, silver: 33, gold: 42 },
  salmonid: false,
  model: {
    weights: WEIGHTS.forager,
    tempOptC: [17, 26],
    rhythm: RHYTHMS.twilight,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      INLAND.englandAndWales,
      INLAND.southernNordic,
      INLAND.bothnianLowlands,
      INLAND.denmark,
      INLAND.centralEurope,
      INLAND.easternEurope,
      INLAND.siberia,
    ],
  },
  published: {},
  informedBy: {},
};
