import type { Species } from '@/types/species';

export const CHUB: Species = {
  id: 'chub',
  scientificNames: ['Squalius cephalus'],
  names: {
    en: 'Chub',
    sv: 'Färna',
    nl: 'Kopvoorn',
    de: 'Döbel',
    fr: 'Chevesne',
    da: 'Døbel',
    nb: 'Stam',
  },
  aliases: ['European chub', 'Aitel', 'Alet', 'Chevaine', 'Leuciscus cephalus'],
  waters: ['river', 'lake'],
  usualCm: [25, 50],
  maxCm: 70,
  cupsCm: { bronze: 42, silver: 50, gold: 57 },
};
