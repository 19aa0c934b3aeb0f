import type { Species } from '@/types/species';

export const HORSE_MACKEREL: Species = {
  id: 'horse-mackerel',
  scientificNames: ['Trachurus trachurus'],
  names: {
    en: 'Horse mackerel',
    sv: 'Taggmakrill',
    nl: 'Horsmakreel',
    de: 'Stöcker',
    fr: 'Chinchard',
    da: 'Hestemakrel',
    nb: 'Hestmakrell',
  },
  aliases: [
    'Scad',
    'Atlantic horse mackerel',
    'Bastardmakrele',
    'Holzmakrele',
    "Chinchard d'Europe",
    'Saurel',
    'Taggmakrell',
  ],
  waters: ['coast', 'open-sea'],
  usualCm: [18, 32],
  maxCm: 60,
  cupsCm: { bronze: 28, silver: 34, gold: 40 },
};
