import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const BALLAN_WRASSE: Species = {
  id: 'ballan-wrasse',
  scientificNames: ['Labrus bergylta'],
  names: {
    en: 'Ballan wrasse',
    sv: 'Berggylta',
    nl: 'Gevlekte lipvis',
    de: 'Gefleckter Lippfisch',
    fr: 'Vieille',
    da: 'Berggylte',
    nb: 'Berggylt',
  },
  aliases: ['Ballan', 'Wrasse', 'Lipvis', 'Lippfisch', 'Vieille commune'],
  waters: ['coast'],
  usualCm: [22, 42],
  maxCm: 65,
  cupsCm: { bronze: 35, silver: 43, gold: 50 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [12, 19],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.upByDay,
    range: [
      SEAS.kattegat,
      SEAS.skagerrak,
      SEAS.northernNorthSea,
      SEAS.celticSeas,
      SEAS.channel,
      SEAS.biscay,
      SEAS.iberianAtlantic,
    ],
  },
  published: {},
  informedBy: {},
};
