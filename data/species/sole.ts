import type { Species } from '@/types/species';

export const SOLE: Species = {
  id: 'sole',
  scientificNames: ['Solea solea'],
  names: {
    en: 'Sole',
    sv: 'Sjötunga',
    nl: 'Tong',
    de: 'Seezunge',
    fr: 'Sole',
    da: 'Tunge',
    nb: 'Tunge',
  },
  aliases: [
    'Dover sole',
    'Common sole',
    'Black sole',
    'Äkta tunga',
    'Zeetong',
    'Sole commune',
    'Søtunge',
    'Sjøtunge',
    'Solea vulgaris',
  ],
  waters: ['coast', 'open-sea'],
  usualCm: [24, 40],
  maxCm: 70,
  cupsCm: { bronze: 32, silver: 40, gold: 48 },
};
