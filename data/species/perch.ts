import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SEAS } from '../bite/seaAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const PERCH: Species = {
  id: 'perch',
  scientificNames: ['Perca fluviatilis'],
  names: {
    en: 'Perch',
    sv: 'Abborre',
    nl: 'Baars',
    de: 'Barsch',
    fr: 'Perche',
    da: 'Aborre',
    nb: 'Abbor',
  },
  aliases: [
    'European perch',
    'Eurasian perch',
    'Redfin',
    'Redfin perch',
    'Flussbarsch',
    'Egli',
    'Kretzer',
    'Perche commune',
    'Tryte',
    'Ahven',
  ],
  waters: ['lake', 'river', 'coast'],
  usualCm: [15, 35],
  maxCm: 60,
  cupsCm: { bronze: 30, silver: 38, gold: 45 },
  salmonid: false,
  model: {
    weights: WEIGHTS.predator,
    tempOptC: [12, 24],
    rhythm: RHYTHMS.twilight,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      INLAND.ireland,
      INLAND.scotland,
      INLAND.englandAndWales,
      INLAND.easternFennoscandia,
      INLAND.denmark,
      INLAND.centralEurope,
      INLAND.easternEurope,
      INLAND.iberia,
      INLAND.italyAndBalkans,
      INLAND.siberia,
      INLAND.southEastAustralia,
      INLAND.newZealand,
      SEAS.balticGulfs,
      SEAS.centralBaltic,
      SEAS.southernBaltic,
      SEAS.beltSea,
    ],
  },
  published: { rhythm: SOURCES.perchTelemetry },
  informedBy: { tempOptC: [SOURCES.adultOptimum, SOURCES.bioenergetics] },
};
