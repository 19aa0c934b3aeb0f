import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SEAS } from '../bite/seaAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const ZANDER: Species = {
  id: 'zander',
  scientificNames: ['Sander lucioperca'],
  names: {
    en: 'Zander',
    sv: 'Gös',
    nl: 'Snoekbaars',
    de: 'Zander',
    fr: 'Sandre',
    da: 'Sandart',
    nb: 'Gjørs',
  },
  aliases: [
    'Pikeperch',
    'Pike-perch',
    'Schill',
    'Hechtbarsch',
    'Fogosch',
    'Kuha',
    'Stizostedion lucioperca',
  ],
  waters: ['lake', 'river', 'coast'],
  usualCm: [35, 70],
  maxCm: 120,
  cupsCm: { bronze: 60, silver: 75, gold: 90 },
  salmonid: false,
  model: {
    weights: WEIGHTS.predator,
    tempOptC: [13, 24],
    rhythm: RHYTHMS.lowLight,
    depth: DEPTH_HABITS.upAtNight,
    range: [
      INLAND.englishLowlands,
      INLAND.southernNordic,
      INLAND.bothnianLowlands,
      INLAND.denmark,
      INLAND.centralEurope,
      INLAND.easternEurope,
      INLAND.iberia,
      INLAND.italyAndBalkans,
      SEAS.balticGulfs,
      SEAS.centralBaltic,
      SEAS.southernBaltic,
    ],
  },
  published: { rhythm: SOURCES.zanderTelemetry },
  informedBy: { tempOptC: [SOURCES.bioenergetics], depth: [SOURCES.zanderTelemetry] },
};
