import type { Species } from '@/types/species';

export const ARCTIC_CHAR: Species = {
  id: 'arctic-char',
  scientificNames: ['Salvelinus alpinus'],
  names: {
    en: 'Arctic char',
    sv: 'Röding',
    nl: 'Riddervis',
    de: 'Seesaibling',
    fr: 'Omble chevalier',
    da: 'Fjeldørred',
    nb: 'Røye',
  },
  aliases: [
    'Char',
    'Charr',
    'Arctic charr',
    'Fjällröding',
    'Storröding',
    'Arctische riddervis',
    'Trekzalm',
    'Wandersaibling',
    'Omble-chevalier',
    'Sjørøye',
  ],
  waters: ['lake', 'river'],
  usualCm: [20, 45],
  maxCm: 100,
  cupsCm: { bronze: 40, silver: 50, gold: 65 },
};
