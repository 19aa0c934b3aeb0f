import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const CHANNEL_CATFISH: Species = {
  id: 'channel-catfish',
  scientificNames: ['Ictalurus punctatus'],
  names: {
    en: 'Channel catfish',
    sv: 'Prickig dvärgmal',
    nl: 'Kanaalmeerval',
    de: 'Getüpfelter Gabelwels',
    fr: 'Barbue de rivière',
    da: 'Kanalmalle',
    nb: 'Kanalmalle',
  },
  aliases: ['Channel cat', 'Kanalmal', 'Gabelwels'],
  waters: ['river', 'lake'],
  usualCm: [35, 70],
  maxCm: 130,
  cupsCm: { bronze: 61, silver: 71, gold: 91 },
  salmonid: false,
  model: {
    weights: WEIGHTS.forager,
    tempOptC: [21, 30],
    rhythm: RHYTHMS.night,
    depth: DEPTH_HABITS.upAtNight,
    range: [
      INLAND.pacificStates,
      INLAND.rockies,
      INLAND.northernPlains,
      INLAND.greatLakes,
      INLAND.northEastStates,
      INLAND.uplandSouth,
      INLAND.southernStates,
      INLAND.mexico,
    ],
  },
  published: { cupsCm: SOURCES.lengthClasses },
  informedBy: { tempOptC: [SOURCES.thermalMetrics] },
};
