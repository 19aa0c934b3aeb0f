import type { Species } from '@/types/species';

export const EEL: Species = {
  id: 'eel',
  scientificNames: ['Anguilla anguilla'],
  names: { en: 'Eel', sv: 'Ål', nl: 'Paling', de: 'Aal', fr: 'Anguille', da: 'Ål', nb: 'Ål' },
  aliases: [
    'European eel',
    'Silver eel',
    'Yellow eel',
    'Blankål',
    'Gulål',
    'Flussaal',
    "Anguille d'Europe",
  ],
  waters: ['lake', 'river', 'coast'],
  usualCm: [40, 75],
  maxCm: 130,
  cupsCm: null,
};
