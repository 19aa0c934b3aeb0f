import type { Species } from '@/types/species';

export const ROACH: Species = {
  id: 'roach',
  scientificNames: ['Rutilus rutilus'],
  names: {
    en: 'Roach',
    sv: 'Mört',
    nl: 'Blankvoorn',
    de: 'Rotauge',
    fr: 'Gardon',
    da: 'Skalle',
    nb: 'Mort',
  },
  aliases: ['Common roach', 'Voorn', 'Plötze'],
  waters: ['lake', 'river'],
  usualCm: [12, 25],
  maxCm: 50,
  cupsCm: { bronze: 24, silver: 30, gold: 36 },
};
