import type { UnitSystem } from '@/types/measures';

/** Each unit's size in the first unit of its dimension. */
export const UNITS = {
  m: { dimension: 'length', size: 1 },
  mm: { dimension: 'length', size: 0.001 },
  cm: { dimension: 'length', size: 0.01 },
  km: { dimension: 'length', size: 1000 },
  in: { dimension: 'length', size: 0.0254 },
  ft: { dimension: 'length', size: 0.3048 },
  mi: { dimension: 'length', size: 1609.344 },
  kg: { dimension: 'weight', size: 1 },
  g: { dimension: 'weight', size: 0.001 },
  lb: { dimension: 'weight', size: 0.45359237 },
  oz: { dimension: 'weight', size: 0.45359237 / 16 },
  'm/s': { dimension: 'speed', size: 1 },
  'km/h': { dimension: 'speed', size: 1 / 3.6 },
  mph: { dimension: 'speed', size: 0.44704 },
  kn: { dimension: 'speed', size: 1852 / 3600 },
  hPa: { dimension: 'pressure', size: 1 },
  inHg: { dimension: 'pressure', size: 33.8639 },
  '°C': { dimension: 'temperature', size: 1 },
  '°F': { dimension: 'temperature', size: 5 / 9 },
} as const;
export type Unit = keyof typeof UNITS;

const zeroOf = (unit: Unit) => (unit === '°F' ? 32 : 0);

export function convert(value: number, from: Unit, to: Unit): number {
  if (from === to) return value;
  return ((value - zeroOf(from)) * UNITS[from].size) / UNITS[to].size + zeroOf(to);
}

export interface Display {
  unit: Unit;
  decimals: number;
  /** Keeps trailing zeros, as in a line of 0.20 mm. */
  padded?: boolean;
  /** Used for values under this, in `unit`. The next display takes over from there. */
  below?: number;
}

type Displays = readonly [Display, ...Display[]];
const quantity = (stored: Unit, metric: Displays, imperial: Displays) => ({
  stored,
  metric,
  imperial,
});
const shown = (unit: Unit, decimals: number, below?: number): Display => ({
  unit,
  decimals,
  below,
});
const padded = (unit: Unit, decimals: number): Display => ({ unit, decimals, padded: true });

/** Everything the app measures, named with the unit that it is stored in. */
export const QUANTITIES = {
  /** Fish, lures and baits. */
  lengthCm: quantity('cm', [shown('cm', 1)], [shown('in', 1)]),
  /** Typical lengths of a species, where a decimal would be false precision. */
  roundedLengthCm: quantity('cm', [shown('cm', 0)], [shown('in', 0)]),
  /** Leaders and the parts of a rig. */
  tackleCm: quantity(
    'cm',
    [shown('cm', 1, 100.5), shown('m', 1)],
    [shown('in', 1, 3), shown('in', 0, 40), shown('ft', 1, 6), shown('ft', 0)],
  ),
  rodM: quantity('m', [shown('m', 2)], [shown('ft', 1)]),
  depthM: quantity('m', [shown('m', 1)], [shown('ft', 1, 3), shown('ft', 0)]),
  /** Waves and tide. */
  heightM: quantity('m', [padded('m', 1)], [padded('ft', 1)]),
  distanceKm: quantity(
    'km',
    [shown('m', 0, 995), shown('km', 1, 10), shown('km', 0)],
    [shown('ft', 0, 1000), shown('mi', 1, 10), shown('mi', 0)],
  ),
  lineMm: quantity('mm', [padded('mm', 2)], [padded('in', 3)]),
  /** Baits, insects and rain. */
  smallMm: quantity('mm', [shown('mm', 1)], [shown('in', 2)]),
  fishKg: quantity('kg', [shown('g', 0, 999.5), shown('kg', 2)], [shown('lb', 2)]),
  tackleG: quantity(
    'g',
    [shown('g', 2, 1), shown('g', 1)],
    [shown('oz', 2, 1), shown('oz', 1, 4), shown('oz', 0)],
  ),
  strengthKg: quantity('kg', [shown('kg', 1)], [shown('lb', 1, 3), shown('lb', 0)]),
  tempC: quantity('°C', [shown('°C', 0)], [shown('°F', 0)]),
  windMs: quantity('m/s', [shown('m/s', 0)], [shown('mph', 0)]),
  /** Trolling and drifting. */
  speedKmh: quantity('km/h', [shown('km/h', 1)], [shown('mph', 1)]),
  pressureHpa: quantity('hPa', [shown('hPa', 0)], [padded('inHg', 2)]),
  pressureChangeHpa: quantity('hPa', [padded('hPa', 1)], [padded('inHg', 2)]),
};
export type Quantity = keyof typeof QUANTITIES;

export function displayFor(name: Quantity, system: UnitSystem, value: number): Display {
  const { stored, [system]: displays } = QUANTITIES[name];
  const fits = ({ unit, below = Infinity }: Display) =>
    Math.abs(convert(value, stored, unit)) < below;
  return displays.find(fits) ?? displays[0];
}

/** The unit that a form field takes when none is typed. */
export function entryUnit(name: Quantity, system: UnitSystem): Unit {
  return system === 'metric' ? QUANTITIES[name].stored : QUANTITIES[name].imperial[0].unit;
}
