import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const YELLOW_PERCH: Species = {
  id: 'yellow-perch',
  scientificNames: ['Perca flavescens'],
  names: {
    en: 'Yellow perch',
    sv: 'Gul abborre',
    nl: 'Gele baars',
    de: 'Gelbbarsch',
    fr: 'Perchaude',
    da: 'Gul aborre',
    nb: 'Gul abbor',
  },
  aliases: ['American perch', 'Lake perch', 'Ringed perch', 'Amerikanischer Flussbarsch'],
  waters: ['lake', 'river'],
  usualCm: [15, 28],
  maxCm: 50,
  cupsCm: { bronze: 25, silver: 30, gold: 38 },
  salmonid: false,
  model: {
    weights: WEIGHTS.predator,
    tempOptC: [14, 23],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      INLAND.borealCanada,
      INLAND.atlanticCanada,
      INLAND.pacificStates,
      INLAND.rockies,
      INLAND.northernPlains,
      INLAND.greatLakes,
      INLAND.northEastStates,
      INLAND.uplandSouth,
    ],
  },
  published: { cupsCm: SOURCES.lengthClasses },
  informedBy: { tempOptC: [SOURCES.thermalMetrics, SOURCES.bioenergetics] },
};
