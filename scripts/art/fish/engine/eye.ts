import { INK, PAPER } from '../../ink/drawing';
import { polyline, shares, type Point } from '../../ink/geometry';
import { disc, filled, outlined, stroked, swell } from './burin';
import { CHALK, mix } from './colour';
import { travel } from './trace';

export interface Eye {
  at: Point;
  radius: number;
  iris: string;
  /** Ink when left out. */
  pupil?: string;
}

export function drawEye({ at, radius, iris, pupil = '#0B1420' }: Eye): string {
  const arc = (fromDeg: number, sweepDeg: number, reach: number) =>
    shares(20).map((share) => travel(at, fromDeg + share * sweepDeg, reach));
  const fibres = shares(Math.round(radius * 2)).map((share) =>
    polyline([travel(at, share * 360, radius * 0.82), travel(at, share * 360, radius)]),
  );
  return [
    filled(disc(at, radius * 1.12 + 1.5), PAPER, 0.5),
    filled(swell(arc(150, 250, radius * 1.14 + 2), [0, 1.8, 1.6, 0])),
    outlined(disc(at, radius), iris, 1.8),
    stroked(fibres.join(''), 0.6, INK, 0.55),
    filled(swell(arc(175, 190, radius * 0.82), [0, radius * 0.36, 0]), INK, 0.35),
    filled(disc(at, radius * 0.62), mix(iris, CHALK, 0.55)),
    outlined(disc(at, radius * 0.52), pupil, 1),
    filled(disc(travel(at, 230, radius * 0.3), radius * 0.15), CHALK),
  ].join('');
}

/** The oval eye of a shark or ray. */
export function drawLiddedEye(eye: Eye): string {
  const squeeze = `translate(${eye.at.join(' ')}) scale(1.25 0.72)`;
  return `<g transform="${squeeze}">${drawEye({ ...eye, at: [0, 0] })}</g>`;
}
