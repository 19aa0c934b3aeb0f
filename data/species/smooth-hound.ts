import type { Species } from '@/types/species';

export const SMOOTH_HOUND: Species = {
  id: 'smooth-hound',
  scientificNames: ['Mustelus asterias', 'Mustelus mustelus'],
  names: {
    en: 'Smooth-hound',
    sv: 'Glatthaj',
    nl: 'Gladde haai',
    de: 'Glatthai',
    fr: 'Émissole',
    da: 'Glathaj',
    nb: 'Glatthai',
  },
  aliases: [
    'Smoothhound',
    'Starry smooth-hound',
    'Common smooth-hound',
    'Smut',
    'Hundhaj',
    'Gevlekte gladde haai',
    'Émissole tachetée',
    'Émissole lisse',
    'Stjernehaj',
  ],
  waters: ['coast', 'open-sea'],
  usualCm: [70, 105],
  maxCm: 165,
  cupsCm: { bronze: 88, silver: 103, gold: 118 },
};
