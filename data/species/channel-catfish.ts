import type { Species } from '@/types/species';

export const CHANNEL_CATFISH: Species = {
  id: 'channel-catfish',
  scientificNames: ['Ictalurus punctatus'],
  names: {
    en: 'Channel catfish',
    sv: 'Prickig dvärgmal',
    nl: 'Kanaalmeerval',
    de: 'Getüpfelter Gabelwels',
    fr: 'Barbue de rivière',
    da: 'Kanalmalle',
    nb: 'Kanalmalle',
  },
  aliases: ['Channel cat', 'Kanalmal', 'Gabelwels'],
  waters: ['river', 'lake'],
  usualCm: [35, 70],
  maxCm: 130,
  cupsCm: { bronze: 61, silver: 71, gold: 91 },
};
