import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const HORSE_MACKEREL: Species = {
  id: 'horse-mackerel',
  scientificNames: ['Trachurus trachurus'],
  names: {
    en: 'Horse mackerel',
    sv: 'Taggmakrill',
    nl: 'Horsmakreel',
    de: 'Stöcker',
    fr: 'Chinchard',
    da: 'Hestemakrel',
    nb: 'Hestmakrell',
  },
  aliases: [
    'Scad',
    'Atlantic horse mackerel',
    'Bastardmakrele',
    'Holzmakrele',
    "Chinchard d'Europe",
    'Saurel',
    'Taggmakrell',
  ],
  waters: ['coast', 'open-sea'],
  usualCm: [18, 32],
  maxCm: 60,
  cupsCm: { bronze: 28, silver: 34, gold: 40 },
  salmonid: false,
  model: {
    weights: WEIGHTS.offshore,
    tempOptC: [14, 21],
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
    ],
  },
  published: {},
  informedBy: {},
};
