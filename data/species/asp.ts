import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { WEIGHTS } from '../bite/weights';

export const ASP: Species = {
  id: 'asp',
  scientificNames: ['Leuciscus aspius'],
  names: { en: 'Asp', sv: 'Asp', nl: 'Roofblei', de: 'Rapfen', fr: 'Aspe', da: 'Asp', nb: 'Asp' },
  aliases: ['Schied', 'Aspius aspius'],
  waters: ['river', 'lake'],
  usualCm: [40, 70],
  maxCm: 110,
  cupsCm: { bronze: 55, silver: 68, gold: 80 },
  salmonid: false,
  model: {
    weights: WEIGHTS.predator,
    tempOptC: [14, 24],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.upByDay,
    range: [INLAND.southernNordic, INLAND.rhineToVistula, INLAND.easternEurope],
  },
  published: {},
  informedBy: {},
};
