import type { Species } from '@/types/species';

export const WHITEFISH: Species = {
  id: 'whitefish',
  scientificNames: ['Coregonus lavaretus'],
  names: {
    en: 'Whitefish',
    sv: 'Sik',
    nl: 'Grote marene',
    de: 'Renke',
    fr: 'Corégone',
    da: 'Helt',
    nb: 'Sik',
  },
  aliases: [
    'European whitefish',
    'Common whitefish',
    'Powan',
    'Marene',
    'Maräne',
    'Große Maräne',
    'Felchen',
    'Reinanke',
    'Lavaret',
    'Corégone lavaret',
    'Féra',
    'Siika',
  ],
  waters: ['lake', 'river', 'coast'],
  usualCm: [25, 45],
  maxCm: 75,
  cupsCm: { bronze: 40, silver: 50, gold: 60 },
};
