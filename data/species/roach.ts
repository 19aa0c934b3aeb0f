import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const ROACH: Species = {
  id: 'roach',
  scientificNames: ['Rutilus rutilus'],
  names: {
    en: 'Roach',
    sv: 'Mört',
    nl: 'Blankvoorn',
    de: 'Rotauge',
    fr: 'Gardon',
    da: 'Skalle',
    nb: 'Mort',
  },
  aliases: ['Common roach', 'Voorn', 'Plötze'],
  waters: ['lake', 'river'],
  usualCm: [12, 25],
  maxCm: 50,
  cupsCm: { bronze: 24, silver: 30, gold: 36 },
  salmonid: false,
  model: {
    weights: WEIGHTS.forager,
    tempOptC: [12, 25],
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
      INLAND.italyAndBalkans,
      INLAND.siberia,
    ],
  },
  published: { tempOptC: SOURCES.adultOptimum, rhythm: SOURCES.roachTelemetry },
  informedBy: {},
};
