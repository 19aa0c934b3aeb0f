import { z } from 'zod';

import type { Series } from '@/types/forecast';
import type { Instant } from '@/types/measures';
import { roundTo } from '@/utils/maths';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/utils/time';

import type { Variable } from './variables';
import { WeatherFault } from './WeatherFault';

const STEP_MS = { hourly: HOUR_MS, daily: DAY_MS };
export type Step = keyof typeof STEP_MS;

/** Equally long series in metric units, one value a step from `start`. */
export type Readings<Field extends string> = { start: Instant } & Record<Field, Series>;

const columns = z.record(z.string(), z.array(z.unknown())).optional();
const units = z.record(z.string(), z.string()).default({});
const replySchema = z.object({
  reason: z.string().optional(),
  utc_offset_seconds: z.number().default(0),
  hourly: columns,
  hourly_units: units,
  daily: columns,
  daily_units: units,
});

/** ISO times carry no offset, and one offset holds for a whole reply, across clock changes too. */
function instantOf(time: unknown, offsetSeconds: number): Instant {
  if (typeof time === 'number') return time * SECOND_MS;
  const iso = String(time);
  return Date.parse(iso.includes('T') ? `${iso}Z` : iso) - offsetSeconds * SECOND_MS;
}

function toMetric(values: unknown[], unit: string | undefined, variable: Variable): Series {
  const convert = variable.fromUnit[unit ?? ''];
  const [low, high] = variable.possible;
  return values.map((value) => {
    if (typeof value !== 'number') return null;
    if (!convert) throw new WeatherFault('unknown-unit', `${variable.names[0]} came in ${unit}.`);
    const reading = roundTo(convert(value), variable.decimals);
    return reading >= low && reading <= high ? reading : null;
  });
}

/** Reads a reply of the Open-Meteo protocol, or throws a `WeatherFault` that says why not. */
export function readReply<Field extends string>(
  json: unknown,
  step: Step,
  variables: Record<Field, Variable>,
): Readings<Field> {
  const reply = replySchema.safeParse(json).data;
  if (!reply) throw new WeatherFault('garbled', 'The reply does not follow the protocol.');
  if (reply.reason) throw new WeatherFault('refused', reply.reason);

  const block = reply[step] ?? {};
  const times = (block.time ?? []).map((time) => instantOf(time, reply.utc_offset_seconds));
  const [start] = times;
  if (start === undefined)
    throw new WeatherFault('no-readings', `The reply has no ${step} readings.`);
  if (times.some((time, index) => time !== start + index * STEP_MS[step])) {
    throw new WeatherFault('uneven-times', `The times of the reply are not ${step}.`);
  }

  const series = Object.entries<Variable>(variables).map(([field, variable]) => {
    const name = variable.names.find((known) => known in block) ?? variable.names[0];
    const values = block[name] ?? times.map(() => null);
    if (values.length !== times.length) {
      throw new WeatherFault('garbled', `${name} has not one value for each time.`);
    }
    return [field, toMetric(values, reply[`${step}_units`][name], variable)];
  });
  return { start, ...Object.fromEntries(series) };
}
