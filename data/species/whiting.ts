import type { Species } from '@/types/species';

export const WHITING: Species = {
  id: 'whiting',
  scientificNames: ['Merlangius merlangus'],
  names: {
    en: 'Whiting',
    sv: 'Vitling',
    nl: 'Wijting',
    de: 'Wittling',
    fr: 'Merlan',
    da: 'Hvilling',
    nb: 'Hvitting',
  },
  aliases: ['European whiting', 'Merling'],
  waters: ['coast', 'open-sea'],
  usualCm: [20, 38],
  maxCm: 75,
  cupsCm: { bronze: 33, silver: 42, gold: 50 },
};
