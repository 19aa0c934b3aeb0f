import type { DiagramPoint, RetrieveDiagram } from '@/types/retrieve';
import { lerp } from '@/utils/maths';

const SAMPLES_PER_CURVE = 8;

/** A diagram's path, to draw and to play. */
export interface RetrieveTrace {
  /** SVG path data. */
  path: string;
  /** Where the lure rests. */
  pauses: DiagramPoint[];
  /** Moments of the playback, with the lure's place at each and the step that leads up to it. */
  seconds: number[];
  xs: number[];
  ys: number[];
  steps: number[];
}

export function traceRetrieve({ start, legs }: RetrieveDiagram): RetrieveTrace {
  const trace: RetrieveTrace = {
    path: `M${start.join(' ')}`,
    pauses: [],
    seconds: [0],
    xs: [start[0]],
    ys: [start[1]],
    steps: [1],
  };
  let from = start;
  let elapsed = 0;
  for (const leg of legs) {
    const { to = from, via } = leg;
    if (!leg.to) trace.pauses.push(from);
    else trace.path += via ? ` Q${via.join(' ')} ${to.join(' ')}` : ` L${to.join(' ')}`;

    const samples = via ? SAMPLES_PER_CURVE : 1;
    for (let sample = 1; sample <= samples; sample++) {
      const share = sample / samples;
      const along = (axis: 0 | 1) =>
        via
          ? lerp(lerp(from[axis], via[axis], share), lerp(via[axis], to[axis], share), share)
          : to[axis];
      trace.seconds.push(elapsed + leg.seconds * share);
      trace.xs.push(along(0));
      trace.ys.push(along(1));
      trace.steps.push(leg.step);
    }
    from = to;
    elapsed += leg.seconds;
  }
  return trace;
}
