import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const SAITHE: Species = {
  id: 'saithe',
  scientificNames: ['Pollachius virens'],
  names: {
    en: 'Saithe',
    sv: 'Gråsej',
    nl: 'Koolvis',
    de: 'Köhler',
    fr: 'Lieu noir',
    da: 'Sej',
    nb: 'Sei',
  },
  aliases: [
    'Coalfish',
    'Coley',
    'Coalie',
    'Atlantic pollock',
    'Zwarte koolvis',
    'Seelachs',
    'Goberge',
    'Mørksej',
    'Storsei',
  ],
  waters: ['open-sea', 'coast'],
  usualCm: [35, 80],
  maxCm: 130,
  cupsCm: { bronze: 65, silver: 85, gold: 105 },
  salmonid: false,
  model: {
    weights: WEIGHTS.offshore,
    tempOptC: [6, 13],
    rhythm: RHYTHMS.twilight,
    depth: DEPTH_HABITS.upAtTwilight,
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
