import type { Species } from '@/types/species';

export const WOLFFISH: Species = {
  id: 'wolffish',
  scientificNames: ['Anarhichas lupus'],
  names: {
    en: 'Wolffish',
    sv: 'Havskatt',
    nl: 'Zeewolf',
    de: 'Seewolf',
    fr: 'Loup atlantique',
    da: 'Havkat',
    nb: 'Steinbit',
  },
  aliases: [
    'Atlantic wolffish',
    'Wolf fish',
    'Gestreifter Seewolf',
    'Katfisch',
    'Poisson-loup',
    'Gråsteinbit',
  ],
  waters: ['open-sea', 'coast'],
  usualCm: [50, 85],
  maxCm: 140,
  cupsCm: { bronze: 68, silver: 85, gold: 100 },
};
