import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const SOLE: Species = {
  id: 'sole',
  scientificNames: ['Solea solea'],
  names: {
    en: 'Sole',
    sv: 'Sjötunga',
    nl: 'Tong',
    de: 'Seezunge',
    fr: 'Sole',
    da: 'Tunge',
    nb: 'Tunge',
  },
  aliases: [
    'Dover sole',
    'Common sole',
    'Black sole',
    'Äkta tunga',
    'Zeetong',
    'Sole commune',
    'Søtunge',
    'Sjøtunge',
    'Solea vulgaris',
  ],
  waters: ['coast', 'open-sea'],
  usualCm: [24, 40],
  maxCm: 70,
  cupsCm: { bronze: 32, silver: 40, gold: 48 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [14, 22],
    rhythm: RHYTHMS.night,
    depth: DEPTH_HABITS.upAtNight,
    range: [
      SEAS.beltSea,
      SEAS.kattegat,
      SEAS.skagerrak,
      SEAS.southernNorthSea,
      SEAS.celticSeas,
      SEAS.channel,
      SEAS.biscay,
      SEAS.iberianAtlantic,
      SEAS.mediterranean,
    ],
  },
  published: {},
  informedBy: { tempOptC: [SOURCES.soleGrowth] },
};
