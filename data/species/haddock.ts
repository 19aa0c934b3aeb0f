import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const HADDOCK: Species = {
  id: 'haddock',
  scientificNames: ['Melanogrammus aeglefinus'],
  names: {
    en: 'Haddock',
    sv: 'Kolja',
    nl: 'Schelvis',
    de: 'Schellfisch',
    fr: 'Églefin',
    da: 'Kuller',
    nb: 'Hyse',
  },
  aliases: ['Aiglefin', 'Kolje'],
  waters: ['open-sea', 'coast'],
  usualCm: [30, 55],
  maxCm: 105,
  cupsCm: { bronze: 45, silver: 55, gold: 68 },
  salmonid: false,
  model: {
    weights: WEIGHTS.offshore,
    tempOptC: [6, 13],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.steady,
    range: [
      SEAS.kattegat,
      SEAS.skagerrak,
      SEAS.southernNorthSea,
      SEAS.northernNorthSea,
      SEAS.norwegianSea,
      SEAS.barentsSea,
      SEAS.icelandAndFaroes,
      SEAS.celticSeas,
      SEAS.channel,
      SEAS.newfoundland,
      SEAS.maineAndMaritimes,
    ],
  },
  published: {},
  informedBy: {},
};
