import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SEAS } from '../bite/seaAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const SEA_TROUT: Species = {
  id: 'sea-trout',
  scientificNames: ['Salmo trutta trutta'],
  names: {
    en: 'Sea trout',
    sv: 'Havsöring',
    nl: 'Zeeforel',
    de: 'Meerforelle',
    fr: 'Truite de mer',
    da: 'Havørred',
    nb: 'Sjøørret',
  },
  aliases: ['Seatrout', 'Sewin', 'Finnock', 'Sea-run brown trout', 'Mefo', 'Sjøaure'],
  waters: ['coast', 'river'],
  usualCm: [35, 65],
  maxCm: 110,
  cupsCm: { bronze: 50, silver: 65, gold: 80 },
  salmonid: true,
  model: {
    weights: WEIGHTS.seaRun,
    tempOptC: [6, 15],
    rhythm: RHYTHMS.lowLight,
    depth: DEPTH_HABITS.upAtNight,
    range: [
      INLAND.icelandAndFaroes,
      INLAND.ireland,
      INLAND.scotland,
      INLAND.englandAndWales,
      INLAND.fennoscandia,
      INLAND.denmark,
      INLAND.atlanticRivers,
      INLAND.patagonia,
      SEAS.balticGulfs,
      SEAS.centralBaltic,
      SEAS.southernBaltic,
      SEAS.beltSea,
      SEAS.kattegat,
      SEAS.skagerrak,
      SEAS.southernNorthSea,
      SEAS.northernNorthSea,
      SEAS.norwegianSea,
      SEAS.barentsSea,
      SEAS.icelandAndFaroes,
      SEAS.celticSeas,
      SEAS.channel,
      SEAS.biscay,
    ],
  },
  published: {},
  informedBy: { tempOptC: [SOURCES.thermalMetrics] },
};
