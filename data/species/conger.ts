import type { Species } from '@/types/species';

export const CONGER: Species = {
  id: 'conger',
  scientificNames: ['Conger conger'],
  names: {
    en: 'Conger',
    sv: 'Havsål',
    nl: 'Kongeraal',
    de: 'Meeraal',
    fr: 'Congre',
    da: 'Havål',
    nb: 'Havål',
  },
  aliases: ['Conger eel', 'European conger', 'Zeepaling', 'Congeraal', "Congre d'Europe", 'Fiélas'],
  waters: ['open-sea', 'coast'],
  usualCm: [90, 160],
  maxCm: 290,
  cupsCm: { bronze: 120, silver: 160, gold: 200 },
};
