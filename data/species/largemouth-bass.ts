import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const LARGEMOUTH_BASS: Species = {
  id: 'largemouth-bass',
  scientificNames: ['Micropterus salmoides'],
  names: {
    en: 'Largemouth bass',
    sv: 'Öringabborre',
    nl: 'Forelbaars',
    de: 'Forellenbarsch',
    fr: 'Black-bass',
    da: 'Ørredaborre',
    nb: 'Lakseabbor',
  },
  aliases: [
    'Largemouth',
    'Large mouth bass',
    'LMB',
    'Bucketmouth',
    'Florida bass',
    'Grootbekbaars',
    'Achigan à grande bouche',
    'Black-bass à grande bouche',
    'Micropterus nigricans',
  ],
  waters: ['lake', 'river'],
  usualCm: [28, 48],
  maxCm: 85,
  cupsCm: { bronze: 38, silver: 51, gold: 63 },
  salmonid: false,
  model: {
    weights: WEIGHTS.predator,
    tempOptC: [19, 29],
    rhythm: RHYTHMS.twilight,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      INLAND.iberia,
      INLAND.italyAndBalkans,
      INLAND.southernFrance,
      INLAND.pacificStates,
      INLAND.rockies,
      INLAND.northernPlains,
      INLAND.greatLakes,
      INLAND.northEastStates,
      INLAND.uplandSouth,
      INLAND.southernStates,
      INLAND.mexico,
      INLAND.japan,
      INLAND.southAfrica,
    ],
  },
  published: { cupsCm: SOURCES.lengthClasses },
  informedBy: {
    tempOptC: [SOURCES.thermalMetrics, SOURCES.bioenergetics],
    rhythm: [SOURCES.torontoTelemetry],
  },
};
