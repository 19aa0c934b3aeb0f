import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const THICKLIP_MULLET: Species = {
  id: 'thicklip-mullet',
  scientificNames: ['Chelon labrosus'],
  names: {
    en: 'Thick-lipped mullet',
    sv: 'Tjockläppad multe',
    nl: 'Diklipharder',
    de: 'Meeräsche',
    fr: 'Mulet lippu',
    da: 'Tyklæbet multe',
    nb: 'Tykkleppet multe',
  },
  aliases: [
    'Grey mullet',
    'Thicklip mullet',
    'Thicklip grey mullet',
    'Mullet',
    'Multe',
    'Harder',
    'Dicklippige Meeräsche',
    'Mulet',
    'Muge',
  ],
  waters: ['coast'],
  usualCm: [35, 55],
  maxCm: 85,
  cupsCm: { bronze: 45, silver: 55, gold: 65 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [14, 23],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.upByDay,
    range: [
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
    ],
  },
  published: {},
  informedBy: {},
};
