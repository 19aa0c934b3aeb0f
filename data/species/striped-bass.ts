import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SEAS } from '../bite/seaAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const STRIPED_BASS: Species = {
  id: 'striped-bass',
  scientificNames: ['Morone saxatilis'],
  names: {
    en: 'Striped bass',
    sv: 'Strimmig havsabborre',
    nl: 'Gestreepte zeebaars',
    de: 'Streifenbarsch',
    fr: 'Bar rayé',
    da: 'Stribet bars',
    nb: 'Stripet havabbor',
  },
  aliases: ['Striper', 'Linesider', 'Felsenbarsch', "Bar d'Amérique"],
  waters: ['coast', 'river', 'lake', 'open-sea'],
  usualCm: [45, 90],
  maxCm: 170,
  cupsCm: { bronze: 76, silver: 89, gold: 114 },
  salmonid: false,
  model: {
    weights: WEIGHTS.seaRun,
    tempOptC: [13, 22],
    rhythm: RHYTHMS.lowLight,
    depth: DEPTH_HABITS.upAtNight,
    range: [
      INLAND.pacificStates,
      INLAND.northEastStates,
      INLAND.uplandSouth,
      INLAND.southernStates,
      SEAS.maineAndMaritimes,
      SEAS.midAtlanticBight,
      SEAS.californiaAndOregon,
    ],
  },
  published: { cupsCm: SOURCES.lengthClasses },
  informedBy: { tempOptC: [SOURCES.bioenergetics] },
};
