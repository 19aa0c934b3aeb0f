import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const COD: Species = {
  id: 'cod',
  scientificNames: ['Gadus morhua'],
  names: {
    en: 'Cod',
    sv: 'Torsk',
    nl: 'Kabeljauw',
    de: 'Dorsch',
    fr: 'Cabillaud',
    da: 'Torsk',
    nb: 'Torsk',
  },
  aliases: [
    'Atlantic cod',
    'Codling',
    'Kabeljau',
    'Morue',
    "Morue de l'Atlantique",
    'Skrei',
    'Kysttorsk',
  ],
  waters: ['open-sea', 'coast'],
  usualCm: [35, 85],
  maxCm: 180,
  cupsCm: { bronze: 65, silver: 90, gold: 115 },
  salmonid: false,
  model: {
    weights: WEIGHTS.offshore,
    tempOptC: [5, 13],
    rhythm: RHYTHMS.twilight,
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
      SEAS.greenland,
      SEAS.newfoundland,
      SEAS.maineAndMaritimes,
    ],
  },
  published: {},
  informedBy: {
    tempOptC: [SOURCES.codGrowth, SOURCES.bioenergetics],
    rhythm: [SOURCES.codBaitSearch],
    depth: [SOURCES.codDepth],
  },
};
