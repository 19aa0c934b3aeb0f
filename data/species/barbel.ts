import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const BARBEL: Species = {
  id: 'barbel',
  scientificNames: ['Barbus barbus'],
  names: {
    en: 'Barbel',
    sv: 'Flodbarb',
    nl: 'Barbeel',
    de: 'Barbe',
    fr: 'Barbeau',
    da: 'Barbe',
    nb: 'Barbe',
  },
  aliases: ['Common barbel', 'Flussbarbe', 'Barbeau fluviatile', 'Barbeau commun'],
  waters: ['river'],
  usualCm: [40, 70],
  maxCm: 105,
  cupsCm: { bronze: 55, silver: 68, gold: 78 },
  salmonid: false,
  model: {
    weights: WEIGHTS.forager,
    tempOptC: [10, 24],
    rhythm: RHYTHMS.lowLight,
    depth: DEPTH_HABITS.upAtNight,
    range: [INLAND.englandAndWales, INLAND.centralEurope],
  },
  published: { tempOptC: SOURCES.adultOptimum },
  informedBy: {},
};
