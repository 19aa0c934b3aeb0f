import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SEAS } from '../bite/seaAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const SALMON: Species = {
  id: 'salmon',
  scientificNames: ['Salmo salar'],
  names: { en: 'Salmon', sv: 'Lax', nl: 'Zalm', de: 'Lachs', fr: 'Saumon', da: 'Laks', nb: 'Laks' },
  aliases: [
    'Atlantic salmon',
    'Baltic salmon',
    'Landlocked salmon',
    'Grilse',
    'Atlantlax',
    'Atlantische zalm',
    'Atlantischer Lachs',
    'Saumon atlantique',
    "Saumon de l'Atlantique",
    'Ouananiche',
    'Villaks',
  ],
  waters: ['river', 'open-sea', 'lake'],
  usualCm: [55, 95],
  maxCm: 150,
  cupsCm: { bronze: 70, silver: 90, gold: 110 },
  salmonid: true,
  model: {
    weights: WEIGHTS.seaRun,
    tempOptC: [8, 16],
    rhythm: RHYTHMS.twilight,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      INLAND.icelandAndFaroes,
      INLAND.ireland,
      INLAND.scotland,
      INLAND.englandAndWales,
      INLAND.fennoscandia,
      INLAND.denmark,
      INLAND.atlanticRivers,
      INLAND.atlanticCanada,
      INLAND.greatLakes,
      INLAND.northEastStates,
      SEAS.balticGulfs,
      SEAS.centralBaltic,
      SEAS.southernBaltic,
      SEAS.beltSea,
      SEAS.kattegat,
      SEAS.skagerrak,
      SEAS.northernNorthSea,
      SEAS.norwegianSea,
      SEAS.barentsSea,
      SEAS.icelandAndFaroes,
      SEAS.celticSeas,
    ],
  },
  published: {},
  informedBy: { tempOptC: [SOURCES.thermalMetrics] },
};
