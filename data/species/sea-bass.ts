import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const SEA_BASS: Species = {
  id: 'sea-bass',
  scientificNames: ['Dicentrarchus labrax'],
  names: {
    en: 'Sea bass',
    sv: 'Havsabborre',
    nl: 'Zeebaars',
    de: 'Wolfsbarsch',
    fr: 'Bar',
    da: 'Havbars',
    nb: 'Havabbor',
  },
  aliases: [
    'Seabass',
    'European bass',
    'European seabass',
    'European sea bass',
    'Bar commun',
    'Bar européen',
    'Loup',
    'Loup de mer',
    'Branzino',
  ],
  waters: ['coast', 'open-sea'],
  usualCm: [30, 60],
  maxCm: 105,
  cupsCm: { bronze: 50, silver: 65, gold: 78 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [13, 23],
    rhythm: RHYTHMS.lowLight,
    depth: DEPTH_HABITS.upAtNight,
    range: [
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
  informedBy: { tempOptC: [SOURCES.seaBassGrowth] },
};
