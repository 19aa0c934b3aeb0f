import type { Species } from '@/types/species';

export const SAITHE: Species = {
  id: 'saithe',
  scientificNames: ['Pollachius virens'],
  names: {
    en: 'Saithe',
    sv: 'Gråsej',
    nl: 'Koolvis',
    de: 'Köhler',
    fr: 'Lieu noir',
    da: 'Sej',
    nb: 'Sei',
  },
  aliases: [
    'Coalfish',
    'Coley',
    'Coalie',
    'Atlantic pollock',
    'Zwarte koolvis',
    'Seelachs',
    'Goberge',
    'Mørksej',
    'Storsei',
  ],
  waters: ['open-sea', 'coast'],
  usualCm: [35, 80],
  maxCm: 130,
  cupsCm: { bronze: 60, silver: 85, gold: 105 },
};
