import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const EEL: Species = {
  id: 'eel',
  scientificNames: ['Anguilla anguilla'],
  names: { en: 'Eel', sv: 'Ål', nl: 'Paling', de: 'Aal', fr: 'Anguille', da: 'Ål', nb: 'Ål' },
  aliases: [
    'European eel',
    'Silver eel',
    'Yellow eel',
    'Blankål',
    'Gulål',
    'Flussaal',
    "Anguille d'Europe",
  ],
  waters: ['lake', 'river', 'coast'],
  usualCm: [40, 75],
  maxCm: 130,
  cupsCm: null,
  salmonid: false,
  model: {
    weights: WEIGHTS.seaRun,
    tempOptC: [16, 25],
    rhythm: RHYTHMS.night,
    depth: DEPTH_HABITS.upAtNight,
    range: [
      INLAND.ireland,
      INLAND.scotland,
      INLAND.englandAndWales,
      INLAND.fennoscandia,
      INLAND.denmark,
      INLAND.centralEurope,
      INLAND.iberia,
      INLAND.italyAndBalkans,
      SEAS.balticGulfs,
      SEAS.centralBaltic,
      SEAS.southernBaltic,
      SEAS.beltSea,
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
