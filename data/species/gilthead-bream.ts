import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const GILTHEAD_BREAM: Species = {
  id: 'gilthead-bream',
  scientificNames: ['Sparus aurata'],
  names: {
    en: 'Gilthead bream',
    sv: 'Guldsparid',
    nl: 'Goudbrasem',
    de: 'Goldbrasse',
    fr: 'Dorade royale',
    da: 'Guldbrasen',
    nb: 'Dorade',
  },
  aliases: [
    'Gilthead',
    'Gilt-head bream',
    'Gilthead seabream',
    'Daurade',
    'Daurade royale',
    'Dorada',
    'Orata',
  ],
  waters: ['coast'],
  usualCm: [25, 45],
  maxCm: 70,
  cupsCm: { bronze: 35, silver: 48, gold: 58 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [16, 25],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [SEAS.celticSeas, SEAS.channel, SEAS.biscay, SEAS.iberianAtlantic, SEAS.mediterranean],
  },
  published: {},
  informedBy: {},
};
