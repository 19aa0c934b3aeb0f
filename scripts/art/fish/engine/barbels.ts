import { INK } from '../../ink/drawing';
import { polyline } from '../../ink/geometry';
import { filled, outlined, swell } from './burin';
import { alongside, follow, valueAlong, type Trace } from './trace';

export interface Barbel {
  /** From root to tip. */
  trace: Trace;
  width: number;
  colour: string;
}

export function drawBarbel({ trace, width, colour }: Barbel): string {
  const line = follow(trace);
  const side = (offset: number) =>
    alongside(line, (share) => offset * width * valueAlong([1, 0.62, 0.4, 0.1], share));
  const openAtRoot = polyline([...side(-0.5), ...side(0.5).reverse()]);
  return outlined(openAtRoot, colour, 1.2) + filled(swell(side(0.2), [0, width / 6, 0]), INK, 0.6);
}
