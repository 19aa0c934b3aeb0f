import { INK } from '../../ink/drawing';
import { polyline, shares, type Point } from '../../ink/geometry';
import type { Body } from './body';
import { crease, filled, outlined, stroked, swell } from './burin';
import { CHALK } from './colour';
import { follow, headingDegAlong, pointAlong, travel, valueAlong, type Trace } from './trace';

export interface LateralLine {
  trace: Trace;
  /** A fine seam when left out. With `pores`, a row of scales follows the line. */
  style?: 'pores' | 'pale' | 'dark' | 'scutes';
}

function drawPores(line: readonly Point[], count: number): string {
  const dashes = shares(count)
    .map((share) => polyline([pointAlong(line, share), pointAlong(line, share + 0.4 / count)]))
    .join('');
  return stroked(dashes, 4, CHALK, 0.45) + stroked(dashes, 1.7);
}

function drawScutes(line: readonly Point[]): string {
  const scutes = shares(64).map((share) => {
    const [centre, headingDeg] = [pointAlong(line, share), headingDegAlong(line, share)];
    const reach = valueAlong([13, 16, 16, 19, 17, 8], share);
    const corner = (turnDeg: number, length: number) =>
      travel(centre, headingDeg + turnDeg, length);
    const plate = [corner(-105, reach), corner(0, 7), corner(105, reach), corner(180, 9)];
    const keel = swell([corner(180, 3), corner(0, 10)], [3.4 * share, 0]);
    return outlined(`${polyline(plate)}Z`, '#D5DAD0', 1) + filled(keel);
  });
  return scutes.reverse().join('');
}

export function drawLateralLine(body: Body, { trace, style }: LateralLine, scaleCount = 60) {
  const line = follow(trace).map(body.place);
  switch (style) {
    case 'pores':
      return drawPores(line, scaleCount);
    case 'scutes':
      return drawScutes(line);
    case 'pale':
      return (
        filled(swell(line, [5, 8, 8, 5]), INK, 0.5) + filled(swell(line, [3, 5.4, 5.4, 3]), CHALK)
      );
    case 'dark':
      return crease(line, [2.6, 4.4, 4.2, 2.6]);
    case undefined:
      return crease(line, [1.2, 1.5, 1.5, 1]);
  }
}
