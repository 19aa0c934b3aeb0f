import type { Species } from '@/types/species';

export const BROOK_TROUT: Species = {
  id: 'brook-trout',
  scientificNames: ['Salvelinus fontinalis'],
  names: {
    en: 'Brook trout',
    sv: 'Bäckröding',
    nl: 'Bronforel',
    de: 'Bachsaibling',
    fr: 'Omble de fontaine',
    da: 'Kildeørred',
    nb: 'Bekkerøye',
  },
  aliases: ['Brookie', 'Brook char', 'Squaretail', 'Saumon de fontaine', 'Truite mouchetée'],
  waters: ['river', 'lake'],
  usualCm: [15, 35],
  maxCm: 85,
  cupsCm: { bronze: 30, silver: 40, gold: 50 },
};
