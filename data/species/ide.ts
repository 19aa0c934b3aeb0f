import type { Species } from '@/types/species';

export const IDE: Species = {
  id: 'ide',
  scientificNames: ['Leuciscus idus'],
  names: { en: 'Ide', sv: 'Id', nl: 'Winde', de: 'Aland', fr: 'Ide', da: 'Rimte', nb: 'Vederbuk' },
  aliases: ['Orfe', 'Nerfling', 'Ide mélanote'],
  waters: ['river', 'lake'],
  usualCm: [30, 50],
  maxCm: 85,
  cupsCm: { bronze: 42, silver: 50, gold: 57 },
};
