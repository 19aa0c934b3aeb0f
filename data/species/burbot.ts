import type { Species } from '@/types/species';

export const BURBOT: Species = {
  id: 'burbot',
  scientificNames: ['Lota lota'],
  names: {
    en: 'Burbot',
    sv: 'Lake',
    nl: 'Kwabaal',
    de: 'Quappe',
    fr: 'Lotte de rivière',
    da: 'Knude',
    nb: 'Lake',
  },
  aliases: ['Freshwater cod', 'Rutte', 'Trüsche', 'Aalrutte', 'Lote', 'Ferskvandskvabbe'],
  waters: ['lake', 'river'],
  usualCm: [35, 60],
  maxCm: 130,
  cupsCm: { bronze: 50, silver: 65, gold: 80 },
};
