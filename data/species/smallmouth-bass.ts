import type { Species } from '@/types/species';

export const SMALLMOUTH_BASS: Species = {
  id: 'smallmouth-bass',
  scientificNames: ['Micropterus dolomieu'],
  names: {
    en: 'Smallmouth bass',
    sv: 'Svartabborre',
    nl: 'Kleinbekbaars',
    de: 'Schwarzbarsch',
    fr: 'Achigan à petite bouche',
    da: 'Småmundet ørredaborre',
    nb: 'Småmunnet lakseabbor',
  },
  aliases: [
    'Smallmouth',
    'Small mouth bass',
    'Smallie',
    'SMB',
    'Bronzeback',
    'Black-bass à petite bouche',
  ],
  waters: ['lake', 'river'],
  usualCm: [25, 45],
  maxCm: 70,
  cupsCm: { bronze: 35, silver: 43, gold: 51 },
};
