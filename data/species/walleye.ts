import type { Species } from '@/types/species';

export const WALLEYE: Species = {
  id: 'walleye',
  scientificNames: ['Sander vitreus'],
  names: {
    en: 'Walleye',
    sv: 'Amerikansk gös',
    nl: 'Amerikaanse snoekbaars',
    de: 'Amerikanischer Zander',
    fr: 'Doré jaune',
    da: 'Amerikansk sandart',
    nb: 'Amerikansk gjørs',
  },
  aliases: [
    'Yellow walleye',
    'Walleyed pike',
    'Yellow pickerel',
    'Glasögongös',
    'Glasaugenbarsch',
    'Doré',
    'Sandre américain',
    'Stizostedion vitreum',
  ],
  waters: ['lake', 'river'],
  usualCm: [35, 60],
  maxCm: 105,
  cupsCm: { bronze: 51, silver: 63, gold: 76 },
};
