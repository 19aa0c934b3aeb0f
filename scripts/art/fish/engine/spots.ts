import { lerp } from '@/utils/maths';
import { seededRandom } from '@/utils/seededRandom';

import { shares, spline, type Point } from '../../ink/geometry';
import { filled } from './burin';
import { WHOLE, type Marking, type Paint, type Range, type Zone } from './markings';
import { breadthOf, turned, type Surface } from './surface';
import { headingDegOf, travel } from './trace';

interface Scatter extends Zone {
  /** The least distance between two spots. */
  spacing: number;
  /** How many times longer than deep each spot is. */
  stretch?: number;
  /** Another seed deals the spots out afresh. */
  seed?: number;
}

interface Spots extends Scatter, Paint {
  radius: Range;
  shape?: 'round' | 'ragged' | 'cross';
  /** The colour of a ring around each spot. */
  halo?: string;
}

const ROUGHNESS = { round: 0.14, ragged: 0.45, cross: 0.25 };

/** Places strewn evenly but in no order, each with the heading of the surface there. */
export function scatter(surface: Surface, plan: Scatter) {
  const { along = WHOLE, across = WHOLE, spacing, stretch = 1, seed = 1 } = plan;
  const random = seededRandom(seed + spacing);
  const zone: Surface = (u, v) => surface(lerp(...along, u), lerp(...across, v));
  const tries = (7 * breadthOf(zone) * breadthOf(turned(zone))) / spacing ** 2 / stretch;
  const places: { at: Point; headingDeg: number }[] = [];
  for (let attempt = 0; attempt < tries; attempt++) {
    const [u, v] = [random(), random()];
    const [x, y] = zone(u, v);
    if (places.every(({ at }) => ((at[0] - x) / stretch) ** 2 + (at[1] - y) ** 2 > spacing ** 2))
      places.push({ at: [x, y], headingDeg: headingDegOf([x, y], zone(u + 0.01, v)) });
  }
  return places;
}

export function spots(look: Spots): Marking {
  const { radius, shape = 'round', stretch = 1, halo, colour, opacity = 0.92 } = look;
  return (surface) => {
    const random = seededRandom(look.spacing);
    const outlines = scatter(surface, look).map(({ at, headingDeg }) => {
      const size = lerp(...radius, random());
      const rim = shares(7).map((_, corner) => {
        const arm = shape !== 'cross' ? 1 : corner % 2 ? 1.4 : 0.5;
        return travel([0, 0], corner * 45, arm * (1 + ROUGHNESS[shape] * (2 * random() - 1)));
      });
      return (margin: number) => {
        const reach = size + margin;
        const onSkin = ([x, y]: Point) =>
          travel(travel(at, headingDeg, x * reach * stretch), headingDeg + 90, y * reach);
        return spline(rim.map(onSkin), { closed: true });
      };
    });
    const grownBy = (margin: number) => outlines.map((outline) => outline(margin)).join('');
    return (halo ? filled(grownBy(3.2), halo, 0.7) : '') + filled(grownBy(0), colour, opacity);
  };
}
