import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const MUSKELLUNGE: Species = {
  id: 'muskellunge',
  scientificNames: ['Esox masquinongy'],
  names: {
    en: 'Muskie',
    sv: 'Maskalung',
    nl: 'Muskie',
    de: 'Muskie',
    fr: 'Maskinongé',
    da: 'Muskie',
    nb: 'Muskie',
  },
  aliases: ['Muskellunge', 'Musky'],
  waters: ['lake', 'river'],
  usualCm: [75, 110],
  maxCm: 160,
  cupsCm: { bronze: 97, silver: 107, gold: 127 },
  salmonid: false,
  model: {
    weights: WEIGHTS.predator,
    tempOptC: [15, 25],
    rhythm: RHYTHMS.dusk,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [INLAND.greatLakes, INLAND.northEastStates, INLAND.uplandSouth],
  },
  published: { cupsCm: SOURCES.lengthClasses },
  informedBy: {
    tempOptC: [SOURCES.thermalMetrics],
    weights: [SOURCES.anglerSuccess, SOURCES.muskieMoon],
  },
};
