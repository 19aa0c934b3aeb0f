import type { Species } from '@/types/species';

export const GRASS_CARP: Species = {
  id: 'grass-carp',
  scientificNames: ['Ctenopharyngodon idella'],
  names: {
    en: 'Grass carp',
    sv: 'Gräskarp',
    nl: 'Graskarper',
    de: 'Graskarpfen',
    fr: 'Amour blanc',
    da: 'Græskarpe',
    nb: 'Gresskarpe',
  },
  aliases: ['White amur', 'Amur', 'Weißer Amur', 'Graser', 'Carpe amour', 'Carpe herbivore'],
  waters: ['lake', 'river'],
  usualCm: [55, 95],
  maxCm: 150,
  cupsCm: { bronze: 70, silver: 90, gold: 110 },
};
