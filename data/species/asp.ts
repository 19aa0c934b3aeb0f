import type { Species } from '@/types/species';

export const ASP: Species = {
  id: 'asp',
  scientificNames: ['Leuciscus aspius'],
  names: { en: 'Asp', sv: 'Asp', nl: 'Roofblei', de: 'Rapfen', fr: 'Aspe', da: 'Asp', nb: 'Asp' },
  aliases: ['Schied', 'Aspius aspius'],
  waters: ['river', 'lake'],
  usualCm: [40, 70],
  maxCm: 110,
  cupsCm: { bronze: 55, silver: 68, gold: 80 },
};
