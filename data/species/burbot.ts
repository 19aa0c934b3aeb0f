import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const BURBOT: Species = {
  id: 'burbot',
  scientificNames: ['Lota lota'],
  names: {
    en: 'Burbot',
    sv: 'Lake',
    nl: 'Kwabaal',
    de: 'Quappe',
    fr: 'Lotte de rivière',
    da: 'Knude',
    nb: 'Lake',
  },
  aliases: ['Freshwater cod', 'Rutte', 'Trüsche', 'Aalrutte', 'Lote', 'Ferskvandskvabbe'],
  waters: ['lake', 'river'],
  usualCm: [35, 60],
  maxCm: 130,
  cupsCm: { bronze: 50, silver: 65, gold: 80 },
  salmonid: false,
  model: {
    weights: WEIGHTS.predator,
    tempOptC: [1, 10],
    rhythm: RHYTHMS.night,
    depth: DEPTH_HABITS.upAtNight,
    range: [
      INLAND.easternFennoscandia,
      INLAND.denmark,
      INLAND.centralEurope,
      INLAND.easternEurope,
      INLAND.siberia,
      INLAND.alaska,
      INLAND.borealCanada,
      INLAND.britishColumbia,
      INLAND.rockies,
      INLAND.northernPlains,
      INLAND.greatLakes,
      INLAND.northEastStates,
    ],
  },
  published: {},
  informedBy: { tempOptC: [SOURCES.thermalMetrics, SOURCES.bioenergetics] },
};
