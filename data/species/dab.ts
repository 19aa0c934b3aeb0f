import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const DAB: Species = {
  id: 'dab',
  scientificNames: ['Limanda limanda'],
  names: {
    en: 'Dab',
    sv: 'Sandskädda',
    nl: 'Schar',
    de: 'Kliesche',
    fr: 'Limande',
    da: 'Ising',
    nb: 'Sandflyndre',
  },
  aliases: ['Common dab', 'Limande commune'],
  waters: ['coast', 'open-sea'],
  usualCm: [18, 30],
  maxCm: 45,
  cupsCm: { bronze: 26, silver: 31, gold: 36 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [7, 14],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.steady,
    range: [
      SEAS.beltSea,
      SEAS.kattegat,
      SEAS.skagerrak,
      SEAS.southernNorthSea,
      SEAS.northernNorthSea,
      SEAS.norwegianSea,
      SEAS.barentsSea,
      SEAS.icelandAndFaroes,
      SEAS.celticSeas,
      SEAS.channel,
      SEAS.biscay,
    ],
  },
  published: {},
  informedBy: {},
};
