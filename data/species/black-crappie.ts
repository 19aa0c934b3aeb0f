import type { Species } from '@/types/species';

export const BLACK_CRAPPIE: Species = {
  id: 'black-crappie',
  scientificNames: ['Pomoxis nigromaculatus'],
  names: {
    en: 'Black crappie',
    sv: 'Svart crappie',
    nl: 'Zwarte crappie',
    de: 'Schwarzer Crappie',
    fr: 'Marigane noire',
    da: 'Sort crappie',
    nb: 'Svart crappie',
  },
  aliases: ['Crappie', 'Speckled perch', 'Papermouth', 'Marigane'],
  waters: ['lake', 'river'],
  usualCm: [18, 30],
  maxCm: 50,
  cupsCm: { bronze: 25, silver: 30, gold: 38 },
};
