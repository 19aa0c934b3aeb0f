import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const POLLACK: Species = {
  id: 'pollack',
  scientificNames: ['Pollachius pollachius'],
  names: {
    en: 'Pollack',
    sv: 'Lyrtorsk',
    nl: 'Pollak',
    de: 'Pollack',
    fr: 'Lieu jaune',
    da: 'Lubbe',
    nb: 'Lyr',
  },
  aliases: [
    'Pollock',
    'European pollack',
    'Lythe',
    'Bleka',
    'Witte koolvis',
    'Steinköhler',
    'Lyssej',
  ],
  waters: ['coast', 'open-sea'],
  usualCm: [35, 70],
  maxCm: 120,
  cupsCm: { bronze: 55, silver: 72, gold: 88 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [9, 16],
    rhythm: RHYTHMS.dusk,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      SEAS.kattegat,
      SEAS.skagerrak,
      SEAS.southernNorthSea,
      SEAS.northernNorthSea,
      SEAS.norwegianSea,
      SEAS.celticSeas,
      SEAS.channel,
      SEAS.biscay,
    ],
  },
  published: {},
  informedBy: {},
};
