import type { Species } from '@/types/species';

export const SEA_BASS: Species = {
  id: 'sea-bass',
  scientificNames: ['Dicentrarchus labrax'],
  names: {
    en: 'Sea bass',
    sv: 'Havsabborre',
    nl: 'Zeebaars',
    de: 'Wolfsbarsch',
    fr: 'Bar',
    da: 'Havbars',
    nb: 'Havabbor',
  },
  aliases: [
    'Seabass',
    'European bass',
    'European seabass',
    'European sea bass',
    'Bar commun',
    'Bar européen',
    'Loup',
    'Loup de mer',
    'Branzino',
  ],
  waters: ['coast', 'open-sea'],
  usualCm: [30, 60],
  maxCm: 105,
  cupsCm: { bronze: 50, silver: 65, gold: 78 },
};
