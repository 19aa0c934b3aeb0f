import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const SMALLMOUTH_BASS: Species = {
  id: 'smallmouth-bass',
  scientificNames: ['Micropterus dolomieu'],
  names: {
    en: 'Smallmouth bass',
    sv: 'Svartabborre',
    nl: 'Kleinbekbaars',
    de: 'Schwarzbarsch',
    fr: 'Achigan à petite bouche',
    da: 'Småmundet ørredaborre',
    nb: 'Småmunnet lakseabbor',
  },
  aliases: [
    'Smallmouth',
    'Small mouth bass',
    'Smallie',
    'SMB',
    'Bronzeback',
    'Black-bass à petite bouche',
  ],
  waters: ['lake', 'river'],
  usualCm: [25, 45],
  maxCm: 70,
  cupsCm: { bronze: 35, silver: 43, gold: 51 },
  salmonid: false,
  model: {
    weights: WEIGHTS.predator,
    tempOptC: [17, 26],
    rhythm: RHYTHMS.twilight,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      INLAND.atlanticCanada,
      INLAND.pacificStates,
      INLAND.rockies,
      INLAND.northernPlains,
      INLAND.greatLakes,
      INLAND.northEastStates,
      INLAND.uplandSouth,
      INLAND.southAfrica,
    ],
  },
  published: { cupsCm: SOURCES.lengthClasses },
  informedBy: { tempOptC: [SOURCES.thermalMetrics, SOURCES.bioenergetics] },
};
