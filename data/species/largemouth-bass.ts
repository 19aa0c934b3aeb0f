import type { Species } from '@/types/species';

export const LARGEMOUTH_BASS: Species = {
  id: 'largemouth-bass',
  scientificNames: ['Micropterus salmoides'],
  names: {
    en: 'Largemouth bass',
    sv: 'Öringabborre',
    nl: 'Forelbaars',
    de: 'Forellenbarsch',
    fr: 'Black-bass',
    da: 'Ørredaborre',
    nb: 'Lakseabbor',
  },
  aliases: [
    'Largemouth',
    'Large mouth bass',
    'LMB',
    'Bucketmouth',
    'Florida bass',
    'Grootbekbaars',
    'Achigan à grande bouche',
    'Black-bass à grande bouche',
    'Micropterus nigricans',
  ],
  waters: ['lake', 'river'],
  usualCm: [28, 48],
  maxCm: 85,
  cupsCm: { bronze: 38, silver: 51, gold: 63 },
};
