import { clamp, lerp } from '@/utils/maths';
import { seededRandom } from '@/utils/seededRandom';

import { filled, stroked } from '../../fish/engine/burin';
import { distance } from '../../fish/engine/trace';
import { INK } from '../../ink/drawing';
import { polyline, shares, type Point } from '../../ink/geometry';
import type { Marking } from './engraving';
import { WHITE, type Wash } from './palette';
import { patch, ribbon, type Range, type Surface } from './surface';
import { blurred, ellipse, placed } from './svg';

/** `count` values evenly spaced over a range, both ends included. */
export function spaced(range: Range, count: number): number[] {
  return shares(count - 1).map((share) => lerp(...range, share));
}

function lens({ at }: Surface, along: Range, across: number, width: number): string {
  return ribbon(shares(48), (share, hand) =>
    at(lerp(...along, share), across + (hand * width * Math.sin(share * Math.PI) ** 0.6) / 2),
  );
}

/** A line round the body, bowed towards the tail by `bow` units. */
export function girth(
  surface: Surface,
  along: number,
  bow: number,
  across: Range = [0, 1],
): string {
  return polyline(
    shares(20).map((share) =>
      surface.at(
        clamp(along + (bow * Math.sin(share * Math.PI)) / surface.length),
        lerp(...across, share),
      ),
    ),
  );
}

/** A moulded groove: an ink line with a lit edge. */
export function groove(path: string, width = 2.4): string {
  return placed([width, width / 3], 0, stroked(path, width, WHITE, 0.6)) + stroked(path, width);
}

export function stripe(colour: string, along: Range, across: number, width: number): Marking {
  return (surface) => filled(lens(surface, along, across, width), colour);
}

/** Airbrushed paint. A range may pass 0 or 1 to stay solid up to the edge. */
export function spray(colour: string, along: Range, across: Range, softness = 9): Marking {
  return (surface) => blurred(softness, filled(patch(surface, along, across), colour), 2.5);
}

export function band(colour: string, along: Range): Marking {
  return (surface) => filled(patch(surface, along, [-0.1, 1.1]), colour);
}

export function gloss(along: Range = [0.14, 0.78], across = 0.22): Marking {
  return (surface) =>
    blurred(4, filled(lens(surface, along, across, 0.11), WHITE, 0.4)) +
    filled(lens(surface, along, across, clamp(5 / surface.width, 0, 0.1)), WHITE, 0.9);
}

/** Perch bars: they hang from the back and taper to a point. */
export function bars(colour: string, along: Range, count: number, reach = 0.68): Marking {
  const halfWidth = (along[1] - along[0]) / count / 3.8;
  return ({ at }) => {
    const shapes = spaced(along, count).map((station, index) =>
      ribbon(shares(18), (share, hand) => {
        const waver = 0.06 * Math.sin(share * 9 + index * 2) + Math.sin(share * 1.8) * 0.6;
        const offset = halfWidth * (hand * (1 - share ** 2.4) + waver);
        return at(station + offset, share * reach * (index % 2 ? 0.86 : 1));
      }),
    );
    return blurred(0.9, filled(shapes.join(''), colour, 0.9));
  };
}

export function dots(colour: string, places: Point[], radiusX: number, radiusY = radiusX): Marking {
  return ({ at }) =>
    filled(places.map((place) => ellipse(at(...place), radiusX, radiusY)).join(''), colour);
}

/** Trout spots, scattered without touching. */
export function spots(colour: string, along: Range, across: Range, radius: number): Marking {
  return ({ at }) => {
    const random = seededRandom(radius * 100);
    const centres: Point[] = [];
    for (let attempt = 0; attempt < 160; attempt++) {
      const centre = at(lerp(...along, random()), lerp(...across, random()));
      if (centres.every((other) => distance(centre, other) > radius * 5)) centres.push(centre);
    }
    const shapes = centres.map((centre) => ellipse(centre, radius * lerp(0.65, 1.2, random())));
    return filled(shapes.join(''), colour);
  };
}

/** Glitter and pepper moulded into soft plastic. */
export function flake(...colours: Wash): Marking {
  return ({ at, length, width }) => {
    const random = seededRandom(length);
    const fleck = (colour: string) => {
      const size = lerp(1.6, 4.2, random());
      const square = filled(`M0 0h${size}v${size}H0Z`, colour);
      return placed(at(random(), random()), random() * 90, square);
    };
    const count = Math.ceil((length * width) / 330 / colours.length);
    return shares(count)
      .flatMap(() => colours.map(fleck))
      .join('');
  };
}

/** Visits a staggered grid, handing over each cell's centre and half its height. */
function tiled(along: Range, size: number, tile: (centre: Point, half: number) => string): Marking {
  return ({ at, length, width }) => {
    const rows = Math.round(width / size);
    const columns = Math.round(((along[1] - along[0]) * length) / size / 0.72);
    return spaced(along, columns)
      .flatMap((station, column) =>
        shares(rows).map((row) => {
          const across = row + (column % 2) / rows / 2;
          const centre = at(station, across);
          return tile(centre, distance(centre, at(station, across + 0.5 / rows)));
        }),
      )
      .join('');
  };
}

export function scales(along: Range, size = 15): Marking {
  const arcs = tiled(
    along,
    size,
    ([x, y], half) => `M${x} ${y - half}q${size * 0.95} ${half} 0 ${2 * half}`,
  );
  return (surface) => stroked(arcs(surface), 0.9, INK, 0.6);
}

export function hammered(along: Range, size = 28): Marking {
  return tiled(along, size, ([x, y], half) => {
    const run = size * 0.86;
    const crescent = (depth: number) =>
      `M${x - run / 2} ${y}c0 ${depth} ${run} ${depth} ${run} 0q${-run / 2} ${depth * 0.7} ${-run} 0`;
    return filled(crescent(-half * 1.05), INK, 0.7) + filled(crescent(half * 1.05), WHITE, 0.9);
  });
}

export function ribs(along: Range, count: number, bow = 7, width = 1.5): Marking {
  return (surface) => {
    const rings = spaced(along, count).map((station) => girth(surface, station, bow));
    return groove(rings.join(''), width);
  };
}
