import { lerp } from '@/utils/maths';

import { shares, type Point } from '../../ink/geometry';
import type { Surface } from './surface';
import { follow, heightsOf, itemNear, pointAlong, travel, valueAlong, type Trace } from './trace';

/** x runs from 0 at the snout to about 1000 at the tail tip; y grows downward from the axis. */
export interface Outline {
  /** From the foremost point of the head to the root of the tail. */
  back: Trace;
  /** From just under that point to the root of the tail. */
  belly: Trace;
  /** Bends a long fish: headings of its backbone at even steps. Keep them 0 along the head. */
  swayDeg?: readonly number[];
}

export interface Body {
  /** The x of the tail root. */
  length: number;
  surface: Surface;
  backAt(x: number): number;
  bellyAt(x: number): number;
  /** Where a landmark of the straight fish lies once the fish is bent. */
  place(landmark: Point): Point;
}

function bendBy(swayDeg: readonly number[], length: number): Body['place'] {
  const steps = 600;
  const backbone: Point[] = [[0, 0]];
  for (const share of shares(steps).slice(1))
    backbone.push(travel(itemNear(backbone, steps), valueAlong(swayDeg, share), length / steps));
  return ([x, y]) => {
    const headingDeg = valueAlong(swayDeg, x / length);
    const onAxis = travel(pointAlong(backbone, x / length), headingDeg, Math.max(0, x - length));
    return travel(onAxis, headingDeg + 90, y);
  };
}

export function shapeBody({ back, belly, swayDeg }: Outline): Body {
  // One curve from tail to tail by way of the snout, so that the snout comes out round.
  const rim = follow(`${belly.split(' ').reverse().join(' ')} ${back}`);
  const front = Math.min(...rim.map(([x]) => x));
  const snout = rim.findIndex(([x]) => x === front);
  const backAt = heightsOf(rim.slice(snout));
  const bellyAt = heightsOf(rim.slice(0, snout + 1).reverse());
  const [length] = itemNear(rim, rim.length);
  const place = swayDeg ? bendBy(swayDeg, length) : (landmark: Point) => landmark;
  const surface: Surface = (along, across) => {
    const x = lerp(front, length, along);
    return place([x, lerp(backAt(x), bellyAt(x), across)]);
  };
  return { length, surface, backAt, bellyAt, place };
}
