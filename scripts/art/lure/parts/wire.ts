import { clipped, stroked } from '../../fish/engine/burin';
import { travel } from '../../fish/engine/trace';
import { INK } from '../../ink/drawing';
import { polyline, shares, type Point } from '../../ink/geometry';
import { beside, curve } from './curve';
import { engraved, POLISHED } from './engraving';
import { ribs } from './markings';
import { SILVER, STEEL, type Metal } from './palette';
import { tube } from './surface';
import { ellipse, placed } from './svg';

export function wire(path: string, gauge = 4.5, [shade, light]: Metal = STEEL): string {
  const shine = placed([-gauge * 0.1, -gauge * 0.18], 0, stroked(path, gauge * 0.42, light));
  return stroked(path, gauge + 3.2) + stroked(path, gauge, shade) + shine;
}

export function eyelet(centre: Point, radius = 13, metal = STEEL): string {
  return wire(ellipse(centre, radius), 1.4 + radius * 0.22, metal);
}

/** Close turns of wire or thread round a spine. */
export function coil(path: string, radius: number, gauge = 4, metal = STEEL): string {
  const spine = curve(path);
  const count = Math.round(spine.length / (gauge + 2));
  const turn = (share: number) =>
    polyline([beside(spine, share, -radius), beside(spine, share + 0.5 / count, radius)]);
  return shares(count)
    .map((share) => wire(turn(share), gauge, metal))
    .join('');
}

export function splitRing(centre: Point, radius: number, ...linked: string[]): string {
  const crossover = polyline([travel(centre, -105, radius + 3), travel(centre, -75, radius - 3)]);
  const turns = ellipse(centre, radius);
  const ring = wire(turns, 1.6 + radius * 0.2) + stroked(turns + crossover, radius / 22);
  return drawInterlockedRing(centre, ring, linked.join(''));
}

/** Draws `linked` so that a ring passes over it at the top and under it at the bottom. */
function drawInterlockedRing([x, y]: Point, ring: string, linked: string): string {
  return ring + linked + clipped(`M${x - 80} ${y}v-80h160v80Z`, ring);
}

/** A barrel swivel that runs right from the centre of its first eye to that of its second. */
export function swivel(length: number): string {
  const radius = length * 0.17;
  const barrel = tube(
    `M${length * 0.22} 0H${length * 0.78}`,
    [0.55, 0.95, 1, 0.95, 0.55].map((share) => share * radius),
    'cut',
  );
  return [
    wire(`M${radius} 0H${length - radius}`),
    eyelet([0, 0], radius),
    eyelet([length, 0], radius),
    engraved(barrel, { wash: SILVER, tone: POLISHED, detail: [ribs([0.2, 0.76], 2, 2)] }),
  ].join('');
}

/** A spinner's straight wire: a loop twisted shut at the origin, and a hook in the loop behind. */
export function drawShaft(length: number, ...hook: string[]): string {
  const back: Point = [length, 0];
  return [
    wire(`M18 0H${length - 16}`),
    eyelet([0, 0], 18),
    coil('M25 0H52', 6),
    drawInterlockedRing(back, eyelet(back, 16), placed([length + 20, 0], 0, ...hook)),
  ].join('');
}

export function nylon(path: string): string {
  return stroked(path, 4.4, INK) + stroked(path, 1.6, '#CFE2E6');
}

export function knot(path: string): string {
  return coil(path, 3.5, 2, ['#CFE2E6', '#FFFFFF']);
}
