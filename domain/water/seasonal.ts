import type { Instant, Position } from '@/types/measures';
import type { WaterKind } from '@/types/water';
import { DAY_MS, YEAR_MS } from '@/utils/time';

import { AIR_LAG } from './airLag';
import { LAND_CLIMATE, SEA_CLIMATE, type ClimatePoint } from './climatePoints';

const RADIANS_PER_DEG = Math.PI / 180;
/** The northern air is warmest about 21 July. */
const WARMEST_AIR = Date.UTC(2000, 6, 21);
/** This far from every known point, latitude alone counts for as much as the nearest. */
const REACH_DEG = 15;

interface YearlyWave {
  meanC: number;
  swingC: number;
}

/** Makes a reader of the yearly wave: that of the latitude, corrected by the known points nearby. */
function climate(points: readonly ClimatePoint[], ofLatitude: (lat: number) => YearlyWave) {
  const corrections = points.map(([lat, lon, coldestC, warmestC]) => {
    const plain = ofLatitude(Math.abs(lat));
    const meanC = (warmestC + coldestC) / 2 - plain.meanC;
    return { lat, lon, meanC, swingC: (warmestC - coldestC) / 2 - plain.swingC };
  });
  return ({ lat, lon }: Position): YearlyWave => {
    const lonScale = Math.cos(lat * RADIANS_PER_DEG);
    const total = { weight: REACH_DEG ** -4, meanC: 0, swingC: 0 };
    for (const point of corrections) {
      const eastDeg = (((point.lon - lon + 540) % 360) - 180) * lonScale;
      const weight = (1 + eastDeg ** 2 + (point.lat - lat) ** 2) ** -2;
      total.weight += weight;
      total.meanC += weight * point.meanC;
      total.swingC += weight * point.swingC;
    }
    const plain = ofLatitude(Math.abs(lat));
    return {
      meanC: plain.meanC + total.meanC / total.weight,
      swingC: plain.swingC + total.swingC / total.weight,
    };
  };
}

const airClimate = climate(LAND_CLIMATE, (lat) => ({
  meanC: 27 - 0.0065 * lat ** 2,
  swingC: 0.2 * lat,
}));
const seaClimate = climate(SEA_CLIMATE, (lat) => ({
  meanC: 30 * Math.cos(lat * RADIANS_PER_DEG) ** 2 - 2,
  swingC: 4 * Math.sin(2 * lat * RADIANS_PER_DEG),
}));

const WATERS = {
  lake: { ...AIR_LAG.lake, waveAt: airClimate, freezesAtC: 0 },
  river: { ...AIR_LAG.river, waveAt: airClimate, freezesAtC: 0 },
  coast: { lagDays: 24, warmerByC: 0, waveAt: seaClimate, freezesAtC: -1 },
  'open-sea': { lagDays: 32, warmerByC: 0, waveAt: seaClimate, freezesAtC: -1 },
};

/** Reads the usual surface temperature for the time of year. It knows no altitude or lake size. */
export function seasonalWater(place: Position & { water: WaterKind }): (at: Instant) => number {
  const { lagDays, warmerByC, waveAt, freezesAtC } = WATERS[place.water];
  const { meanC, swingC } = waveAt(place);
  const warmest = WARMEST_AIR + lagDays * DAY_MS + (place.lat < 0 ? YEAR_MS / 2 : 0);
  return (at) => {
    const warmth = Math.cos((2 * Math.PI * (at - warmest)) / YEAR_MS);
    return Math.max(freezesAtC, meanC + warmerByC + swingC * warmth);
  };
}
