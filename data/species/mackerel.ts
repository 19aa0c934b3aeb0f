import type { Species } from '@/types/species';

export const MACKEREL: Species = {
  id: 'mackerel',
  scientificNames: ['Scomber scombrus'],
  names: {
    en: 'Mackerel',
    sv: 'Makrill',
    nl: 'Makreel',
    de: 'Makrele',
    fr: 'Maquereau',
    da: 'Makrel',
    nb: 'Makrell',
  },
  aliases: ['Atlantic mackerel', 'Boston mackerel', 'Maquereau commun', 'Lisette'],
  waters: ['coast', 'open-sea'],
  usualCm: [25, 40],
  maxCm: 65,
  cupsCm: { bronze: 36, silver: 42, gold: 48 },
};
