import type { Species } from '@/types/species';

export const DAB: Species = {
  id: 'dab',
  scientificNames: ['Limanda limanda'],
  names: {
    en: 'Dab',
    sv: 'Sandskädda',
    nl: 'Schar',
    de: 'Kliesche',
    fr: 'Limande',
    da: 'Ising',
    nb: 'Sandflyndre',
  },
  aliases: ['Common dab', 'Limande commune'],
  waters: ['coast', 'open-sea'],
  usualCm: [18, 30],
  maxCm: 45,
  cupsCm: { bronze: 26, silver: 31, gold: 36 },
};
