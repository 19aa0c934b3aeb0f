import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const BLACK_CRAPPIE: Species = {
  id: 'black-crappie',
  scientificNames: ['Pomoxis nigromaculatus'],
  names: {
    en: 'Black crappie',
    sv: 'Svart crappie',
    nl: 'Zwarte crappie',
    de: 'Schwarzer Crappie',
    fr: 'Marigane noire',
    da: 'Sort crappie',
    nb: 'Svart crappie',
  },
  aliases: ['Crappie', 'Speckled perch', 'Papermouth', 'Marigane'],
  waters: ['lake', 'river'],
  usualCm: [18, 30],
  maxCm: 50,
  cupsCm: { bronze: 25, silver: 30, gold: 38 },
  salmonid: false,
  model: {
    weights: WEIGHTS.predator,
    tempOptC: [15, 24],
    rhythm: RHYTHMS.lowLight,
    depth: DEPTH_HABITS.upAtNight,
    range: [
      INLAND.pacificStates,
      INLAND.rockies,
      INLAND.northernPlains,
      INLAND.greatLakes,
      INLAND.northEastStates,
      INLAND.uplandSouth,
      INLAND.southernStates,
    ],
  },
  published: { cupsCm: SOURCES.lengthClasses },
  informedBy: { tempOptC: [SOURCES.thermalMetrics] },
};
