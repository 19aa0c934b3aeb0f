import type { Species } from '@/types/species';

export const ZANDER: Species = {
  id: 'zander',
  scientificNames: ['Sander lucioperca'],
  names: {
    en: 'Zander',
    sv: 'Gös',
    nl: 'Snoekbaars',
    de: 'Zander',
    fr: 'Sandre',
    da: 'Sandart',
    nb: 'Gjørs',
  },
  aliases: [
    'Pikeperch',
    'Pike-perch',
    'Schill',
    'Hechtbarsch',
    'Fogosch',
    'Kuha',
    'Stizostedion lucioperca',
  ],
  waters: ['lake', 'river', 'coast'],
  usualCm: [35, 70],
  maxCm: 120,
  cupsCm: { bronze: 60, silver: 75, gold: 90 },
};
