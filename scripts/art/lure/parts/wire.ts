import { INK } from '../../ink/drawing';
import { between, polyline, shares, type Point } from '../../ink/geometry';
import { beside, curve, distance, towards } from './curve';
import { engraved, POLISHED } from './engraving';
import { ribs } from './markings';
import { SILVER, STEEL, type Metal } from './palette';
import { tube } from './surface';
import { clipped, ellipse, placed, stroke } from './svg';

export function wire(path: string, gauge = 4.5, [shade, light]: Metal = STEEL): string {
  const shine = placed([-gauge * 0.1, -gauge * 0.18], 0, stroke(path, gauge * 0.42, light));
  return stroke(path, gauge + 3.6) + stroke(path, gauge, shade) + shine;
}

export function eyelet(centre: Point, radius = 13, metal = STEEL): string {
  return wire(ellipse(centre, radius), 2 + radius * 0.2, metal);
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

/** Draws `linked` so that the ring passes over it at the top and under it at the bottom. */
export function splitRing(centre: Point, radius: number, ...linked: string[]): string {
  const [x, y] = centre;
  const reach = radius + 12;
  const crossover = polyline([towards(centre, -105, radius + 3), towards(centre, -75, radius - 3)]);
  const ring =
    wire(ellipse(centre, radius), 3.5 + radius * 0.15) +
    stroke(ellipse(centre, radius) + crossover, 1.3);
  const upperHalf = `M${x - reach} ${y}v${-reach}h${2 * reach}v${reach}Z`;
  return ring + linked.join('') + clipped(upperHalf, ring);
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

/** A spinner's straight wire, with a loop twisted shut at the front and a plain one behind. */
export function shaft(front: Point, back: Point): string {
  const at = (units: number) => between(front, back, units / distance(front, back));
  return [
    wire(polyline([at(18), at(distance(front, back) - 16)])),
    eyelet(front, 18),
    coil(polyline([at(25), at(52)]), 6),
    eyelet(back, 16),
  ].join('');
}

export function nylon(path: string): string {
  return stroke(path, 4.4, INK) + stroke(path, 1.6, '#CFE2E6');
}

export function knot(path: string): string {
  return coil(path, 3.5, 2, ['#CFE2E6', '#FFFFFF']);
}
