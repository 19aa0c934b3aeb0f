import type { Species } from '@/types/species';

export const SILVER_BREAM: Species = {
  id: 'silver-bream',
  scientificNames: ['Blicca bjoerkna'],
  names: {
    en: 'Silver bream',
    sv: 'Björkna',
    nl: 'Kolblei',
    de: 'Güster',
    fr: 'Brème bordelière',
    da: 'Flire',
    nb: 'Flire',
  },
  aliases: ['White bream', 'Blicke', 'Halbbrachse', 'Bordelière', 'Abramis bjoerkna'],
  waters: ['lake', 'river'],
  usualCm: [15, 25],
  maxCm: 45,
  cupsCm: { bronze: 24, silver: 30, gold: 36 },
};
