import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const GARFISH: Species = {
  id: 'garfish',
  scientificNames: ['Belone belone'],
  names: {
    en: 'Garfish',
    sv: 'Näbbgädda',
    nl: 'Geep',
    de: 'Hornhecht',
    fr: 'Orphie',
    da: 'Hornfisk',
    nb: 'Horngjel',
  },
  aliases: ['Sea needle', 'Horngädda', 'Aiguillette'],
  waters: ['coast', 'open-sea'],
  usualCm: [50, 75],
  maxCm: 100,
  cupsCm: { bronze: 65, silver: 75, gold: 85 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [11, 19],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.upByDay,
    range: [
      SEAS.centralBaltic,
      SEAS.southernBaltic,
      SEAS.beltSea,
      SEAS.kattegat,
      SEAS.skagerrak,
      SEAS.southernNorthSea,
      SEAS.northernNorthSea,
      SEAS.celticSeas,
      SEAS.channel,
      SEAS.biscay,
      SEAS.iberianAtlantic,
      SEAS.mediterranean,
      SEAS.blackSea,
    ],
  },
  published: {},
  informedBy: {},
};
