import type { Species } from '@/types/species';

export const BALLAN_WRASSE: Species = {
  id: 'ballan-wrasse',
  scientificNames: ['Labrus bergylta'],
  names: {
    en: 'Ballan wrasse',
    sv: 'Berggylta',
    nl: 'Gevlekte lipvis',
    de: 'Gefleckter Lippfisch',
    fr: 'Vieille',
    da: 'Berggylte',
    nb: 'Berggylt',
  },
  aliases: ['Ballan', 'Wrasse', 'Lipvis', 'Lippfisch', 'Vieille commune'],
  waters: ['coast'],
  usualCm: [22, 42],
  maxCm: 65,
  cupsCm: { bronze: 35, silver: 43, gold: 50 },
};
