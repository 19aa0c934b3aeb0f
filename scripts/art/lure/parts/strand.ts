import { filled, stroked } from '../../fish/engine/burin';
import { travel } from '../../fish/engine/trace';
import { INK } from '../../ink/drawing';
import { shares, spline, type Point } from '../../ink/geometry';
import { beside, type Curve } from './curve';
import { ribbon } from './surface';

export function createFibre(root: Point, degrees: number, length: number, curl: number): Curve {
  return { length, at: (fraction) => travel(root, degrees + curl * fraction, length * fraction) };
}

export const getCentreLinePath = (strand: Curve) => spline(shares(3).map(strand.at));

export function getTaperedPath(strand: Curve, width: number): string {
  return ribbon(shares(strand.length < 80 ? 5 : 22), (fraction, sideSign) =>
    beside(strand, fraction, (sideSign * width * (1 - fraction ** 2.5)) / 2),
  );
}

/** The outline tapers with `strand`; a constant stroke would blacken the tips of pale hair. */
export function drawStrand(strand: Curve, width: number, colour: string): string {
  const edge = getTaperedPath(strand, width * 1.1 + 1);
  return (
    stroked(edge, 0.6, INK, 0.6) +
    filled(edge, INK, 0.75) +
    filled(getTaperedPath(strand, width), colour)
  );
}
