import type { Instant } from './measures';
import type { RegionId } from './region';

/** One value an hour. `null` is a missing reading. */
export type Series = (number | null)[];

/** Readings from `start`, some weeks back, to ten whole local days ahead. Series are equally long. */
export interface HourlyWeather {
  start: Instant;
  airTempC: Series;
  /** At sea level. */
  pressureHpa: Series;
  windMs: Series;
  gustMs: Series;
  windDirDeg: Series;
  cloudPct: Series;
  /** What fell in the hour before the stamp. */
  rainMm: Series;
  /** WMO present-weather code. */
  weatherCode: Series;
  /** Marine places only. */
  seaTempC?: Series;
  /** Significant wave height, marine places only. */
  waveM?: Series;
}

export interface Weather {
  /** When the weather server gave these readings, however long they were cached since. */
  fetchedAt: Instant;
  /** Shown wherever the readings are. */
  credit: { name: string; url: string | null };
  /** Made-up weather, as a development server gives. The app labels it. */
  sample: boolean;
  hourly: HourlyWeather;
}

/** Daily values averaged over past years. Each series splits the year into equal periods. */
export interface SeasonalMeans extends Pick<Weather, 'credit' | 'sample'> {
  firstYear: number;
  lastYear: number;
  meanC: Series;
  highC: Series;
  lowC: Series;
  rainMm: Series;
  cloudPct: Series;
  meanWindMs: Series;
  /** Marine places only. It covers fewer years, because the marine archive is short. */
  seaTempC?: Series;
}

export interface TideStation {
  id: string;
  name: string;
  distanceKm: number;
  /** What heights are measured from, such as LAT. */
  datum: string;
  credit: string;
}

export interface TideTurn {
  at: Instant;
  levelM: number;
  type: 'high' | 'low';
}

/** Predicted from harmonic constants, so without wind or surge. */
export interface Tide {
  station: TideStation;
  start: Instant;
  stepMinutes: number;
  levelsM: number[];
  turns: TideTurn[];
}

/** The reply of `GET /forecast`: readings only, since the phone does the scoring. */
export interface Forecast {
  weather?: Weather;
  /** Why there is no weather. */
  weatherGap?: 'no-server' | 'unavailable';
  /** Absent if the weather server has no archive. */
  seasonal?: SeasonalMeans;
  tide?: Tide;
  /** Why a marine place has no tide. */
  tideGap?: 'no-station' | 'too-small' | 'removed';
  /** Set on the phone if the readings are those of a nearby region and not of the spot itself. */
  fallbackRegionId?: RegionId;
}
