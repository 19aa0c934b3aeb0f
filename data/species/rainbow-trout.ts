import type { Species } from '@/types/species';

export const RAINBOW_TROUT: Species = {
  id: 'rainbow-trout',
  scientificNames: ['Oncorhynchus mykiss'],
  names: {
    en: 'Rainbow trout',
    sv: 'Regnbåge',
    nl: 'Regenboogforel',
    de: 'Regenbogenforelle',
    fr: 'Truite arc-en-ciel',
    da: 'Regnbueørred',
    nb: 'Regnbueørret',
  },
  aliases: [
    'Rainbow',
    'Steelhead',
    'Regnbågslax',
    'Regnbågsöring',
    'Refo',
    'Lachsforelle',
    'Zalmforel',
    'Arc-en-ciel',
    'Salmo gairdneri',
  ],
  waters: ['lake', 'river'],
  usualCm: [30, 55],
  maxCm: 115,
  cupsCm: { bronze: 50, silver: 60, gold: 75 },
};
