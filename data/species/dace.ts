import type { Species } from '@/types/species';

export const DACE: Species = {
  id: 'dace',
  scientificNames: ['Leuciscus leuciscus'],
  names: {
    en: 'Dace',
    sv: 'Stäm',
    nl: 'Serpeling',
    de: 'Hasel',
    fr: 'Vandoise',
    da: 'Strømskalle',
    nb: 'Gullbust',
  },
  aliases: ['Common dace', 'Eurasian dace'],
  waters: ['river'],
  usualCm: [12, 22],
  maxCm: 40,
  cupsCm: { bronze: 20, silver: 24, gold: 28 },
};
