import type { Species } from '@/types/species';

export const LAKE_TROUT: Species = {
  id: 'lake-trout',
  scientificNames: ['Salvelinus namaycush'],
  names: {
    en: 'Lake trout',
    sv: 'Kanadaröding',
    nl: 'Amerikaanse meerforel',
    de: 'Namaycush',
    fr: 'Touladi',
    da: 'Canadarødding',
    nb: 'Canadarøye',
  },
  aliases: [
    'Laker',
    'Mackinaw',
    'Togue',
    'Lake char',
    'Canadese meerforel',
    'Amerikanischer Seesaibling',
    'Cristivomer',
    'Truite grise',
  ],
  waters: ['lake'],
  usualCm: [45, 75],
  maxCm: 140,
  cupsCm: { bronze: 65, silver: 80, gold: 100 },
};
