import type { Species } from '@/types/species';

export const COD: Species = {
  id: 'cod',
  scientificNames: ['Gadus morhua'],
  names: {
    en: 'Cod',
    sv: 'Torsk',
    nl: 'Kabeljauw',
    de: 'Dorsch',
    fr: 'Cabillaud',
    da: 'Torsk',
    nb: 'Torsk',
  },
  aliases: [
    'Atlantic cod',
    'Codling',
    'Kabeljau',
    'Morue',
    "Morue de l'Atlantique",
    'Skrei',
    'Kysttorsk',
  ],
  waters: ['open-sea', 'coast'],
  usualCm: [35, 85],
  maxCm: 180,
  cupsCm: { bronze: 65, silver: 90, gold: 115 },
};
