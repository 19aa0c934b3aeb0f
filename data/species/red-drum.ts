import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { SEAS } from '../bite/seaAreas';
import { WEIGHTS } from '../bite/weights';

export const RED_DRUM: Species = {
  id: 'red-drum',
  scientificNames: ['Sciaenops ocellatus'],
  names: {
    en: 'Red drum',
    sv: 'Röd trumfisk',
    nl: 'Rode ombervis',
    de: 'Roter Trommler',
    fr: 'Tambour rouge',
    da: 'Rød trommefisk',
    nb: 'Rød trommefisk',
  },
  aliases: [
    'Redfish',
    'Channel bass',
    'Puppy drum',
    'Spottail bass',
    'Bull red',
    'Ombrine ocellée',
  ],
  waters: ['coast'],
  usualCm: [45, 90],
  maxCm: 150,
  cupsCm: { bronze: 76, silver: 95, gold: 115 },
  salmonid: false,
  model: {
    weights: WEIGHTS.inshore,
    tempOptC: [19, 29],
    rhythm: RHYTHMS.twilight,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [SEAS.carolinasToFlorida, SEAS.gulfOfMexico],
  },
  published: {},
  informedBy: {},
};
