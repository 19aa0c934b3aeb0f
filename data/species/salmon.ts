import type { Species } from '@/types/species';

export const SALMON: Species = {
  id: 'salmon',
  scientificNames: ['Salmo salar'],
  names: { en: 'Salmon', sv: 'Lax', nl: 'Zalm', de: 'Lachs', fr: 'Saumon', da: 'Laks', nb: 'Laks' },
  aliases: [
    'Atlantic salmon',
    'Baltic salmon',
    'Landlocked salmon',
    'Grilse',
    'Atlantlax',
    'Atlantische zalm',
    'Atlantischer Lachs',
    'Saumon atlantique',
    "Saumon de l'Atlantique",
    'Ouananiche',
    'Villaks',
  ],
  waters: ['river', 'open-sea', 'lake'],
  usualCm: [55, 95],
  maxCm: 150,
  cupsCm: { bronze: 70, silver: 90, gold: 110 },
};
