import type { Species } from '@/types/species';

export const TENCH: Species = {
  id: 'tench',
  scientificNames: ['Tinca tinca'],
  names: {
    en: 'Tench',
    sv: 'Sutare',
    nl: 'Zeelt',
    de: 'Schleie',
    fr: 'Tanche',
    da: 'Suder',
    nb: 'Suter',
  },
  aliases: ['Tinca', 'Lindare', 'Schlei'],
  waters: ['lake', 'river'],
  usualCm: [30, 50],
  maxCm: 75,
  cupsCm: { bronze: 42, silver: 50, gold: 60 },
};
