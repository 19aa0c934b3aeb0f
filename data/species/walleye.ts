import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const WALLEYE: Species = {
  id: 'walleye',
  scientificNames: ['Sander vitreus'],
  names: {
    en: 'Walleye',
    sv: 'Amerikansk gös',
    nl: 'Amerikaanse snoekbaars',
    de: 'Amerikanischer Zander',
    fr: 'Doré jaune',
    da: 'Amerikansk sandart',
    nb: 'Amerikansk gjørs',
  },
  aliases: [
    'Yellow walleye',
    'Walleyed pike',
    'Yellow pickerel',
    'Glasögongös',
    'Glasaugenbarsch',
    'Doré',
    'Sandre américain',
    'Stizostedion vitreum',
  ],
  waters: ['lake', 'river'],
  usualCm: [35, 60],
  maxCm: 105,
  cupsCm: { bronze: 51, silver: 63, gold: 76 },
  salmonid: false,
  model: {
    weights: WEIGHTS.predator,
    tempOptC: [13, 23],
    rhythm: RHYTHMS.lowLight,
    depth: DEPTH_HABITS.upAtNight,
    range: [
      INLAND.borealCanada,
      INLAND.columbiaBasin,
      INLAND.rockies,
      INLAND.northernPlains,
      INLAND.greatLakes,
      INLAND.northEastStates,
      INLAND.uplandSouth,
    ],
  },
  published: { cupsCm: SOURCES.lengthClasses },
  informedBy: {
    tempOptC: [SOURCES.thermalMetrics, SOURCES.bioenergetics],
    weights: [SOURCES.anglerSuccess],
  },
};
