import type { Species } from '@/types/species';

export const THICKLIP_MULLET: Species = {
  id: 'thicklip-mullet',
  scientificNames: ['Chelon labrosus'],
  names: {
    en: 'Thick-lipped mullet',
    sv: 'Tjockläppad multe',
    nl: 'Diklipharder',
    de: 'Meeräsche',
    fr: 'Mulet lippu',
    da: 'Tyklæbet multe',
    nb: 'Tykkleppet multe',
  },
  aliases: [
    'Grey mullet',
    'Thicklip mullet',
    'Thicklip grey mullet',
    'Mullet',
    'Multe',
    'Harder',
    'Dicklippige Meeräsche',
    'Mulet',
    'Muge',
  ],
  waters: ['coast'],
  usualCm: [35, 55],
  maxCm: 85,
  cupsCm: { bronze: 45, silver: 55, gold: 65 },
};
