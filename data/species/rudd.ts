import type { Species } from '@/types/species';

export const RUDD: Species = {
  id: 'rudd',
  scientificNames: ['Scardinius erythrophthalmus'],
  names: {
    en: 'Rudd',
    sv: 'Sarv',
    nl: 'Ruisvoorn',
    de: 'Rotfeder',
    fr: 'Rotengle',
    da: 'Rudskalle',
    nb: 'Sørv',
  },
  aliases: ['Common rudd', 'Rietvoorn', 'Gardon rouge'],
  waters: ['lake', 'river'],
  usualCm: [14, 28],
  maxCm: 50,
  cupsCm: { bronze: 25, silver: 32, gold: 39 },
};
