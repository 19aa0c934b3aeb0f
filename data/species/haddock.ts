import type { Species } from '@/types/species';

export const HADDOCK: Species = {
  id: 'haddock',
  scientificNames: ['Melanogrammus aeglefinus'],
  names: {
    en: 'Haddock',
    sv: 'Kolja',
    nl: 'Schelvis',
    de: 'Schellfisch',
    fr: 'Églefin',
    da: 'Kuller',
    nb: 'Hyse',
  },
  aliases: ['Aiglefin', 'Kolje'],
  waters: ['open-sea', 'coast'],
  usualCm: [30, 55],
  maxCm: 105,
  cupsCm: { bronze: 45, silver: 55, gold: 68 },
};
