import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const BLACK_BREAM: Species = {
  id: 'black-bream',
  scientificNames: ['Spondyliosoma cantharus'],
  names: {
    en: 'Black bream',
    sv: 'Havsruda',
    nl: 'Zeekarper',
    de: 'Streifenbrasse',
    fr: 'Dorade grise',
    da: 'Havrude',
    nb: 'Havkaruss',
  },
  aliases: ['Black seabream', 'Black sea bream', 'Griset', 'Daurade grise'],
  waters: ['open-sea', 'coast'],
  usualCm: [22, 38],
  maxCm: 60,
  cupsCm: { bronze: 32, silver: 39, gold: 45 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [13, 20],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.steady,
    range: [SEAS.celticSeas, SEAS.channel, SEAS.biscay, SEAS.iberianAtlantic, SEAS.mediterranean],
  },
  published: {},
  informedBy: {},
};
