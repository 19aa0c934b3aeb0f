import { INLAND } from '@/data/bite/inlandAreas';
import { SEAS } from '@/data/bite/seaAreas';
import type { RangeRegion } from '@/types/rangeRegion';

/** The regions that the guide can be filtered by. A border area belongs to both neighbours. */
// prettier-ignore
export const RANGE_REGIONS = {
  nordic: {
    continent: 'europe',
    areas: [
      INLAND.icelandAndFaroes, INLAND.fennoscandia, INLAND.easternFennoscandia, INLAND.southernNordic,
      INLAND.southSweden, INLAND.bothnianLowlands, INLAND.denmark, SEAS.balticGulfs,
      SEAS.centralBaltic, SEAS.southernBaltic, SEAS.beltSea, SEAS.kattegat, SEAS.skagerrak,
      SEAS.northernNorthSea, SEAS.norwegianSea, SEAS.barentsSea, SEAS.icelandAndFaroes,
    ],
    unmodelledFishIds: ['tusk', 'redfish'],
  },
  'britain-and-ireland': {
    continent: 'europe',
    areas: [
      INLAND.ireland, INLAND.scotland, INLAND.englandAndWales, INLAND.englishLowlands,
      INLAND.lakeDistrictAndSnowdonia, SEAS.southernNorthSea, SEAS.northernNorthSea, SEAS.celticSeas,
      SEAS.channel,
    ],
    unmodelledFishIds: ['tusk'],
  },
  'western-europe': {
    continent: 'europe',
    areas: [
      INLAND.centralEurope, INLAND.rhineToVistula, INLAND.atlanticRivers, INLAND.southernFrance,
      INLAND.alps, SEAS.southernBaltic, SEAS.beltSea, SEAS.southernNorthSea, SEAS.channel, SEAS.biscay,
    ],
    unmodelledFishIds: [],
  },
  'southern-europe': {
    continent: 'europe',
    areas: [INLAND.iberia, INLAND.italyAndBalkans, SEAS.iberianAtlantic, SEAS.mediterranean, SEAS.blackSea],
    unmodelledFishIds: [],
  },
  'north-america': {
    continent: 'north-america',
    areas: [
      INLAND.alaska, INLAND.borealCanada, INLAND.atlanticCanada, INLAND.britishColumbia,
      INLAND.pacificStates, INLAND.columbiaBasin, INLAND.rockies, INLAND.northernPlains,
      INLAND.greatLakes, INLAND.northEastStates, INLAND.uplandSouth, INLAND.southernStates,
      SEAS.newfoundland, SEAS.maineAndMaritimes, SEAS.midAtlanticBight, SEAS.carolinasToFlorida,
      SEAS.gulfOfMexico, SEAS.californiaAndOregon,
    ],
    unmodelledFishIds: ['tusk', 'redfish'],
  },
} satisfies Record<string, RangeRegion>;

export type RangeRegionId = keyof typeof RANGE_REGIONS;
