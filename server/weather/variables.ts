import type { Span } from '@/types/measures';

interface Quantity {
  /** From each unit that the protocol may name, to the metric one. */
  fromUnit: Record<string, (value: number) => number>;
  /** A little beyond the records measured on Earth. Anything outside is a missing reading. */
  possible: Span;
  decimals: number;
}

export interface Variable extends Quantity {
  /** The name to ask for, then any that older servers answer with. */
  names: [string, ...string[]];
}

const times = (factor: number) => (value: number) => value * factor;
const same = times(1);

const temperature: Quantity = {
  fromUnit: { '°C': same, '°F': (value) => (value - 32) / 1.8 },
  possible: [-90, 60],
  decimals: 1,
};
const speed: Quantity = {
  fromUnit: { 'm/s': same, 'km/h': times(1 / 3.6), 'mp/h': times(0.44704), kn: times(1852 / 3600) },
  possible: [0, 115],
  decimals: 1,
};

/** The hourly variables of `/v1/forecast`, which `/v1/archive` has too. */
export const AIR_VARIABLES = {
  airTempC: { names: ['temperature_2m'], ...temperature },
  pressureHpa: {
    names: ['pressure_msl'],
    fromUnit: { hPa: same },
    possible: [860, 1090],
    decimals: 1,
  },
  windMs: { names: ['wind_speed_10m', 'windspeed_10m'], ...speed },
  gustMs: { names: ['wind_gusts_10m', 'windgusts_10m'], ...speed },
  windDirDeg: {
    names: ['wind_direction_10m', 'winddirection_10m'],
    fromUnit: { '°': same },
    possible: [0, 360],
    decimals: 0,
  },
  cloudPct: {
    names: ['cloud_cover', 'cloudcover'],
    fromUnit: { '%': same },
    possible: [0, 100],
    decimals: 0,
  },
  rainMm: {
    names: ['precipitation'],
    fromUnit: { mm: same, inch: times(25.4) },
    possible: [0, 410],
    decimals: 1,
  },
  weatherCode: {
    names: ['weather_code', 'weathercode'],
    fromUnit: { 'wmo code': same },
    possible: [0, 99],
    decimals: 0,
  },
} satisfies Record<string, Variable>;

/** The daily variables of `/v1/archive`. */
export const ARCHIVE_VARIABLES = {
  meanC: { ...AIR_VARIABLES.airTempC, names: ['temperature_2m_mean'] },
  highC: { ...AIR_VARIABLES.airTempC, names: ['temperature_2m_max'] },
  lowC: { ...AIR_VARIABLES.airTempC, names: ['temperature_2m_min'] },
  rainMm: { ...AIR_VARIABLES.rainMm, names: ['precipitation_sum'], possible: [0, 1900] },
  cloudPct: { ...AIR_VARIABLES.cloudPct, names: ['cloud_cover_mean', 'cloudcover_mean'] },
  meanWindMs: { ...AIR_VARIABLES.windMs, names: ['wind_speed_10m_mean', 'windspeed_10m_mean'] },
} satisfies Record<string, Variable>;

/** The hourly variables of `/v1/marine`. */
export const SEA_VARIABLES = {
  seaTempC: { names: ['sea_surface_temperature'], ...temperature, possible: [-3, 40] },
  waveM: {
    names: ['wave_height'],
    fromUnit: { m: same, ft: times(0.3048) },
    possible: [0, 25],
    decimals: 2,
  },
} satisfies Record<string, Variable>;
