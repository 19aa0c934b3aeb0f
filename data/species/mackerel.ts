import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const MACKEREL: Species = {
  id: 'mackerel',
  scientificNames: ['Scomber scombrus'],
  names: {
    en: 'Mackerel',
    sv: 'Makrill',
    nl: 'Makreel',
    de: 'Makrele',
    fr: 'Maquereau',
    da: 'Makrel',
    nb: 'Makrell',
  },
  aliases: ['Atlantic mackerel', 'Boston mackerel', 'Maquereau commun', 'Lisette'],
  waters: ['coast', 'open-sea'],
  usualCm: [25, 40],
  maxCm: 65,
  cupsCm: { bronze: 36, silver: 42, gold: 48 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [12, 19],
    rhythm: RHYTHMS.twilight,
    depth: DEPTH_HABITS.upAtTwilight,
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
      SEAS.iberianAtlantic,
      SEAS.mediterranean,
      SEAS.newfoundland,
      SEAS.maineAndMaritimes,
      SEAS.midAtlanticBight,
    ],
  },
  published: {},
  informedBy: {},
};
