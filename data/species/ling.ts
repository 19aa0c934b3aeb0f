import type { Species } from '@/types/species';

export const LING: Species = {
  id: 'ling',
  scientificNames: ['Molva molva'],
  names: {
    en: 'Ling',
    sv: 'Långa',
    nl: 'Leng',
    de: 'Leng',
    fr: 'Lingue',
    da: 'Lange',
    nb: 'Lange',
  },
  aliases: ['Common ling', 'Lengfisch', 'Lingue franche', 'Julienne'],
  waters: ['open-sea'],
  usualCm: [65, 120],
  maxCm: 200,
  cupsCm: { bronze: 90, silver: 120, gold: 150 },
};
