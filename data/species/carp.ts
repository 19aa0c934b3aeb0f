import type { Species } from '@/types/species';

export const CARP: Species = {
  id: 'carp',
  scientificNames: ['Cyprinus carpio'],
  names: {
    en: 'Carp',
    sv: 'Karp',
    nl: 'Karper',
    de: 'Karpfen',
    fr: 'Carpe',
    da: 'Karpe',
    nb: 'Karpe',
  },
  aliases: [
    'Common carp',
    'Mirror carp',
    'Leather carp',
    'Spegelkarp',
    'Fjällkarp',
    'Spiegelkarper',
    'Schubkarper',
    'Spiegelkarpfen',
    'Schuppenkarpfen',
    'Carpe commune',
    'Carpe miroir',
    'Spejlkarpe',
    'Skælkarpe',
  ],
  waters: ['lake', 'river'],
  usualCm: [40, 80],
  maxCm: 120,
  cupsCm: { bronze: 60, silver: 80, gold: 95 },
};
