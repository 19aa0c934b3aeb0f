import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const HERRING: Species = {
  id: 'herring',
  scientificNames: ['Clupea harengus'],
  names: {
    en: 'Herring',
    sv: 'Sill',
    nl: 'Haring',
    de: 'Hering',
    fr: 'Hareng',
    da: 'Sild',
    nb: 'Sild',
  },
  aliases: ['Atlantic herring', 'Baltic herring', 'Strömming', "Hareng de l'Atlantique", 'Silakka'],
  waters: ['coast', 'open-sea'],
  usualCm: [18, 30],
  maxCm: 45,
  cupsCm: { bronze: 26, silver: 31, gold: 36 },
  salmonid: false,
  model: {
    weights: WEIGHTS.offshore,
    tempOptC: [6, 14],
    rhythm: RHYTHMS.twilight,
    depth: DEPTH_HABITS.upAtNight,
    range: [
      SEAS.balticGulfs,
      SEAS.centralBaltic,
      SEAS.southernBaltic,
      SEAS.beltSea,
      SEAS.kattegat,
      SEAS.skagerrak,
      SEAS.southernNorthSea,
      SEAS.northernNorthSea,
      SEAS.norwegianSea,
      SEAS.barentsSea,
      SEAS.icelandAndFaroes,
      SEAS.celticSeas,
      SEAS.channel,
      SEAS.newfoundland,
      SEAS.maineAndMaritimes,
    ],
  },
  published: {},
  informedBy: { tempOptC: [SOURCES.bioenergetics] },
};
