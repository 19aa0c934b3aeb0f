import type { Species } from '@/types/species';

export const PERCH: Species = {
  id: 'perch',
  scientificNames: ['Perca fluviatilis'],
  names: {
    en: 'Perch',
    sv: 'Abborre',
    nl: 'Baars',
    de: 'Barsch',
    fr: 'Perche',
    da: 'Aborre',
    nb: 'Abbor',
  },
  aliases: [
    'European perch',
    'Eurasian perch',
    'Redfin',
    'Redfin perch',
    'Flussbarsch',
    'Egli',
    'Kretzer',
    'Perche commune',
    'Tryte',
    'Ahven',
  ],
  waters: ['lake', 'river', 'coast'],
  usualCm: [15, 35],
  maxCm: 60,
  cupsCm: { bronze: 30, silver: 38, gold: 45 },
};
