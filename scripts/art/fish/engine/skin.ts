import { lerp, smoothStep } from '@/utils/maths';

import { polyline, shares } from '../../ink/geometry';
import { areaBetween, clipped, filled, groupLayer, masked, swell } from './burin';
import { paintMarkings, type Marking } from './markings';
import { hatch, lineAlong, wash, type Field, type Surface } from './surface';

export interface Skin {
  /** Colours at even steps from back to belly. */
  wash: readonly string[];
  /** How much of the flank is ink: about 0.1 for a silver fish and 0.4 for a dark one. */
  shade: number;
  /** Colour that lies under the engraved lines. */
  flushes?: readonly Marking[];
  /** Patterns that lie over them. */
  markings?: readonly Marking[];
}

export function bump(centre: number, spread: number, value: number): number {
  return Math.exp(-(((value - centre) / spread) ** 2));
}

/** A dark back, a gleam on the shoulder, and a pale belly that turns into shadow. */
export function countershading(shade: number): Field {
  return (along, across) => {
    const pigment =
      lerp(0.72, shade, smoothStep(-0.06, 0.34, across)) * smoothStep(0.92, 0.5, across);
    const gleam = 0.35 * bump(0.24, 0.06, across) * bump(0.45, 0.35, along);
    return pigment * (1 - gleam) + 0.035 + 0.24 * smoothStep(0.8, 1.03, across);
  };
}

/** `relief` is art that lies on the skin and ends at its edge, such as scales. */
export function drawSkin(surface: Surface, skin: Skin, tone: Field, relief = ''): string {
  const [upper, lower] = [lineAlong(surface, 0, 300), lineAlong(surface, 1, 300)];
  const layers = [
    groupLayer('skin', wash(surface, skin.wash) + paintMarkings(surface, skin.flushes)),
    groupLayer('hatching', filled(hatch(surface, tone))),
    groupLayer('markings', paintMarkings(surface, skin.markings)),
    relief,
  ];
  return (
    clipped(areaBetween(upper, lower), layers.join('')) +
    groupLayer('outline', filled(swell(upper, [2, 2.4, 2.4, 1.8]))) +
    groupLayer('outline', filled(swell(lower, [2, 2.8, 3.2, 1.8])))
  );
}

/** Fades a body out on a curve at its far end, so that the tail grows out of it. */
export function meltIntoTail(surface: Surface, art: string): string {
  const steps = 10;
  const veils = shares(steps).map((share, step) => {
    const edge = shares(12).map((across) =>
      surface(lerp(0.976, 0.999, share) - 0.075 * (across - 0.5) ** 2, lerp(-0.1, 1.1, across)),
    );
    const behind = polyline([...edge, surface(1.03, 1.3), surface(1.03, -0.3)]);
    return filled(behind, '#000000', 1 / (steps + 1 - step));
  });
  return masked(filled('M-999-999H2999V999H-999Z', '#FFFFFF') + veils.join(''), art);
}
