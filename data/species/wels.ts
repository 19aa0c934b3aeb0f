import type { Species } from '@/types/species';

export const WELS: Species = {
  id: 'wels',
  scientificNames: ['Silurus glanis'],
  names: {
    en: 'Wels catfish',
    sv: 'Mal',
    nl: 'Meerval',
    de: 'Wels',
    fr: 'Silure',
    da: 'Malle',
    nb: 'Malle',
  },
  aliases: [
    'European catfish',
    'Sheatfish',
    'Europese meerval',
    'Waller',
    'Silure glane',
    'Europæisk malle',
  ],
  waters: ['river', 'lake'],
  usualCm: [80, 170],
  maxCm: 280,
  cupsCm: { bronze: 120, silver: 170, gold: 220 },
};
