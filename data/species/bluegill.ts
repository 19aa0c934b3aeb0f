import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const BLUEGILL: Species = {
  id: 'bluegill',
  scientificNames: ['Lepomis macrochirus'],
  names: {
    en: 'Bluegill',
    sv: 'Blågälad solabborre',
    nl: 'Blauwkeelzonnebaars',
    de: 'Blauer Sonnenbarsch',
    fr: 'Crapet arlequin',
    da: 'Blågællet solaborre',
    nb: 'Blågjellet solabbor',
  },
  aliases: ['Bluegill sunfish', 'Blue gill', 'Brim'],
  waters: ['lake', 'river'],
  usualCm: [12, 22],
  maxCm: 40,
  cupsCm: { bronze: 20, silver: 25, gold: 30 },
  salmonid: false,
  model: {
    weights: WEIGHTS.predator,
    tempOptC: [20, 30],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      INLAND.pacificStates,
      INLAND.rockies,
      INLAND.northernPlains,
      INLAND.greatLakes,
      INLAND.northEastStates,
      INLAND.uplandSouth,
      INLAND.southernStates,
      INLAND.mexico,
      INLAND.japan,
      INLAND.southAfrica,
    ],
  },
  published: { cupsCm: SOURCES.lengthClasses },
  informedBy: { tempOptC: [SOURCES.thermalMetrics, SOURCES.bioenergetics] },
};
