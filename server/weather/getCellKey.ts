import type { Position } from '@/types/measures';

import type { WeatherSource } from './askWeatherServer';

/** The key includes the address, so that one server's readings never get another's credit. */
export function getCellKey(source: WeatherSource, cell: Position): string {
  return `${cell.lat},${cell.lon} ${source.sample ? 'sample' : source.urls.forecast}`;
}
