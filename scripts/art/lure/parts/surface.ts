import { clamp, lerp } from '@/utils/maths';

import { distance, travel, valueAlong } from '../../fish/engine/trace';
import { between, polyline, shares, type Point } from '../../ink/geometry';
import { beside, curve } from './curve';
import { ellipse } from './svg';

/** A shape with a grain: engraved lines run along it, and its colours change across it. */
export interface Surface {
  at(along: number, across: number): Point;
  length: number;
  width: number;
  outline: string;
}

export type Range = readonly [from: number, to: number];

/** Shares that crowd at both ends, where noses and tips turn fastest. */
export function crowded(count: number): number[] {
  return shares(count).map((share) => (1 - Math.cos(share * Math.PI)) / 2);
}

/** Closed path data that goes out along one side and comes back along the other. */
export function ribbon(stations: number[], side: (station: number, hand: number) => Point): string {
  const edge = (hand: number) => stations.map((station) => side(station, hand));
  return `${polyline([...edge(-1), ...edge(1).reverse()])}Z`;
}

export function patch({ at }: Surface, along: Range, across: Range): string {
  return ribbon(crowded(110), (share, hand) =>
    at(lerp(...along, share), lerp(...across, (hand + 1) / 2)),
  );
}

function measured(at: Surface['at'], length: number): Surface {
  const width = Math.max(...shares(24).map((along) => distance(at(along, 0), at(along, 1))));
  return {
    at,
    length,
    width,
    outline: ribbon(crowded(320), (along, hand) => at(along, (hand + 1) / 2)),
  };
}

/** The inside of an outline that runs from the nose along the back and returns by the belly. */
export function sideView(outline: string): Surface {
  const rim = shares(900).map(curve(outline).at);
  const nose = Math.min(...rim.map(([x]) => x));
  const tail = Math.max(...rim.map(([x]) => x));
  const columns = crowded(160).map((share) => {
    const x = lerp(nose + 0.01, tail - 0.01, share);
    return rim.flatMap((from, index) => {
      const to = rim[(index + 1) % rim.length] ?? from;
      const crosses = from[0] <= x !== to[0] <= x;
      return crosses ? [lerp(from[1], to[1], (x - from[0]) / (to[0] - from[0]))] : [];
    });
  });
  const back = columns.map((heights) => Math.min(...heights));
  const belly = columns.map((heights) => Math.max(...heights));
  const at: Surface['at'] = (along, across) => {
    const column = Math.acos(1 - 2 * clamp(along)) / Math.PI;
    return [
      lerp(nose, tail, along),
      lerp(valueAlong(back, column), valueAlong(belly, column), across),
    ];
  };
  return { ...measured(at, tail - nose), outline };
}

/** A round body on a bent spine, with radii evenly spaced from end to end. */
export function tube(path: string, radii: number[], ends: 'round' | 'cut' = 'round'): Surface {
  const spine = curve(path);

  return measured((along, across) => {
    const radius = valueAlong(radii, along);
    const toEnd = Math.min(along, 1 - along) * spine.length;
    const intoCap = ends === 'cut' ? 0 : 1 - clamp(toEnd / Math.max(radius, 0.1));
    return beside(spine, along, (2 * across - 1) * radius * Math.sqrt(1 - intoCap ** 2));
  }, spine.length);
}

/** A skin stretched between two edges that run the same way. */
export function sheet(upperPath: string, lowerPath: string): Surface {
  const [upper, lower] = [curve(upperPath), curve(lowerPath)];
  return measured(
    (along, across) => between(upper.at(along), lower.at(along), across),
    Math.max(upper.length, lower.length),
  );
}

/** Lines circle the highlight, which is at the upper left. */
export function ball(centre: Point, radius: number): Surface {
  const highlight = travel(centre, -125, radius * 0.48);
  return {
    at: (along, across) => between(highlight, travel(centre, along * 360, radius), across),
    length: radius * 6,
    width: radius * 1.5,
    outline: ellipse(centre, radius),
  };
}

/** Returns `body` with `ringCount` ridges in its outline. */
export function addRidges(body: Surface, ringCount: number): Surface {
  const outline = ribbon(shares(ringCount * 10), (along, hand) =>
    body.at(along, 0.5 + hand * (0.45 + 0.05 * Math.abs(Math.sin(along * ringCount * Math.PI)))),
  );
  return { ...body, outline };
}
