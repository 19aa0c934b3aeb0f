import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const BREAM: Species = {
  id: 'bream',
  scientificNames: ['Abramis brama'],
  names: {
    en: 'Bream',
    sv: 'Braxen',
    nl: 'Brasem',
    de: 'Brasse',
    fr: 'Brème',
    da: 'Brasen',
    nb: 'Brasme',
  },
  aliases: [
    'Common bream',
    'Bronze bream',
    'Skimmer',
    'Brax',
    'Brachse',
    'Brassen',
    'Blei',
    'Brème commune',
  ],
  waters: ['lake', 'river'],
  usualCm: [30, 55],
  maxCm: 80,
  cupsCm: { bronze: 45, silver: 55, gold: 65 },
  salmonid: false,
  model: {
    weights: WEIGHTS.forager,
    tempOptC: [14, 26],
    rhythm: RHYTHMS.lowLight,
    depth: DEPTH_HABITS.upAtNight,
    range: [
      INLAND.ireland,
      INLAND.scotland,
      INLAND.englandAndWales,
      INLAND.southernNordic,
      INLAND.bothnianLowlands,
      INLAND.denmark,
      INLAND.centralEurope,
      INLAND.easternEurope,
      INLAND.italyAndBalkans,
    ],
  },
  published: {},
  informedBy: { tempOptC: [SOURCES.adultOptimum] },
};
