import { bead } from './engraving';
import { skirt, whipping } from './fibres';
import { bentHook, hookEye } from './hooks';
import { BLACK, BLACK_NICKEL, type Wash } from './palette';
import { faded, placed } from './svg';
import { wire } from './wire';

/** The bent-up eye of a jig hook, standing out of a head at the origin. */
export function jigEye(degrees: number, reach: number, gauge = 8): string {
  const leg = wire(`M0 0H${reach - 14}`, gauge, BLACK_NICKEL);
  return placed([0, 0], degrees, leg, hookEye([reach, 0], { gauge }));
}

export function ballHead(radius: number, colour = '#AEB9C2'): string {
  return jigEye(-90, radius + 20) + bead([0, 0], radius, colour);
}

/** A skirt that flares back from its collar at the origin. */
export function collaredSkirt(
  length: number,
  flare: number,
  wash: Wash,
  barColour?: string,
): string {
  const edge = (hand: number) =>
    `M0 ${hand * 18}C${length * 0.14} ${hand * flare * 0.8} ${length * 0.5} ${hand * flare} ${length} ${hand * flare + 26}`;
  const bunch = { upper: edge(-1), lower: edge(1), wash, count: Math.round(flare * 0.42) };
  return skirt(bunch, barColour) + whipping('M-14 0H20', [26, 26], BLACK);
}

/** A wide-gape worm hook: its eye is at the origin and its point lies level with its neck. */
export function offsetHook(length: number, depth: number, pointY: number): string {
  const belly = `C${length * 0.45} ${depth * 0.8} ${length * 0.62} ${depth} ${length * 0.78} ${depth}`;
  const bend = `C${length * 1.04} ${depth} ${length * 1.08} ${pointY} ${length * 0.92} ${pointY}`;
  const path = `M14 0H46q12 0 12 12V30q0 12 14 17${belly}${bend}L${length * 0.66} ${pointY + 2}`;
  return bentHook(path, { gauge: 8 }) + hookEye([0, 0], { gauge: 8 });
}

/** Soft plastic over its hook, which shows faintly through. */
export function threaded(hook: string, ...body: string[]): string {
  return hook + body.join('') + faded(0.2, hook);
}
