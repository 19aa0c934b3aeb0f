import { lerp } from '@/utils/maths';
import { seededRandom } from '@/utils/seededRandom';

import { filled } from '../../fish/engine/burin';
import { colourAlong } from '../../fish/engine/colour';
import { INK } from '../../ink/drawing';
import { polyline, shares } from '../../ink/geometry';
import { beside, curve, heading, type Curve } from './curve';
import { engraved, SOFT } from './engraving';
import { spaced } from './markings';
import type { Wash } from './palette';
import { drawStrand, getTaperedPath, createFibre } from './strand';
import { tube, type Surface } from './surface';

/** Draws `body` as dubbed fur, with protruding fibres of about `fibreLength`. */
export function drawDubbing(body: Surface, wash: Wash, fibreLength: number): string {
  const random = seededRandom(body.length + body.at(0, 0)[0]);
  const core: Curve = { length: body.length, at: (fraction) => body.at(fraction, 0.5) };
  const fur = shares(Math.round((body.length * body.width) / (12 + fibreLength * 0.7))).map(() => {
    const [along, across] = [random(), random()];
    const degrees = heading(core, along) + (across - 0.5) * 150 + (random() - 0.5) * 70;
    const length = fibreLength * lerp(0.5, 1.4, random() ** 3);
    const fibre = createFibre(body.at(along, across), degrees, length, (random() - 0.5) * 50);
    const inShadow = random() < 0.06 + 0.4 * across ** 3;
    return inShadow
      ? filled(getTaperedPath(fibre, 1.4), INK)
      : drawStrand(fibre, 2.2, colourAlong(wash, random()));
  });
  return engraved(body, { wash, tone: SOFT, edgeWidth: 1 }) + fur.join('');
}

/** Draws adjacent turns of chenille along `path`. */
export function drawChenille(path: string, radius: number, wash: Wash): string {
  const core = curve(path);
  const count = Math.round(core.length / radius / 0.9);
  const turns = spaced([1 - 0.5 / count, 0.5 / count], count).map((fraction) => {
    const turn = polyline([
      beside(core, fraction - 0.02, -radius),
      beside(core, fraction + 0.02, radius),
    ]);
    return drawDubbing(tube(turn, [radius * 0.56]), wash, 11);
  });
  return turns.join('');
}
