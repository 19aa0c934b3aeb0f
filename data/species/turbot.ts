import type { Species } from '@/types/species';

export const TURBOT: Species = {
  id: 'turbot',
  scientificNames: ['Scophthalmus maximus'],
  names: {
    en: 'Turbot',
    sv: 'Piggvar',
    nl: 'Tarbot',
    de: 'Steinbutt',
    fr: 'Turbot',
    da: 'Pighvar',
    nb: 'Piggvar',
  },
  aliases: ['Pighvarre', 'Psetta maxima'],
  waters: ['open-sea', 'coast'],
  usualCm: [30, 55],
  maxCm: 100,
  cupsCm: { bronze: 40, silver: 55, gold: 70 },
};
