import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const CHUB: Species = {
  id: 'chub',
  scientificNames: ['Squalius cephalus'],
  names: {
    en: 'Chub',
    sv: 'Färna',
    nl: 'Kopvoorn',
    de: 'Döbel',
    fr: 'Chevesne',
    da: 'Døbel',
    nb: 'Stam',
  },
  aliases: ['European chub', 'Aitel', 'Alet', 'Chevaine', 'Leuciscus cephalus'],
  waters: ['river', 'lake'],
  usualCm: [25, 50],
  maxCm: 70,
  cupsCm: { bronze: 42, silver: 50, gold: 57 },
  salmonid: false,
  model: {
    weights: WEIGHTS.forager,
    tempOptC: [14, 24],
    rhythm: RHYTHMS.twilight,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      INLAND.englandAndWales,
      INLAND.southernNordic,
      INLAND.centralEurope,
      INLAND.easternEurope,
      INLAND.italyAndBalkans,
    ],
  },
  published: { tempOptC: SOURCES.adultOptimum },
  informedBy: {},
};
