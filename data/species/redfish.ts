import type { Species } from '@/types/species';

export const REDFISH: Species = {
  id: 'redfish',
  scientificNames: ['Sebastes norvegicus'],
  names: {
    en: 'Golden redfish',
    sv: 'Kungsfisk',
    nl: 'Roodbaars',
    de: 'Rotbarsch',
    fr: 'Sébaste',
    da: 'Rødfisk',
    nb: 'Uer',
  },
  aliases: [
    'Atlantic redfish',
    'Rose fish',
    'Ocean perch',
    'Större kungsfisk',
    'Goldbarsch',
    'Sébaste doré',
    'Stor rødfisk',
    'Vanlig uer',
    'Sebastes marinus',
  ],
  waters: ['open-sea'],
  usualCm: [30, 50],
  maxCm: 100,
  cupsCm: { bronze: 42, silver: 55, gold: 70 },
  salmonid: false,
  // It lives below the reach of surface temperature and twilight, which the score rests on.
  model: null,
  published: {},
  informedBy: {},
};
