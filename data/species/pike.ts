import type { Species } from '@/types/species';

import { DEPTH_HABITS, RHYTHMS } from '../bite/habits';
import { INLAND } from '../bite/inlandAreas';
import { SEAS } from '../bite/seaAreas';
import { SOURCES } from '../bite/sources';
import { WEIGHTS } from '../bite/weights';

export const PIKE: Species = {
  id: 'pike',
  scientificNames: ['Esox lucius'],
  names: {
    en: 'Pike',
    sv: 'Gädda',
    nl: 'Snoek',
    de: 'Hecht',
    fr: 'Brochet',
    da: 'Gedde',
    nb: 'Gjedde',
  },
  aliases: ['Northern pike', 'Northern', 'Jack pike', 'Jackfish', 'Grand brochet', 'Hauki'],
  waters: ['lake', 'river', 'coast'],
  usualCm: [40, 90],
  maxCm: 150,
  cupsCm: { bronze: 70, silver: 90, gold: 110 },
  salmonid: false,
  model: {
    weights: WEIGHTS.predator,
    tempOptC: [10, 24],
    rhythm: RHYTHMS.dusk,
    depth: DEPTH_HABITS.upAtTwilight,
    range: [
      INLAND.ireland,
      INLAND.scotland,
      INLAND.englandAndWales,
      INLAND.easternFennoscandia,
      INLAND.denmark,
      INLAND.centralEurope,
      INLAND.easternEurope,
      INLAND.iberia,
      INLAND.italyAndBalkans,
      INLAND.siberia,
      INLAND.alaska,
      INLAND.borealCanada,
      INLAND.rockies,
      INLAND.northernPlains,
      INLAND.greatLakes,
      INLAND.northEastStates,
      SEAS.balticGulfs,
      SEAS.centralBaltic,
      SEAS.southernBaltic,
      SEAS.beltSea,
    ],
  },
  published: { tempOptC: SOURCES.adultOptimum, rhythm: SOURCES.torontoTelemetry },
  informedBy: {},
};
