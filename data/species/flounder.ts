import type { Species } from '@/types/species';

export const FLOUNDER: Species = {
  id: 'flounder',
  scientificNames: ['Platichthys flesus'],
  names: {
    en: 'Flounder',
    sv: 'Skrubbskädda',
    nl: 'Bot',
    de: 'Flunder',
    fr: 'Flet',
    da: 'Skrubbe',
    nb: 'Skrubbe',
  },
  aliases: [
    'European flounder',
    'Skrubba',
    'Flundra',
    'Struffbutt',
    "Flet d'Europe",
    'Skrubbeflyndre',
  ],
  waters: ['coast'],
  usualCm: [22, 38],
  maxCm: 60,
  cupsCm: { bronze: 32, silver: 39, gold: 46 },
};
