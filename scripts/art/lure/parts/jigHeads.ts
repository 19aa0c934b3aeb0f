import { drawSkirt } from './bunches';
import { bead, engraved, SOFT } from './engraving';
import { eyeRadius, hookEye } from './hooks';
import { BLACK, BLACK_NICKEL, type Wash } from './palette';
import { tube } from './surface';
import { placed } from './svg';
import { wire } from './wire';

/** The bent-up eye of a jig hook, standing out of a head at the origin. */
export function drawJigEye(degrees: number, reach: number, gauge = 8): string {
  const leg = wire(`M0 0H${reach - eyeRadius(gauge) - 2}`, gauge, BLACK_NICKEL);
  return placed([0, 0], degrees, leg, hookEye([reach, 0], { gauge }));
}

export function drawBallHead(radius: number, colour = '#AEB9C2'): string {
  return drawJigEye(-90, radius + 20) + bead([0, 0], radius, colour);
}

/** A skirt that flares back from its collar at the origin. */
export function drawCollaredSkirt(
  length: number,
  flare: number,
  wash: Wash,
  barColour?: string,
): string {
  const layer = (reach: number, spread: number, count: number) => {
    const edge = (hand: number) =>
      `M0 ${hand * 18}C${reach * 0.1} ${hand * spread * 0.85} ${reach * 0.5} ${hand * spread} ${reach} ${hand * spread + 26}`;
    return drawSkirt({ upper: edge(-1), lower: edge(1), wash, count }, barColour);
  };
  return [
    layer(length, flare * 0.7, Math.round(flare * 0.24)),
    layer(length * 0.82, flare * 1.12, Math.round(flare * 0.17)),
    engraved(tube('M-24 0H16', [22, 27, 27, 23], 'cut'), {
      wash: [BLACK, '#778092', BLACK],
      tone: SOFT,
    }),
  ].join('');
}
