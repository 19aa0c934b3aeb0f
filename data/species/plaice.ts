import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const PLAICE: Species = {
  id: 'plaice',
  scientificNames: ['Pleuronectes platessa'],
  names: {
    en: 'Plaice',
    sv: 'Rödspätta',
    nl: 'Schol',
    de: 'Scholle',
    fr: 'Plie',
    da: 'Rødspætte',
    nb: 'Rødspette',
  },
  aliases: ['European plaice', 'Rödspotta', 'Pladijs', 'Goldbutt', 'Carrelet', "Plie d'Europe"],
  waters: ['coast', 'open-sea'],
  usualCm: [25, 45],
  maxCm: 100,
  cupsCm: { bronze: 36, silver: 45, gold: 55 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [8, 15],
    rhythm: RHYTHMS.day,
    depth: DEPTH_HABITS.steady,
    range: [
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
      SEAS.biscay,
    ],
  },
  published: {},
  informedBy: {},
};
