import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const FLOUNDER: Species = {
  id: 'flounder',
  scientificNames: ['Platichthys flesus'],
  names: {
    en: 'Flounder',
    sv: 'Skrubbskädda',
    nl: 'Bot',
    de: 'Flunder',
    fr: 'Flet',
    da: 'Skrubbe',
    nb: 'Skrubbe',
  },
  aliases: [
    'European flounder',
    'Skrubba',
    'Flundra',
    'Struffbutt',
    "Flet d'Europe",
    'Skrubbeflyndre',
  ],
  waters: ['coast'],
  usualCm: [22, 38],
  maxCm: 60,
  cupsCm: { bronze: 32, silver: 39, gold: 46 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [7, 16],
    rhythm: RHYTHMS.lowLight,
    depth: DEPTH_HABITS.upAtNight,
    range: [
      SEAS.centralBaltic,
      SEAS.southernBaltic,
      SEAS.beltSea,
      SEAS.kattegat,
      SEAS.skagerrak,
      SEAS.southernNorthSea,
      SEAS.northernNorthSea,
      SEAS.norwegianSea,
      SEAS.barentsSea,
      SEAS.icelandAndFaroes,
      SEAS.celticSeas,
      SEAS.channel,
      SEAS.biscay,
    ],
  },
  published: {},
  informedBy: {},
};
