import type { Species } from '@/types/species';

export const POLLACK: Species = {
  id: 'pollack',
  scientificNames: ['Pollachius pollachius'],
  names: {
    en: 'Pollack',
    sv: 'Lyrtorsk',
    nl: 'Pollak',
    de: 'Pollack',
    fr: 'Lieu jaune',
    da: 'Lubbe',
    nb: 'Lyr',
  },
  aliases: [
    'Pollock',
    'European pollack',
    'Lythe',
    'Bleka',
    'Witte koolvis',
    'Steinköhler',
    'Lyssej',
  ],
  waters: ['coast', 'open-sea'],
  usualCm: [35, 70],
  maxCm: 120,
  cupsCm: { bronze: 55, silver: 72, gold: 88 },
};
