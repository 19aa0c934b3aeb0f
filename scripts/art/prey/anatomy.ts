import { seededRandom } from '@/utils/seededRandom';

import { clipped, filled, outlined, stroked } from '../fish/engine/burin';
import { distance, travel, valueAlong } from '../fish/engine/trace';
import { INK } from '../ink/drawing';
import { between, polyline, shares, type Point } from '../ink/geometry';
import { beside, curve, heading } from '../lure/parts/curve';
import { engraved, SOFT, type Marking } from '../lure/parts/engraving';
import { ribs } from '../lure/parts/markings';
import type { Wash } from '../lure/parts/palette';
import { sideView, tube } from '../lure/parts/surface';
import { dashed, ellipse, upsideDown } from '../lure/parts/svg';

const MIN_ENGRAVED_RADIUS = 9;
const SAMPLES_PER_SEGMENT = 4;

/** Draws a round body along `path`. `radii` are evenly spaced from start to end. */
export function drawTube(path: string, radii: number[], wash: Wash, ...detail: Marking[]): string {
  return engraved(tube(path, radii), { wash, tone: SOFT, detail, edgeWidth: 2.4 });
}

/** Draws a rounded body inside the closed path `outline`. */
export function drawShape(outline: string, wash: Wash, ...detail: Marking[]): string {
  return engraved(sideView(outline), { wash, tone: SOFT, detail, edgeWidth: 2.4 });
}

/** Like `drawTube`, with `segmentCount` segments separated by grooves. */
export function drawSegments(
  path: string,
  radii: number[],
  segmentCount: number,
  wash: Wash,
  ...detail: Marking[]
): string {
  const scallopedRadii = shares(segmentCount * SAMPLES_PER_SEGMENT).map(
    (position, index) =>
      valueAlong(radii, position) * (index % SAMPLES_PER_SEGMENT === 0 ? 0.94 : 1),
  );
  const grooves = ribs([1 / segmentCount, 1 - 1 / segmentCount], segmentCount - 1, 5, 1.7);
  return drawTube(path, scallopedRadii, wash, ...detail, grooves);
}

/** Draws a jointed limb. `joints` is a list of `x,y` pairs, and `radii` span its whole length. */
export function drawLimb(joints: string, radii: number[], colour: string): string {
  const points = joints.split(' ').map((pair): Point => {
    const [x = 0, y = 0] = pair.split(',').map(Number);
    return [x, y];
  });
  const segments = points.slice(1).map((end, index, ends) => {
    const start = points[index] ?? end;
    const startRadius = valueAlong(radii, index / ends.length);
    const endRadius = valueAlong(radii, (index + 1) / ends.length);
    const overlap = (0.7 * startRadius) / distance(start, end);
    const path = polyline([between(start, end, -overlap), between(start, end, 1 + overlap)]);
    const profile = [startRadius * 0.85, (startRadius + endRadius) * 0.56, endRadius * 0.9];
    return startRadius < MIN_ENGRAVED_RADIUS
      ? outlined(tube(path, profile).outline, colour, 1.8)
      : drawTube(path, profile, [colour]);
  });
  return segments.reverse().join('');
}

/** Draws a ringed antenna or tail that tapers from `radius` to a point. */
export function drawFilament(path: string, radius: number, colour: string): string {
  const { outline } = tube(path, [radius, radius * 0.65, radius * 0.25]);
  return (
    outlined(outline, colour, 1.4) + clipped(outline, dashed(path, radius * 2, INK, [1.6, 10]))
  );
}

/** Draws `count` pairs of bristles along `path`, at `angleDeg` to either side of it. */
export function drawBristles(path: string, count: number, length: number, angleDeg = 55): string {
  const spine = curve(path);
  const bristles = shares(count - 1).flatMap((position) =>
    [-1, 1].map((side) => {
      const root = beside(spine, position, side);
      return polyline([root, travel(root, heading(spine, position) + side * angleDeg, length)]);
    }),
  );
  return stroked(bristles.join(''), 1.1);
}

/** Draws `layers` and their reflection in the x axis, for dorsal views. */
export function drawMirrored(...layers: string[]): string {
  return layers.join('') + upsideDown(...layers);
}

export function createSpeckles(colour: string, count: number, maxRadius: number): Marking {
  return ({ at }) => {
    const random = seededRandom(count);
    const speckles = shares(count - 1).map(() =>
      ellipse(at(random(), random()), maxRadius * (0.4 + 0.6 * random())),
    );
    return filled(speckles.join(''), colour, 0.75);
  };
}
