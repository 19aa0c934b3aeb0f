import type { Species } from '@/types/species';

export const HERRING: Species = {
  id: 'herring',
  scientificNames: ['Clupea harengus'],
  names: {
    en: 'Herring',
    sv: 'Sill',
    nl: 'Haring',
    de: 'Hering',
    fr: 'Hareng',
    da: 'Sild',
    nb: 'Sild',
  },
  aliases: ['Atlantic herring', 'Baltic herring', 'Strömming', "Hareng de l'Atlantique", 'Silakka'],
  waters: ['coast', 'open-sea'],
  usualCm: [18, 30],
  maxCm: 45,
  cupsCm: { bronze: 26, silver: 31, gold: 36 },
};
