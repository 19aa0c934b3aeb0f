import type { Species } from '@/types/species';

export const HALIBUT: Species = {
  id: 'halibut',
  scientificNames: ['Hippoglossus hippoglossus'],
  names: {
    en: 'Halibut',
    sv: 'Hälleflundra',
    nl: 'Heilbot',
    de: 'Heilbutt',
    fr: 'Flétan',
    da: 'Helleflynder',
    nb: 'Kveite',
  },
  aliases: [
    'Atlantic halibut',
    'Helgeflundra',
    'Weißer Heilbutt',
    "Flétan de l'Atlantique",
    'Flétan blanc',
  ],
  waters: ['open-sea', 'coast'],
  usualCm: [70, 140],
  maxCm: 300,
  cupsCm: { bronze: 100, silver: 140, gold: 180 },
};
