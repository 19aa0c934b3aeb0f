import { lerp } from '@/utils/maths';
import { seededRandom } from '@/utils/seededRandom';

import { clipped, filled, stroked } from '../../fish/engine/burin';
import { colourAlong } from '../../fish/engine/colour';
import { INK } from '../../ink/drawing';
import { polyline, shares } from '../../ink/geometry';
import { curve, type Curve } from './curve';
import type { Marking } from './engraving';
import { spaced } from './markings';
import type { Wash } from './palette';
import { drawStrand, getTaperedPath, getCentreLinePath, createFibre } from './strand';
import { tube, type Range } from './surface';
import { dashed, placed } from './svg';

interface Hackle {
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
  /** Below 1 for a hackle wound flat, which is a disc seen almost on edge. */
  heightShare?: number;
}

export function drawHackle(fibres: Hackle): string {
  const {
    root,
    degrees,
    length,
    count,
    wash,
    curl = 0,
    barred,
    thickness = 4.6,
    heightShare = 1,
  } = fibres;
  const stem = curve(root);
  const random = seededRandom(count + degrees[0]);
  return spaced(degrees, count)
    .map((direction) => {
      const fraction = random();
      const reach = lerp(...length, fraction) * lerp(0.8, 1, random());
      const upright = createFibre([0, 0], direction, reach, curl * lerp(0.6, 1.3, random()));
      const [x, y] = stem.at(fraction);
      const fibre: Curve = {
        length: reach,
        at: (part) => [x + upright.at(part)[0], y + upright.at(part)[1] * heightShare],
      };
      const shape = getTaperedPath(fibre, thickness);
      const bands = dashed(getCentreLinePath(fibre), thickness * 2, '#4A3626', [
        7,
        11 + random() * 8,
      ]);
      return (
        drawStrand(fibre, thickness, colourAlong(wash, random())) +
        (barred ? clipped(shape, bands) : '')
      );
    })
    .join('');
}

/** A whole feather on its quill, with radii as in `tube`. */
export function drawFeather(
  quill: string,
  radii: number[],
  colour: string,
  ...paint: Marking[]
): string {
  const vane = tube(quill, radii);
  const sweep = (vane.width * 0.9) / vane.length;
  const barbs = spaced([0, 1 - sweep / 2], Math.round(vane.length / 9)).map((along) =>
    polyline([
      vane.at(Math.min(1, along + sweep), -0.05),
      vane.at(along, 0.5),
      vane.at(Math.min(1, along + sweep), 1.05),
    ]),
  );
  return [
    filled(vane.outline, colour),
    clipped(vane.outline, paint.map((marking) => marking(vane)).join('')),
    stroked(barbs.join(''), 0.7, INK, 0.7),
    stroked(vane.outline, 1.3),
    stroked(quill, 1.8),
  ].join('');
}

/** A hackle wound in open turns along a level shank, with its fibres shortening towards the bend. */
export function drawPalmerHackle(
  x: Range,
  turns: number,
  reach: Range,
  wash: Wash,
  sweep = 0,
): string {
  return shares(turns - 1)
    .reverse()
    .map((fraction, index) => {
      const length = lerp(...reach, fraction);
      const drawHackleTurn = (root: string, degrees: Range, lengths: Range, curl: number) =>
        drawHackle({
          root,
          degrees,
          length: lengths,
          count: 10 + (index % 3),
          wash,
          curl,
          thickness: 3,
        });
      return placed(
        [lerp(...x, fraction), 0],
        -6,
        drawHackleTurn('M0 -16V0', [-102 + sweep, -62 + sweep], [length, length * 0.7], sweep),
        drawHackleTurn('M0 16V0', [72 - sweep, 112 - sweep], [length, length * 0.7], -sweep),
      );
    })
    .join('');
}
