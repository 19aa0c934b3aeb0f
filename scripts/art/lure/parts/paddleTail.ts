import type { Point } from '../../ink/geometry';
import { engraved, SOFT, type Finish } from './engraving';
import type { Wash } from './palette';
import { tube } from './surface';
import { placed } from './svg';

/** The boot of a soft shad, hung from the wrist of its tail and turned to show its flat sole. */
export function paddleTail(wrist: Point, height: number, wash: Wash): string {
  const boot = tube(
    `M0 ${-height * 0.18}V${height * 0.82}`,
    [0.1, 0.2, 0.24, 0.17].map((share) => share * height),
  );
  const finish: Finish = { wash, tone: SOFT };
  return placed(
    wrist,
    -22,
    engraved(boot, finish),
    placed([height * 0.09, 0], 0, engraved(boot, finish)),
  );
}
