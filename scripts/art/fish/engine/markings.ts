import { lerp, smoothStep } from '@/utils/maths';
import { seededRandom } from '@/utils/seededRandom';

import { INK } from '../../ink/drawing';
import type { Point } from '../../ink/geometry';
import { filled, swell } from './burin';
import { tint, type Field, type Surface } from './surface';
import { follow, travel, type Trace } from './trace';

/** Paints a pattern on a body or a fin. */
export type Marking = (surface: Surface) => string;

export type Range = readonly [from: number, to: number];

/** Part of a surface. A range that is left out covers all of it. */
export interface Zone {
  along?: Range;
  across?: Range;
}

export interface Paint {
  /** Ink when left out. */
  colour?: string;
  opacity?: number;
}

export const WHOLE: Range = [0, 1];

function inRange([from, to]: Range, value: number, feather: number): number {
  const entered = from <= 0 ? 1 : smoothStep(from - feather, from + feather, value);
  return entered * (to >= 1 ? 1 : smoothStep(to + feather, to - feather, value));
}

function zoneField(zone: Zone, feather: number): Field {
  return (along, across) =>
    inRange(zone.along ?? WHOLE, along, feather) * inRange(zone.across ?? WHOLE, across, feather);
}

/** Noise from about -1 to 1. Waves of like length interfere into the mazes seen on skin. */
function ripples(wavelength: number, seed: number): (x: number, y: number) => number {
  const random = seededRandom(seed);
  const waves = Array.from({ length: 12 }, (_, index) => ({
    step: travel([0, 0], (index + random()) * 15, lerp(4.6, 8, random()) / wavelength),
    phase: random() * 2 * Math.PI,
  }));
  return (x, y) =>
    waves.reduce((sum, { step, phase }) => sum + Math.sin(x * step[0] + y * step[1] + phase), 0) /
    4;
}

function tinted({ colour = INK, opacity = 0.8 }: Paint, field: Field): Marking {
  return (surface) => filled(tint(surface, field), colour, opacity);
}

/** Colours a zone: a flank stripe, a flush, a fin's dark margin or its white leading edge. */
export function band(look: Zone & Paint & { feather?: number; ragged?: number }): Marking {
  const { feather = 0.04, ragged = 0 } = look;
  const [zone, noise] = [zoneField(look, feather), ripples(44, 3)];
  return tinted(look, (along, across, point) =>
    zone(along, across + (ragged && ragged * noise(...point)), point),
  );
}

/** Thin lines that follow the body, as on a striped bass. `at` and `width` are shares of depth. */
export function stripes(
  look: Paint & { along: Range; at: readonly number[]; width: number },
): Marking {
  const noise = ripples(16, 4);
  return tinted(look, (along, across, point) => {
    const gap = Math.min(...look.at.map((centre) => Math.abs(across - centre))) / look.width;
    return smoothStep(0.7, 0.3, gap + 0.15 * noise(...point)) * inRange(look.along, along, 0.015);
  });
}

interface Bars extends Paint {
  /** The x of each bar at the body's axis. */
  at: readonly number[];
  /** At the top and at the bottom. */
  widths: Range;
  across: Range;
  /** The shift in x for each unit down. */
  slant?: number;
  ragged?: number;
  /** How far each bar swings from side to side, as on a mackerel. */
  wave?: number;
}

export function bars(look: Bars): Marking {
  const { at, widths, across: reach, slant = 0, ragged = 4, wave = 0 } = look;
  const [coarse, fine] = [ripples(70, 5), ripples(18, 6)];
  return tinted(look, (_, across, [x, y]) => {
    const half = lerp(...widths, smoothStep(...reach, across)) / 2;
    const swing = wave * Math.sin(across * 21 + x / 70);
    const wandering = x - slant * y + swing + ragged * (coarse(x, y) + 0.5 * fine(x, y));
    const gap = Math.min(...at.map((centre) => Math.abs(wandering - centre)));
    return smoothStep(half * 1.3 + 1, half * 0.6 - 1, gap) * inRange(reach, across, 0.07);
  });
}

/** One oval mark. `softness` runs from 0, crisp, to 1, a haze. */
export function blotch(look: Paint & { at: Point; radii: Point; softness?: number }): Marking {
  const { at, radii, softness = 0.3 } = look;
  const noise = ripples(Math.min(...radii) * 2, 8);
  return tinted(look, (_along, _across, [x, y]) => {
    const reach = Math.hypot((x - at[0]) / radii[0], (y - at[1]) / radii[1]);
    return reach > 2.2 ? 0 : smoothStep(1.02 + softness, 1 - softness, reach + 0.06 * noise(x, y));
  });
}

interface Pattern extends Zone, Paint {
  /** From one mark to the next. */
  size: number;
  /** Roughly the share of the zone that is coloured. */
  cover: number;
  /** Above 1 the marks lie along the body; below 1 they stand upright. */
  stretch?: number;
}

function patterned(look: Pattern, amountOf: (noise: number) => number): Marking {
  const { size, stretch = 1 } = look;
  const [coarse, fine] = [ripples(size, size), ripples(size / 2.6, size + 1)];
  const zone = zoneField(look, 0.06);
  return tinted(look, (along, across, point) => {
    const inside = zone(along, across, point);
    const [x, y] = [point[0] / stretch, point[1]];
    return inside && inside * amountOf(coarse(x, y) + 0.28 * fine(x, y));
  });
}

/** Irregular clouds, as on a burbot. */
export function marbling(look: Pattern): Marking {
  const level = lerp(0.9, -0.9, look.cover);
  return patterned(look, (noise) => smoothStep(level - 0.2, level + 0.2, noise));
}

/** Winding lines, as on the back of a brook trout. */
export function wormTracks(look: Pattern): Marking {
  return patterned(look, (noise) => smoothStep(look.cover, look.cover * 0.55, Math.abs(noise)));
}

/** Single brush strokes, such as the lines that fan out from a smallmouth's eye. */
export function streaks(look: Paint & { traces: readonly Trace[]; width: number }): Marking {
  const widths = [0.4, 1, 0.9, 0.2].map((share) => share * look.width);
  const path = look.traces.map((trace) => swell(follow(trace), widths)).join('');
  return () => filled(path, look.colour, look.opacity ?? 0.7);
}

export function paintMarkings(surface: Surface, markings: readonly Marking[] = []): string {
  return markings.map((marking) => marking(surface)).join('');
}
