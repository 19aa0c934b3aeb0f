import type { Species } from '@/types/species';

export const THORNBACK_RAY: Species = {
  id: 'thornback-ray',
  scientificNames: ['Raja clavata'],
  names: {
    en: 'Thornback ray',
    sv: 'Knaggrocka',
    nl: 'Stekelrog',
    de: 'Nagelrochen',
    fr: 'Raie bouclée',
    da: 'Sømrokke',
    nb: 'Piggskate',
  },
  aliases: ['Thornback', 'Roker', 'Thornback skate'],
  waters: ['coast', 'open-sea'],
  usualCm: [50, 85],
  maxCm: 125,
  cupsCm: { bronze: 68, silver: 82, gold: 95 },
};
