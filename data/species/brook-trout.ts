import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const BROOK_TROUT: Species = {
  id: 'brook-trout',
  scientificNames: ['Salvelinus fontinalis'],
  names: {
    en: 'Brook trout',
    sv: 'Bäckröding',
    nl: 'Bronforel',
    de: 'Bachsaibling',
    fr: 'Omble de fontaine',
    da: 'Kildeørred',
    nb: 'Bekkerøye',
  },
  aliases: ['Brookie', 'Brook char', 'Squaretail', 'Saumon de fontaine', 'Truite mouchetée'],
  waters: ['river', 'lake'],
  usualCm: [15, 35],
  maxCm: 85,
  cupsCm: { bronze: 30, silver: 40, gold: 50 },
  salmonid: true,
  model: {
    weights: WEIGHTS.predator,
    tempOptC: [10, 17],
    rhythm: RHYTHMS.twilight,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      INLAND.fennoscandia,
      INLAND.denmark,
      INLAND.centralEurope,
      INLAND.borealCanada,
      INLAND.atlanticCanada,
      INLAND.britishColumbia,
      INLAND.pacificStates,
      INLAND.rockies,
      INLAND.greatLakes,
      INLAND.northEastStates,
      INLAND.uplandSouth,
      INLAND.patagonia,
    ],
  },
  published: {},
  informedBy: { tempOptC: [SOURCES.thermalMetrics] },
};
