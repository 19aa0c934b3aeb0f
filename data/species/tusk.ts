import type { Species } from '@/types/species';

export const TUSK: Species = {
  id: 'tusk',
  scientificNames: ['Brosme brosme'],
  names: {
    en: 'Tusk',
    sv: 'Lubb',
    nl: 'Lom',
    de: 'Lumb',
    fr: 'Brosme',
    da: 'Brosme',
    nb: 'Brosme',
  },
  aliases: ['Cusk'],
  waters: ['open-sea'],
  usualCm: [45, 75],
  maxCm: 115,
  cupsCm: { bronze: 60, silver: 78, gold: 95 },
  salmonid: false,
  // It lives below the reach of surface temperature and twilight, which the score rests on.
  model: null,
  published: {},
  informedBy: {},
};
