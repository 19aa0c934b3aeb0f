import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const CONGER: Species = {
  id: 'conger',
  scientificNames: ['Conger conger'],
  names: {
    en: 'Conger',
    sv: 'Havsål',
    nl: 'Kongeraal',
    de: 'Meeraal',
    fr: 'Congre',
    da: 'Havål',
    nb: 'Havål',
  },
  aliases: ['Conger eel', 'European conger', 'Zeepaling', 'Congeraal', "Congre d'Europe", 'Fiélas'],
  waters: ['open-sea', 'coast'],
  usualCm: [90, 160],
  maxCm: 290,
  cupsCm: { bronze: 135, silver: 170, gold: 200 },
  salmonid: false,
  model: {
    weights: WEIGHTS.offshore,
    tempOptC: [11, 19],
    rhythm: RHYTHMS.night,
    depth: DEPTH_HABITS.upAtNight,
    range: [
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
