import type { Species } from '@/types/species';

export const PIKE: Species = {
  id: 'pike',
  scientificNames: ['Esox lucius'],
  names: {
    en: 'Pike',
    sv: 'Gädda',
    nl: 'Snoek',
    de: 'Hecht',
    fr: 'Brochet',
    da: 'Gedde',
    nb: 'Gjedde',
  },
  aliases: ['Northern pike', 'Northern', 'Jack pike', 'Jackfish', 'Grand brochet', 'Hauki'],
  waters: ['lake', 'river', 'coast'],
  usualCm: [40, 90],
  maxCm: 150,
  cupsCm: { bronze: 70, silver: 90, gold: 110 },
};
