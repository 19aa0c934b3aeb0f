// Model-estimated, and good to about 100 km in Europe and a state or province in North America.
// Areas overlap freely. No outline may cross the date line.
import type { Area, Outline } from '@/types/species';

import { box } from './outline';

const inland = (outline: Outline): Area => ({ mode: 'freshwater', outline });

// prettier-ignore
export const INLAND = {
  icelandAndFaroes: inland(box([61, 67], [-25, -6])),
  ireland: inland([[51.2, -11], [55.5, -11], [55.5, -6.6], [55.2, -5.9], [54.4, -5.3], [52, -5.9], [51.2, -8]]),
  scotland: inland([[54.5, -5.2], [55.3, -5.9], [55.6, -6.7], [57, -8.8], [61, -4], [61, 0], [55.7, -1.9], [54.8, -3.3]]),
  englandAndWales: inland([[49.8, -6.5], [52, -5.6], [54.5, -5.1], [54.9, -3.3], [55.8, -1.9], [55.8, -1], [52.8, 2.2], [51, 1.5], [50.3, -1]]),
  englishLowlands: inland(box([51, 53.7], [-2.8, 1.8])),
  lakeDistrictAndSnowdonia: inland(box([52.7, 54.8], [-4.3, -2.7])),
  /** All of Norway, Sweden and Finland, with Karelia and Kola. */
  fennoscandia: inland([[57.8, 4], [63, 4], [69, 12], [71.5, 24], [71, 32], [67, 42], [60, 42], [59.7, 22], [56, 18.5], [55.3, 14], [55.3, 12.8], [56.1, 12.6], [57.8, 11.2]]),
  /** Without the Atlantic side of Norway, which only sea-going fish reached after the ice. */
  easternFennoscandia: inland([[57.9, 7.3], [61, 8.7], [63.5, 10], [64.5, 13.3], [68, 17.5], [69.2, 19], [69.9, 24], [69.8, 31], [67, 42], [60, 42], [59.7, 22], [56, 18.5], [55.3, 14], [55.3, 12.8], [56.1, 12.6], [57.8, 11.2]]),
  /** South-east Norway, and Sweden and Finland up to about 62°N. */
  southernNordic: inland([[58.2, 8.2], [59.5, 9.2], [61, 9.6], [61, 15], [62, 17.5], [62.8, 22], [62.8, 33], [60, 33], [59.7, 22], [56, 18.5], [55.3, 14], [55.3, 12.8], [56.1, 12.6], [57.8, 11.2]]),
  southSweden: inland(box([55.3, 59.5], [12.8, 17.5])),
  bothnianLowlands: inland([[60.8, 14.5], [63.5, 17], [66.5, 21], [66.8, 27], [65, 33], [62, 33]]),
  denmark: inland([[54.5, 8], [57.2, 8], [57.8, 10.8], [56.1, 12.65], [55.3, 12.8], [55.35, 15.3], [54.9, 15.3], [54.5, 12]]),
  /** France and the Low Countries to the Baltic states, the Carpathians and the Po. */
  centralEurope: inland([[43.3, -2], [48.6, -5.3], [49.9, -1.8], [51, 1.7], [53.6, 4.6], [55, 8], [54.7, 14], [56, 20], [59.7, 22], [60, 30], [43.5, 30], [43.5, 7.8], [42.3, 3.3]]),
  /** The Rhine and every basin east of it. */
  rhineToVistula: inland([[47.3, 5.8], [51.3, 3.2], [53.6, 4.6], [55, 8], [54.7, 14], [56, 20], [59.7, 22], [60, 30], [43.5, 30], [44.5, 16], [47, 13]]),
  /** The mainland's coastal rivers from Galicia to Estonia, which salmon and sea trout run. */
  atlanticRivers: inland([[41.7, -9.5], [44, -9.5], [48.6, -5.3], [49.9, -1.8], [51, 1.7], [53.6, 4.6], [55, 8], [54.7, 14], [56, 20], [59.7, 22], [60, 30], [54.5, 25.5], [52.5, 18], [52, 10], [49.5, 7.5], [48.5, 1.5], [42.8, 0.5]]),
  southernFrance: inland(box([42.3, 48], [-2.5, 7.5])),
  alps: inland([[44, 5.8], [46.5, 5.5], [48.1, 9], [48.1, 15.8], [46, 15], [45.6, 8], [44, 7.6]]),
  iberia: inland([[36, -9.8], [44, -9.8], [43.4, -1.7], [42.4, 3.4], [37, -0.5], [36, -5]]),
  italyAndBalkans: inland([[44, 7.5], [46, 7.5], [46, 15], [44, 29], [40, 27], [36, 24], [36.4, 14], [38.7, 7.8]]),
  easternEurope: inland(box([44, 62], [28, 60])),
  siberia: inland([[48, 60], [62, 60], [62, 40], [70, 40], [74, 110], [70, 165], [60, 160], [50, 120]]),
  eastAsia: inland(box([22, 46], [103, 146])),
  japan: inland([[31, 129], [35, 130], [45.7, 140.5], [44, 146], [34, 141], [31, 132]]),

  highArctic: inland([[66, -170], [84, -170], [84, 35], [74, 35], [68, -24], [59, -42], [54, -56], [57, -78], [60, -96], [66, -115]]),
  alaska: inland(box([54.5, 70], [-169, -130])),
  /** East of the Rockies, from the Yukon to Labrador. */
  borealCanada: inland([[49, -114], [56, -123], [60, -135], [69.5, -141], [68, -110], [60, -64], [53.5, -55.3], [51.8, -55.5], [50, -60], [49.6, -66], [47, -71], [47, -89], [49, -95]]),
  atlanticCanada: inland([[43.3, -66.5], [46.8, -71], [49.8, -68], [52.2, -55.3], [49.5, -52.5], [46.5, -52], [44, -60]]),
  britishColumbia: inland([[48.2, -125], [54, -134], [60, -135], [56, -122], [49, -114]]),
  pacificStates: inland(box([32.5, 49.5], [-125, -116.5])),
  columbiaBasin: inland(box([45, 49.5], [-123, -116])),
  rockies: inland(box([35.5, 49.5], [-117, -104])),
  northernPlains: inland(box([37, 49.5], [-105, -95])),
  /** With the upper Mississippi, the Ohio and the St Lawrence. */
  greatLakes: inland([[39.5, -96], [50.5, -96], [49, -84], [47.3, -70.5], [45, -71.5], [42.5, -75], [39.5, -78]]),
  northEastStates: inland([[39, -79], [45.2, -75], [47.5, -69.3], [47, -67.5], [44.6, -66.8], [41, -69.7], [38.8, -74.7]]),
  /** The Ozarks, the Tennessee valley and the Appalachians. */
  uplandSouth: inland([[34, -96], [40, -96], [40, -75.5], [37, -77.5], [34, -82]]),
  southernStates: inland([[32, -117.5], [37, -117], [40, -104], [40, -74], [35, -75], [24.4, -80], [25.5, -99]]),
  mexico: inland(box([17, 32], [-117, -96])),

  patagonia: inland(box([-56, -33], [-76, -64])),
  southAfrica: inland(box([-35, -22], [17, 33])),
  southEastAustralia: inland(box([-44, -29], [137, 154])),
  newZealand: inland(box([-47.5, -34], [166, 179])),
};
