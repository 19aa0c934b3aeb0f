import { curveMonotoneX, line } from 'd3-shape';

/** Path data through points ordered by x, without overshoot. A `null` y leaves a gap. */
export function smoothLine(points: readonly (readonly [x: number, y: number | null])[]): string {
  const path = line<(typeof points)[number]>(
    ([x]) => x,
    ([, y]) => y ?? 0,
  )
    .defined(([, y]) => y !== null)
    .curve(curveMonotoneX)
    .digits(1);
  return path(points) ?? '';
}
