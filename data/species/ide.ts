import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { WEIGHTS } from '../bite/weights';

export const IDE: Species = {
  id: 'ide',
  scientificNames: ['Leuciscus idus'],
  names: { en: 'Ide', sv: 'Id', nl: 'Winde', de: 'Aland', fr: 'Ide', da: 'Rimte', nb: 'Vederbuk' },
  aliases: ['Orfe', 'Nerfling', 'Ide mélanote'],
  waters: ['river', 'lake'],
  usualCm: [30, 50],
  maxCm: 85,
  cupsCm: { bronze: 42, silver: 50, gold: 57 },
  salmonid: false,
  model: {
    weights: WEIGHTS.forager,
    tempOptC: [10, 20],
    rhythm: RHYTHMS.twilight,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      INLAND.englishLowlands,
      INLAND.southernNordic,
      INLAND.bothnianLowlands,
      INLAND.denmark,
      INLAND.rhineToVistula,
      INLAND.easternEurope,
      INLAND.siberia,
    ],
  },
  published: {},
  informedBy: {},
};
