import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const SMOOTH_HOUND: Species = {
  id: 'smooth-hound',
  scientificNames: ['Mustelus asterias', 'Mustelus mustelus'],
  names: {
    en: 'Smooth-hound',
    sv: 'Glatthaj',
    nl: 'Gladde haai',
    de: 'Glatthai',
    fr: 'Émissole',
    da: 'Glathaj',
    nb: 'Glatthai',
  },
  aliases: [
    'Smoothhound',
    'Starry smooth-hound',
    'Common smooth-hound',
    'Smut',
    'Hundhaj',
    'Gevlekte gladde haai',
    'Émissole tachetée',
    'Émissole lisse',
    'Stjernehaj',
  ],
  waters: ['coast', 'open-sea'],
  usualCm: [70, 105],
  maxCm: 165,
  cupsCm: { bronze: 88, silver: 103, gold: 118 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [14, 20],
    rhythm: RHYTHMS.lowLight,
    depth: DEPTH_HABITS.upAtNight,
    range: [
      SEAS.southernNorthSea,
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
