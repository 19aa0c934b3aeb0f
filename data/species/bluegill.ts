import type { Species } from '@/types/species';

export const BLUEGILL: Species = {
  id: 'bluegill',
  scientificNames: ['Lepomis macrochirus'],
  names: {
    en: 'Bluegill',
    sv: 'Blågälad solabborre',
    nl: 'Blauwkeelzonnebaars',
    de: 'Blauer Sonnenbarsch',
    fr: 'Crapet arlequin',
    da: 'Blågællet solaborre',
    nb: 'Blågjellet solabbor',
  },
  aliases: ['Bluegill sunfish', 'Blue gill', 'Brim'],
  waters: ['lake', 'river'],
  usualCm: [12, 22],
  maxCm: 40,
  cupsCm: { bronze: 20, silver: 25, gold: 30 },
};
