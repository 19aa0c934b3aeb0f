import type { Species } from '@/types/species';

export const YELLOW_PERCH: Species = {
  id: 'yellow-perch',
  scientificNames: ['Perca flavescens'],
  names: {
    en: 'Yellow perch',
    sv: 'Gul abborre',
    nl: 'Gele baars',
    de: 'Gelbbarsch',
    fr: 'Perchaude',
    da: 'Gul aborre',
    nb: 'Gul abbor',
  },
  aliases: ['American perch', 'Lake perch', 'Ringed perch', 'Amerikanischer Flussbarsch'],
  waters: ['lake', 'river'],
  usualCm: [15, 28],
  maxCm: 50,
  cupsCm: { bronze: 25, silver: 30, gold: 38 },
};
