import type { Species } from '@/types/species';

export const BARBEL: Species = {
  id: 'barbel',
  scientificNames: ['Barbus barbus'],
  names: {
    en: 'Barbel',
    sv: 'Flodbarb',
    nl: 'Barbeel',
    de: 'Barbe',
    fr: 'Barbeau',
    da: 'Barbe',
    nb: 'Barbe',
  },
  aliases: ['Common barbel', 'Flussbarbe', 'Barbeau fluviatile', 'Barbeau commun'],
  waters: ['river'],
  usualCm: [40, 70],
  maxCm: 105,
  cupsCm: { bronze: 55, silver: 68, gold: 78 },
};
