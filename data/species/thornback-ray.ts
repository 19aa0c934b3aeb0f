import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const THORNBACK_RAY: Species = {
  id: 'thornback-ray',
  scientificNames: ['Raja clavata'],
  names: {
    en: 'Thornback ray',
    sv: 'Knaggrocka',
    nl: 'Stekelrog',
    de: 'Nagelrochen',
    fr: 'Raie bouclée',
    da: 'Sømrokke',
    nb: 'Piggskate',
  },
  aliases: ['Thornback', 'Roker', 'Thornback skate'],
  waters: ['coast', 'open-sea'],
  usualCm: [50, 85],
  maxCm: 125,
  cupsCm: { bronze: 70, silver: 82, gold: 95 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [10, 17],
    rhythm: RHYTHMS.lowLight,
    depth: DEPTH_HABITS.upAtNight,
    range: [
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
  informedBy: {},
};
