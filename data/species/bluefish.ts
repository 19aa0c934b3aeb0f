import type { Species } from '@/types/species';

export const BLUEFISH: Species = {
  id: 'bluefish',
  scientificNames: ['Pomatomus saltatrix'],
  names: {
    en: 'Bluefish',
    sv: 'Blåfisk',
    nl: 'Blauwbaars',
    de: 'Blaufisch',
    fr: 'Tassergal',
    da: 'Blåbars',
    nb: 'Blåfisk',
  },
  aliases: ['Tailor', 'Elf', 'Snapper blue', 'Blaubarsch'],
  waters: ['coast', 'open-sea'],
  usualCm: [35, 75],
  maxCm: 120,
  cupsCm: { bronze: 55, silver: 75, gold: 90 },
};
