import type { Species } from '@/types/species';

export const STRIPED_BASS: Species = {
  id: 'striped-bass',
  scientificNames: ['Morone saxatilis'],
  names: {
    en: 'Striped bass',
    sv: 'Strimmig havsabborre',
    nl: 'Gestreepte zeebaars',
    de: 'Streifenbarsch',
    fr: 'Bar rayé',
    da: 'Stribet bars',
    nb: 'Stripet havabbor',
  },
  aliases: ['Striper', 'Linesider', 'Felsenbarsch', "Bar d'Amérique"],
  waters: ['coast', 'river', 'lake', 'open-sea'],
  usualCm: [45, 90],
  maxCm: 170,
  cupsCm: { bronze: 76, silver: 89, gold: 114 },
};
