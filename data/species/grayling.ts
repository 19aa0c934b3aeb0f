import type { Species } from '@/types/species';

export const GRAYLING: Species = {
  id: 'grayling',
  scientificNames: ['Thymallus thymallus'],
  names: {
    en: 'Grayling',
    sv: 'Harr',
    nl: 'Vlagzalm',
    de: 'Äsche',
    fr: 'Ombre',
    da: 'Stalling',
    nb: 'Harr',
  },
  aliases: ['European grayling', 'Europäische Äsche', 'Ombre commun', 'Harjus'],
  waters: ['river', 'lake'],
  usualCm: [25, 40],
  maxCm: 60,
  cupsCm: { bronze: 35, silver: 43, gold: 50 },
};
