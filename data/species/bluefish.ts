import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const BLUEFISH: Species = {
  id: 'bluefish',
  scientificNames: ['Pomatomus saltatrix'],
  names: {
    en: 'Bluefish',
    sv: 'Blåfisk',
    nl: 'Blauwbaars',
    de: 'Blaufisch',
    fr: 'Tassergal',
    da: 'Blåbars',
    nb: 'Blåfisk',
  },
  aliases: ['Tailor', 'Elf', 'Snapper blue', 'Blaubarsch'],
  waters: ['coast', 'open-sea'],
  usualCm: [35, 75],
  maxCm: 120,
  cupsCm: { bronze: 55, silver: 75, gold: 90 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [17, 26],
    rhythm: RHYTHMS.twilight,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      SEAS.iberianAtlantic,
      SEAS.mediterranean,
      SEAS.blackSea,
      SEAS.maineAndMaritimes,
      SEAS.midAtlanticBight,
      SEAS.carolinasToFlorida,
      SEAS.gulfOfMexico,
      SEAS.southAfrica,
      SEAS.southernAustralia,
      SEAS.brazilToArgentina,
    ],
  },
  published: {},
  informedBy: { tempOptC: [SOURCES.bioenergetics] },
};
