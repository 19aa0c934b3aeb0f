import type { Species } from '@/types/species';

export const GARFISH: Species = {
  id: 'garfish',
  scientificNames: ['Belone belone'],
  names: {
    en: 'Garfish',
    sv: 'Näbbgädda',
    nl: 'Geep',
    de: 'Hornhecht',
    fr: 'Orphie',
    da: 'Hornfisk',
    nb: 'Horngjel',
  },
  aliases: ['Sea needle', 'Horngädda', 'Aiguillette'],
  waters: ['coast', 'open-sea'],
  usualCm: [50, 75],
  maxCm: 100,
  cupsCm: { bronze: 65, silver: 75, gold: 85 },
};
