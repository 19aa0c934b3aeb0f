import { lerp } from '@/utils/maths';
import { seededRandom } from '@/utils/seededRandom';

import { INK } from '../../ink/drawing';
import { polyline, shares, spline, type Point } from '../../ink/geometry';
import { beside, curve, heading, towards, type Curve } from './curve';
import { engraved, SOFT, type Finish, type Marking } from './engraving';
import { ribs, spaced } from './markings';
import { colourAt, WHITE, type Wash } from './palette';
import { ribbon, sheet, tube, type Range, type Surface } from './surface';
import { clipped, dashed, fill, outlined, stroke } from './svg';

/** A bunch of strands between its two outermost ones, both drawn from root to tip. */
export interface Bunch {
  upper: string;
  lower: string;
  wash: Wash;
  count: number;
  /** How far a tip strays to the side. */
  wave?: number;
  /** The shortest strand, as a share of the longest. */
  shortest?: number;
}

type StrandPainter = (strand: Curve, colour: string, random: () => number) => string;

function strands(bunch: Bunch, paint: StrandPainter): string {
  const { upper, lower, wash, count, wave = 6, shortest = 0.62 } = bunch;
  const { at, length } = sheet(upper, lower);
  const random = seededRandom(length + count);
  const layers = spaced([0, 1], count).map((across) => {
    const reach = lerp(shortest, 1, random() ** 0.7);
    const [phase, drift] = [random() * 7, (random() - 0.5) * 0.16];
    const point = (share: number) =>
      towards(
        at(share * reach, across + drift * share),
        90,
        wave * share * Math.sin(phase + share * 6),
      );
    const colour = colourAt(wash, across + (random() - 0.5) * 0.3);
    return { depth: random(), svg: paint({ at: point, length: length * reach }, colour, random) };
  });
  return layers
    .sort((one, other) => one.depth - other.depth)
    .map((layer) => layer.svg)
    .join('');
}

function tapered(strand: Curve, width: number): string {
  return ribbon(shares(22), (share, hand) =>
    beside(strand, share, (hand * width * (1 - share ** 2.5)) / 2),
  );
}

export function hair(bunch: Bunch, thickness = 5.5): string {
  return strands(bunch, (strand, colour) =>
    outlined(tapered(strand, thickness), colour, 0.4 + thickness / 14),
  );
}

/** Strips of tinsel that catch the light. */
export function flash(bunch: Bunch): string {
  return strands(bunch, (strand, colour, random) => {
    const path = polyline(shares(24).map(strand.at));
    const glints = dashed(path, 2.6, WHITE, [7, 9 + random() * 14]);
    return stroke(path, 4.2) + stroke(path, 2.8, colour) + glints;
  });
}

/** Square-cut silicone strands with printed bars. */
export function skirt(bunch: Bunch, barColour = INK, width = 9): string {
  return strands({ wave: 14, shortest: 0.8, ...bunch }, (strand, colour, random) => {
    const strip = ribbon(shares(30), (share, hand) => beside(strand, share, (hand * width) / 2));
    const pattern = [3, 14 + random() * 22, 2, 9 + random() * 9];
    const centre = polyline(shares(30).map(strand.at));
    return outlined(strip, colour, 1.6) + dashed(centre, width * 0.5, barColour, pattern);
  });
}

function wisp(root: Point, degrees: number, length: number, curl: number): Curve {
  return { length, at: (share) => towards(root, degrees + curl * share, length * share) };
}

const thinLine = (strand: Curve) => spline(shares(3).map(strand.at));

/** Soft plumes, each a fine stem furred with down. */
export function marabou(bunch: Bunch): string {
  return strands({ wave: 16, shortest: 0.5, ...bunch }, (strand, colour, random) => {
    const down = shares(Math.round(strand.length / 3)).map((share, index) => {
      const hand = index % 2 ? 1 : -1;
      const degrees = heading(strand, share) + hand * lerp(18, 42, random());
      const length = lerp(18, 32, random()) * (1 - share ** 3 / 2) * Math.min(1, 0.2 + share * 4);
      return thinLine(wisp(strand.at(share), degrees, length, -hand * 10));
    });
    const plume = down.join('');
    const stem = polyline(shares(20).map(strand.at));
    return stroke(plume, 3, INK, 0.6) + stroke(plume, 2, colour) + stroke(stem, 0.8, INK, 0.7);
  });
}

export interface Hackle {
  /** The path along which the fibres are rooted. */
  root: string;
  degrees: Range;
  /** The fibres' length at the start and the end of the root. */
  length: Range;
  count: number;
  wash: Wash;
  /** Degrees that a fibre turns between root and tip. */
  curl?: number;
  barred?: boolean;
  thickness?: number;
}

export function hackle(fibres: Hackle): string {
  const { root, degrees, length, count, wash, curl = 0, barred, thickness = 4.6 } = fibres;
  const stem = curve(root);
  const random = seededRandom(count + degrees[0]);
  return spaced(degrees, count)
    .map((direction) => {
      const share = random();
      const reach = lerp(...length, share) * lerp(0.8, 1, random());
      const fibre = wisp(stem.at(share), direction, reach, curl * lerp(0.6, 1.3, random()));
      const shape = tapered(fibre, thickness);
      const bands = barred
        ? clipped(shape, dashed(thinLine(fibre), thickness * 2, INK, [6, 13]))
        : '';
      return outlined(shape, colourAt(wash, random()), 0.9) + bands;
    })
    .join('');
}

/** Fur spun on thread, with guard hairs about `shag` long standing out of it. */
export function dubbing(body: Surface, wash: Wash, shag: number): string {
  const random = seededRandom(body.length);
  const fur = shares(Math.round((body.length * body.width) / 48)).map(() => {
    const [along, across] = [random(), random()];
    const grain = heading({ length: body.length, at: (share) => body.at(share, 0.5) }, along);
    const degrees = grain + (across - 0.5) * 150 + (random() - 0.5) * 90;
    const length = shag * lerp(0.4, 1.3, random() ** 3);
    const fibre = thinLine(wisp(body.at(along, across), degrees, length, (random() - 0.5) * 70));
    const inShadow = random() < 0.12 + 0.4 * across ** 2;
    return inShadow
      ? stroke(fibre, 1)
      : stroke(fibre, 2.8, INK, 0.45) + stroke(fibre, 1.8, colourAt(wash, random()));
  });
  return engraved(body, { wash, tone: SOFT, edgeWidth: 1.6 }) + fur.join('');
}

/** A whole feather on its quill, with radii as in `tube`. */
export function feather(
  quill: string,
  radii: number[],
  colour: string,
  ...paint: Marking[]
): string {
  const vane = tube(quill, radii);
  const sweep = (vane.width * 0.9) / vane.length;
  const barbs = spaced([0, 1 - sweep / 2], Math.round(vane.length / 6)).map((along) =>
    polyline([
      vane.at(Math.min(1, along + sweep), -0.05),
      vane.at(along, 0.5),
      vane.at(Math.min(1, along + sweep), 1.05),
    ]),
  );
  return [
    fill(vane.outline, colour),
    clipped(vane.outline, ...paint.map((marking) => marking(vane))),
    stroke(barbs.join('') + vane.outline, 0.9, INK, 0.85),
    stroke(quill, 1.8),
  ].join('');
}

/** Varnished turns of thread, as at the head of a fly. */
export function whipping(path: string, radii: number[], colour: string): string {
  const head = tube(path, radii);
  const shine = polyline(spaced([0.25, 0.75], 8).map((along) => head.at(along, 0.24)));
  const turns = ribs([0.08, 0.92], Math.max(3, Math.round(head.length / 7)), 3, 0.8);
  const finish: Finish = { wash: [colour], tone: SOFT, detail: [turns], edgeWidth: 2.4 };
  return engraved(head, finish) + stroke(shine, head.width / 12, WHITE, 0.85);
}

/** Velvet cord wound in plump turns. */
export function chenille(path: string, radius: number, wash: Wash): string {
  const core = curve(path);
  const count = Math.round(core.length / radius / 0.9);
  const turns = spaced([1 - 0.5 / count, 0.5 / count], count).map((share) => {
    const turn = polyline([
      beside(core, share - 0.02, -radius),
      beside(core, share + 0.02, radius),
    ]);
    return dubbing(tube(turn, [radius * 0.56]), wash, 9);
  });
  return turns.join('');
}
