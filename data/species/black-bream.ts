import type { Species } from '@/types/species';

export const BLACK_BREAM: Species = {
  id: 'black-bream',
  scientificNames: ['Spondyliosoma cantharus'],
  names: {
    en: 'Black bream',
    sv: 'Havsruda',
    nl: 'Zeekarper',
    de: 'Streifenbrasse',
    fr: 'Dorade grise',
    da: 'Havrude',
    nb: 'Havkaruss',
  },
  aliases: ['Black seabream', 'Black sea bream', 'Griset', 'Daurade grise'],
  waters: ['open-sea', 'coast'],
  usualCm: [22, 38],
  maxCm: 60,
  cupsCm: { bronze: 32, silver: 39, gold: 45 },
};
