import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const LAKE_TROUT: Species = {
  id: 'lake-trout',
  scientificNames: ['Salvelinus namaycush'],
  names: {
    en: 'Lake trout',
    sv: 'Kanadaröding',
    nl: 'Amerikaanse meerforel',
    de: 'Namaycush',
    fr: 'Touladi',
    da: 'Canadarødding',
    nb: 'Canadarøye',
  },
  aliases: [
    'Laker',
    'Mackinaw',
    'Togue',
    'Lake char',
    'Canadese meerforel',
    'Amerikanischer Seesaibling',
    'Cristivomer',
    'Truite grise',
  ],
  waters: ['lake'],
  usualCm: [45, 75],
  maxCm: 140,
  cupsCm: { bronze: 65, silver: 80, gold: 100 },
  salmonid: true,
  model: {
    weights: WEIGHTS.predator,
    tempOptC: [6, 13],
    rhythm: RHYTHMS.twilight,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      INLAND.easternFennoscandia,
      INLAND.alps,
      INLAND.alaska,
      INLAND.borealCanada,
      INLAND.britishColumbia,
      INLAND.rockies,
      INLAND.greatLakes,
      INLAND.northEastStates,
    ],
  },
  published: { cupsCm: SOURCES.lengthClasses },
  informedBy: { tempOptC: [SOURCES.thermalMetrics] },
};
