import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const ARCTIC_CHAR: Species = {
  id: 'arctic-char',
  scientificNames: ['Salvelinus alpinus'],
  names: {
    en: 'Arctic char',
    sv: 'Röding',
    nl: 'Riddervis',
    de: 'Seesaibling',
    fr: 'Omble chevalier',
    da: 'Fjeldørred',
    nb: 'Røye',
  },
  aliases: [
    'Char',
    'Charr',
    'Arctic charr',
    'Fjällröding',
    'Storröding',
    'Arctische riddervis',
    'Trekzalm',
    'Wandersaibling',
    'Omble-chevalier',
    'Sjørøye',
  ],
  waters: ['lake', 'river'],
  usualCm: [20, 45],
  maxCm: 100,
  cupsCm: { bronze: 40, silver: 50, gold: 65 },
  salmonid: true,
  model: {
    weights: WEIGHTS.predator,
    tempOptC: [5, 12],
    rhythm: RHYTHMS.twilight,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      INLAND.icelandAndFaroes,
      INLAND.ireland,
      INLAND.scotland,
      INLAND.lakeDistrictAndSnowdonia,
      INLAND.fennoscandia,
      INLAND.alps,
      INLAND.highArctic,
      INLAND.alaska,
    ],
  },
  published: {},
  informedBy: { tempOptC: [SOURCES.thermalMetrics] },
};
