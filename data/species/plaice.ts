import type { Species } from '@/types/species';

export const PLAICE: Species = {
  id: 'plaice',
  scientificNames: ['Pleuronectes platessa'],
  names: {
    en: 'Plaice',
    sv: 'Rödspätta',
    nl: 'Schol',
    de: 'Scholle',
    fr: 'Plie',
    da: 'Rødspætte',
    nb: 'Rødspette',
  },
  aliases: ['European plaice', 'Rödspotta', 'Pladijs', 'Goldbutt', 'Carrelet', "Plie d'Europe"],
  waters: ['coast', 'open-sea'],
  usualCm: [25, 45],
  maxCm: 100,
  cupsCm: { bronze: 36, silver: 45, gold: 55 },
};
