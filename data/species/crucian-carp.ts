import type { Species } from '@/types/species';

export const CRUCIAN_CARP: Species = {
  id: 'crucian-carp',
  scientificNames: ['Carassius carassius'],
  names: {
    en: 'Crucian carp',
    sv: 'Ruda',
    nl: 'Kroeskarper',
    de: 'Karausche',
    fr: 'Carassin',
    da: 'Karusse',
    nb: 'Karuss',
  },
  aliases: ['Crucian', 'Dammruda', 'Carassin commun', 'Søkarusse'],
  waters: ['lake'],
  usualCm: [12, 30],
  maxCm: 60,
  cupsCm: { bronze: 25, silver: 33, gold: 42 },
};
