// Model-estimated. Areas overlap freely. No outline may cross the date line.
import type { Area, Outline } from '@/types/species';

import { box } from './outline';

const sea = (outline: Outline): Area => ({ mode: 'marine', outline });

// prettier-ignore
export const SEAS = {
  /** The gulfs of Bothnia, Finland and Riga, which are too fresh for most sea fish. */
  balticGulfs: sea([[60.2, 16.5], [63.2, 17], [66.2, 21.5], [66.2, 26], [60.8, 31], [59.5, 31], [56.8, 24.8], [56.8, 22.6], [60.2, 22.6]]),
  /** From Öland and Gotland to Åland and the mouth of the Gulf of Finland. */
  centralBaltic: sea([[56.3, 15.8], [60.5, 16], [60.5, 25.5], [59, 25.5], [56.3, 22]]),
  southernBaltic: sea(box([53.3, 56.4], [12.3, 21.5])),
  /** The Danish straits and the bays of Kiel and Mecklenburg. */
  beltSea: sea([[53.8, 9.3], [56.3, 9.3], [56.3, 13.1], [55.4, 13.1], [53.8, 12.4]]),
  kattegat: sea(box([56, 57.8], [9.6, 13.1])),
  skagerrak: sea([[57, 7], [58.3, 7], [60, 10], [60, 12], [57.6, 12.1], [57.4, 10]]),
  southernNorthSea: sea([[51, 0], [53.5, -1], [56, -3.8], [57.3, 8], [57.4, 10], [56.5, 9.7], [55, 9.1], [53.4, 9.8], [51, 4.6]]),
  /** With Shetland and western Norway. */
  northernNorthSea: sea([[55.8, -3.9], [57.5, -4.6], [59, -5], [61.5, -3], [63, 4], [62.6, 8], [57, 8]]),
  norwegianSea: sea([[62, 2], [69, 9], [71.5, 20], [69.5, 23.5], [67.8, 18], [63, 11.8], [62, 8]]),
  barentsSea: sea([[69.5, 19], [76, 8], [81, 8], [78, 55], [68, 55], [63.7, 38], [66.5, 31.5]]),
  icelandAndFaroes: sea(box([60.5, 68], [-28, -5])),
  greenland: sea(box([58, 72], [-58, -28])),
  /** Around Ireland and off western Britain. */
  celticSeas: sea([[48, -12], [59.5, -12], [59.5, -4.5], [57, -4.8], [55, -2.8], [51.3, -2.3], [50.2, -5], [48, -4.5]]),
  channel: sea([[48.3, -5.8], [50.3, -5.8], [50.9, -3.5], [51.3, 1], [51.1, 2.5], [49.2, 1], [48.3, -1.3]]),
  biscay: sea(box([43, 48.5], [-10, -0.4])),
  /** From Galicia to Morocco, with the Azores, Madeira and the Canaries. */
  iberianAtlantic: sea(box([27, 43.2], [-32, -5.5])),
  mediterranean: sea([[35, -5.6], [37, -5.6], [43.8, 3], [46, 13.5], [41.2, 26.5], [37, 36.5], [30.5, 35], [30, 18]]),
  blackSea: sea(box([40.2, 47.4], [26.5, 42])),

  newfoundland: sea([[45, -58], [50, -67], [60, -66], [60, -58], [45, -44], [42.5, -50]]),
  /** The Gulf of Maine, the Scotian Shelf and the southern Gulf of St Lawrence. */
  maineAndMaritimes: sea([[40.8, -72], [48.6, -71.5], [50.5, -67], [47, -58], [43, -58], [40, -67]]),
  midAtlanticBight: sea([[35.2, -77.5], [39.7, -77.5], [42, -74], [42, -69], [35.2, -72]]),
  carolinasToFlorida: sea([[24, -82], [31.5, -82], [37.9, -77.3], [37.9, -73], [27, -79], [24, -79.5]]),
  gulfOfMexico: sea(box([19, 31], [-98.5, -80.8])),
  californiaAndOregon: sea(box([33, 44], [-126, -117.5])),

  southAfrica: sea(box([-36, -25], [14, 35])),
  southernAustralia: sea(box([-41, -24], [112, 155])),
  brazilToArgentina: sea(box([-40, -20], [-63, -39])),
};
