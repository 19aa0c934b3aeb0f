// Estimated against measured water temperature, as root mean square errors.
import { waterFromAir } from '@/domain/water/airLag';
import { seasonalWater } from '@/domain/water/seasonal';
import { mean } from '@/utils/maths';

import { numberIn, readTable } from '../../readTable';
import type { Check } from '../main';

/** `lagErrorC` is what the lag reaches with years of air temperatures, plus 0.2 for having a month. */
const WATERS = [
  { file: 'lake-langtjern-no', lat: 60.37, lon: 9.73, water: 'lake', lagErrorC: 2.5 },
  { file: 'lake-feeagh-ie', lat: 53.94, lon: -9.58, water: 'lake', lagErrorC: 1.5 },
  { file: 'river-mentue-ch', lat: 46.78, lon: 6.72, water: 'river', lagErrorC: 1.6 },
  { file: 'river-dischmabach-ch', lat: 46.78, lon: 9.88, water: 'river', lagErrorC: 3.1 },
] as const;
/** As far back as a forecast's air temperatures go. */
const PAST_DAYS = 30;

function errorC(pairs: (readonly [estimated: number | null, measured: number | null])[]): number {
  const squares = pairs.flatMap(([a, b]) => (a === null || b === null ? [] : (a - b) ** 2));
  return Math.sqrt(mean(squares));
}

export const check: Check = (dataFolder) => {
  const inland = WATERS.flatMap(({ file, lagErrorC, ...place }) => {
    const rows = readTable(dataFolder, 'water', `${file}.csv`);
    const hourlyAirC = rows.flatMap((row) => Array.from({ length: 24 }, () => numberIn(row.air_c)));
    const lagged = rows.slice(PAST_DAYS).map((row, day) => {
      const known = hourlyAirC.slice(24 * day, 24 * (day + PAST_DAYS + 1));
      return [waterFromAir(known, place.water).at(-12) ?? null, numberIn(row.water_c)] as const;
    });
    const seasonalAt = seasonalWater(place);
    const seasonal = rows.map(
      (row) => [seasonalAt(Date.parse(`${row.date}T12:00Z`)), numberIn(row.water_c)] as const,
    );
    return [
      { name: `${file}, from lagged air`, value: errorC(lagged), unit: '°C', atMost: lagErrorC },
      { name: `${file}, seasonal`, value: errorC(seasonal), unit: '°C' },
    ];
  });

  const atSea = readTable(dataFolder, 'science/creel/california-ccfrp-2007-2021.csv').map((row) => {
    const seasonalAt = seasonalWater({
      lat: Number(row.lat),
      lon: Number(row.lon),
      water: 'coast',
    });
    return [seasonalAt(Date.parse(row.start_utc ?? '')), numberIn(row.surface_c)] as const;
  });
  return [...inland, { name: 'California coast, seasonal', value: errorC(atSea), unit: '°C' }];
};
