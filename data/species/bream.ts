import type { Species } from '@/types/species';

export const BREAM: Species = {
  id: 'bream',
  scientificNames: ['Abramis brama'],
  names: {
    en: 'Bream',
    sv: 'Braxen',
    nl: 'Brasem',
    de: 'Brasse',
    fr: 'Brème',
    da: 'Brasen',
    nb: 'Brasme',
  },
  aliases: [
    'Common bream',
    'Bronze bream',
    'Skimmer',
    'Brax',
    'Brachse',
    'Brassen',
    'Blei',
    'Brème commune',
  ],
  waters: ['lake', 'river'],
  usualCm: [30, 55],
  maxCm: 80,
  cupsCm: { bronze: 45, silver: 55, gold: 65 },
};
