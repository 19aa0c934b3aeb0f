import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const WHITING: Species = {
  id: 'whiting',
  scientificNames: ['Merlangius merlangus'],
  names: {
    en: 'Whiting',
    sv: 'Vitling',
    nl: 'Wijting',
    de: 'Wittling',
    fr: 'Merlan',
    da: 'Hvilling',
    nb: 'Hvitting',
  },
  aliases: ['European whiting', 'Merling'],
  waters: ['coast', 'open-sea'],
  usualCm: [20, 38],
  maxCm: 75,
  cupsCm: { bronze: 33, silver: 42, gold: 50 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [7, 13],
    rhythm: RHYTHMS.lowLight,
    depth: DEPTH_HABITS.upAtNight,
    range: [
      SEAS.beltSea,
      SEAS.kattegat,
      SEAS.skagerrak,
      SEAS.southernNorthSea,
      SEAS.northernNorthSea,
      SEAS.norwegianSea,
      SEAS.icelandAndFaroes,
      SEAS.celticSeas,
      SEAS.channel,
      SEAS.biscay,
      SEAS.blackSea,
    ],
  },
  published: {},
  informedBy: {},
};
