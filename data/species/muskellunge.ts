import type { Species } from '@/types/species';

export const MUSKELLUNGE: Species = {
  id: 'muskellunge',
  scientificNames: ['Esox masquinongy'],
  names: {
    en: 'Muskie',
    sv: 'Maskalung',
    nl: 'Muskie',
    de: 'Muskie',
    fr: 'Maskinongé',
    da: 'Muskie',
    nb: 'Muskie',
  },
  aliases: ['Muskellunge', 'Musky'],
  waters: ['lake', 'river'],
  usualCm: [75, 110],
  maxCm: 160,
  cupsCm: { bronze: 97, silver: 107, gold: 127 },
};
