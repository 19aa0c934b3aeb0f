import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const LING: Species = {
  id: 'ling',
  scientificNames: ['Molva molva'],
  names: {
    en: 'Ling',
    sv: 'Långa',
    nl: 'Leng',
    de: 'Leng',
    fr: 'Lingue',
    da: 'Lange',
    nb: 'Lange',
  },
  aliases: ['Common ling', 'Lengfisch', 'Lingue franche', 'Julienne'],
  waters: ['open-sea'],
  usualCm: [65, 120],
  maxCm: 200,
  cupsCm: { bronze: 90, silver: 120, gold: 150 },
  salmonid: false,
  model: {
    weights: WEIGHTS.offshore,
    tempOptC: [7, 14],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.steady,
    range: [
      SEAS.kattegat,
      SEAS.skagerrak,
      SEAS.northernNorthSea,
      SEAS.norwegianSea,
      SEAS.icelandAndFaroes,
      SEAS.celticSeas,
      SEAS.channel,
      SEAS.biscay,
    ],
  },
  published: {},
  informedBy: {},
};
