import { lerp } from '@/utils/maths';
import { seededRandom } from '@/utils/seededRandom';

import { outlined, stroked } from '../../fish/engine/burin';
import { colourAlong } from '../../fish/engine/colour';
import { travel } from '../../fish/engine/trace';
import { INK } from '../../ink/drawing';
import { polyline, shares } from '../../ink/geometry';
import { beside, heading, type Curve } from './curve';
import { spaced } from './markings';
import { WHITE, type Wash } from './palette';
import { drawStrand, getCentreLinePath, createFibre } from './strand';
import { ribbon, sheet } from './surface';
import { dashed } from './svg';

/** A bunch of strands between its two outermost ones, both drawn from root to tip. */
interface Bunch {
  upper: string;
  lower: string;
  wash: Wash;
  count: number;
  /** The lateral amplitude at the tip. */
  wave?: number;
  /** The shortest strand, as a fraction of the longest. */
  shortest?: number;
}

type StrandPainter = (strand: Curve, colour: string, random: () => number) => string;

function drawStrands(bunch: Bunch, paint: StrandPainter): string {
  const { upper, lower, wash, count, wave = 6, shortest = 0.62 } = bunch;
  const { at, length } = sheet(upper, lower);
  const random = seededRandom(length + count);
  const layers = spaced([0, 1], count).map((across) => {
    const reach = lerp(shortest, 1, random() ** 0.7);
    const [phase, drift] = [random() * 7, (random() - 0.5) * 0.16];
    const getPoint = (fraction: number) =>
      travel(
        at(fraction * reach, across + drift * fraction),
        90,
        wave * fraction * Math.sin(phase + fraction * 6),
      );
    const colour = colourAlong(wash, across + (random() - 0.5) * 0.3);
    return {
      depth: random(),
      svg: paint({ at: getPoint, length: length * reach }, colour, random),
    };
  });
  return layers
    .sort((one, other) => one.depth - other.depth)
    .map((layer) => layer.svg)
    .join('');
}

export function drawHair(bunch: Bunch, thickness = 5.5): string {
  return drawStrands(bunch, (strand, colour) => drawStrand(strand, thickness, colour));
}

/** Draws each strand as a strip of tinsel with dashed highlights. */
export function drawTinsel(bunch: Bunch): string {
  return drawStrands(bunch, (strand, colour, random) => {
    const path = polyline(shares(24).map(strand.at));
    const glints = dashed(path, 1.8, WHITE, [14, 30 + random() * 40, 4, 20 + random() * 30]);
    return stroked(path, 3, INK, 0.8) + stroked(path, 2, colour) + glints;
  });
}

/** Square-cut silicone strands with printed bars. */
export function drawSkirt(bunch: Bunch, barColour = INK, width = 9): string {
  return drawStrands({ wave: 20, shortest: 0.74, ...bunch }, (strand, colour, random) => {
    const strip = ribbon(shares(30), (fraction, sideSign) =>
      beside(strand, fraction, (sideSign * width) / 2),
    );
    const pattern = [3, 22 + random() * 30, 2, 12 + random() * 20];
    const centre = polyline(shares(30).map(strand.at));
    const shadedEdge = polyline(
      shares(30).map((fraction) => beside(strand, fraction, width * 0.26)),
    );
    return (
      outlined(strip, colour, 1.6) +
      stroked(shadedEdge, 0.7) +
      dashed(centre, width * 0.4, barColour, pattern)
    );
  });
}

/** Draws each strand as a thin stem with short, randomly angled fibres. */
export function drawMarabou(bunch: Bunch): string {
  return drawStrands({ wave: 22, shortest: 0.45, ...bunch }, (strand, colour, random) => {
    const getDownPath = (count: number) =>
      shares(count)
        .map((fraction) => {
          const splay = lerp(-30, 30, random());
          const length = lerp(30, 58, random()) * Math.min(1, 0.2 + fraction * 3);
          return getCentreLinePath(
            createFibre(
              strand.at(fraction),
              heading(strand, fraction) + splay,
              length,
              lerp(-14, 14, random()),
            ),
          );
        })
        .join('');
    return [
      stroked(getDownPath(Math.round(strand.length / 1.6)), 1.3, colour),
      stroked(getDownPath(Math.round(strand.length / 7)), 0.5, INK, 0.6),
      stroked(polyline(shares(20).map(strand.at)), 0.7, INK, 0.6),
    ].join('');
  });
}
