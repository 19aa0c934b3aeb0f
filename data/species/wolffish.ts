import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const WOLFFISH: Species = {
  id: 'wolffish',
  scientificNames: ['Anarhichas lupus'],
  names: {
    en: 'Wolffish',
    sv: 'Havskatt',
    nl: 'Zeewolf',
    de: 'Seewolf',
    fr: 'Loup atlantique',
    da: 'Havkat',
    nb: 'Steinbit',
  },
  aliases: [
    'Atlantic wolffish',
    'Wolf fish',
    'Gestreifter Seewolf',
    'Katfisch',
    'Poisson-loup',
    'Gråsteinbit',
  ],
  waters: ['open-sea', 'coast'],
  usualCm: [50, 85],
  maxCm: 140,
  cupsCm: { bronze: 68, silver: 85, gold: 100 },
  salmonid: false,
  model: {
    weights: WEIGHTS.offshore,
    tempOptC: [3, 10],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.steady,
    range: [
      SEAS.kattegat,
      SEAS.skagerrak,
      SEAS.northernNorthSea,
      SEAS.norwegianSea,
      SEAS.barentsSea,
      SEAS.icelandAndFaroes,
      SEAS.greenland,
      SEAS.newfoundland,
      SEAS.maineAndMaritimes,
    ],
  },
  published: {},
  informedBy: {},
};
