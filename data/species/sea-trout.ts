import type { Species } from '@/types/species';

export const SEA_TROUT: Species = {
  id: 'sea-trout',
  scientificNames: ['Salmo trutta trutta'],
  names: {
    en: 'Sea trout',
    sv: 'Havsöring',
    nl: 'Zeeforel',
    de: 'Meerforelle',
    fr: 'Truite de mer',
    da: 'Havørred',
    nb: 'Sjøørret',
  },
  aliases: ['Seatrout', 'Sewin', 'Finnock', 'Sea-run brown trout', 'Mefo', 'Sjøaure'],
  waters: ['coast', 'river'],
  usualCm: [35, 65],
  maxCm: 110,
  cupsCm: { bronze: 50, silver: 65, gold: 80 },
};
