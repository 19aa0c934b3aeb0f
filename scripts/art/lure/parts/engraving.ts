import { clamp } from '@/utils/maths';

import { clipped, filled, stroked } from '../../fish/engine/burin';
import { colourAlong } from '../../fish/engine/colour';
import { travel, valueAlong } from '../../fish/engine/trace';
import { INK } from '../../ink/drawing';
import { shares, type Point } from '../../ink/geometry';
import { WHITE, type Wash } from './palette';
import { ball, crowded, patch, ribbon, type Surface } from './surface';
import { ellipse } from './svg';

/** The share of the paper that ink covers at a place on a surface. */
export type Tone = (along: number, across: number) => number;

/** Paint or linework that follows a surface. */
export type Marking = (surface: Surface) => string;

export interface Finish {
  wash: Wash;
  tone?: Tone;
  /** Goes under the engraved lines. */
  paint?: Marking[];
  /** Goes over them. */
  detail?: Marking[];
  edgeWidth?: number;
}

const LINE_PITCH = 5.6;

/** A tone that changes only from back to belly. */
export function graded(...tones: number[]): Tone {
  return (_, across) => valueAlong(tones, across);
}

const ROUNDED = graded(0.62, 0.4, 0.22, 0.12, 0.09, 0.08, 0.08, 0.11, 0.19, 0.34);
export const SOFT = graded(0.4, 0.14, 0.03, 0.06, 0.12, 0.21, 0.36, 0.3);
export const FLAT = graded(0.2, 0.1, 0.08, 0.12, 0.22);

const REFLECTION = [0.5, 0.2, 0.03, 0, 0.03, 0.1, 0.3, 0.74, 0.42, 0.1, 0.14, 0.5];

/** Bright metal mirrors a dark horizon, which wanders with the curve of the blade. */
export const POLISHED: Tone = (along, across) =>
  valueAlong(REFLECTION, across + 0.13 * Math.sin(along * 6.4 + 0.2) * Math.sin(across * Math.PI)) +
  0.3 * (2 * along - 1) ** 8;

function washed(surface: Surface, wash: Wash): string {
  const count = wash.length === 1 ? 1 : Math.ceil(surface.width / 4);
  const bands = shares(count).map((across) =>
    filled(
      patch(surface, [0, 1], [across - 1 / count, across + 1 / count]),
      colourAlong(wash, across),
    ),
  );
  return filled(surface.outline, colourAlong(wash, 0.5)) + bands.join('');
}

function lengthwiseLines({ at, length, width }: Surface, tone: Tone): string {
  const count = Math.max(4, Math.round(width / LINE_PITCH));
  const stations = crowded(Math.round(clamp(length / 6, 36, 150)));
  return shares(count)
    .map((across) =>
      ribbon(stations, (along, hand) =>
        at(along, across + (hand * clamp(tone(along, across))) / (2 * count)),
      ),
    )
    .join('');
}

/** A second, slanting cut that only bites in the shadows. */
function crossHatching({ at, length, width }: Surface, tone: Tone): string {
  const count = Math.ceil(length / LINE_PITCH / 1.25);
  return shares(count)
    .map((station) =>
      ribbon(shares(24), (across, hand) => {
        const along = station + (0.25 * Math.sin(across * Math.PI) * width) / length;
        const bite = clamp((tone(clamp(along), across) - 0.18) * 0.7, 0, 0.3);
        return at(clamp(along + (hand * bite) / (2 * count)), across);
      }),
    )
    .join('');
}

export function engraved(surface: Surface, finish: Finish): string {
  const { wash, tone = ROUNDED, paint = [], detail = [], edgeWidth = 3 } = finish;
  const layers = [
    washed(surface, wash),
    ...paint.map((marking) => marking(surface)),
    filled(lengthwiseLines(surface, tone), INK),
    filled(crossHatching(surface, tone), INK),
    ...detail.map((marking) => marking(surface)),
  ];
  return clipped(surface.outline, layers.join('')) + stroked(surface.outline, edgeWidth);
}

export function bead(centre: Point, radius: number, colour: string): string {
  const glint = ellipse(travel(centre, -125, radius * 0.48), radius * 0.17);
  const finish: Finish = {
    wash: [WHITE, colour, colour, colour],
    tone: graded(0, 0, 0.05, 0.16, 0.38, 0.26),
    edgeWidth: clamp(radius / 7, 1.6, 3),
  };
  return engraved(ball(centre, radius), finish) + filled(glint, WHITE);
}

/** Draws `pieces` with one outline around their union. */
export function drawSeamlessBody(...pieces: [Surface, Finish][]): string {
  return [
    ...pieces.map(([surface]) => stroked(surface.outline, 5.4)),
    ...pieces.map(([surface, finish]) => engraved(surface, { ...finish, edgeWidth: 0 })),
  ].join('');
}
