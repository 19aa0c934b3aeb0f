import { engraved, type Finish, type Marking } from './engraving';
import { gills } from './face';
import { drawHangingHook, drawBellyHook } from './hooks';
import { gloss, scales } from './markings';
import { sideView } from './surface';

interface Plug {
  outline: string;
  finish: Finish;
  /** Where along the belly its hooks hang. */
  bellyHooks: number[];
  hook: string;
  tailHook?: string | null;
  ringRadius?: number;
}

/** A hard body with its hooks on split rings. */
export function drawPlug({
  outline,
  finish,
  bellyHooks,
  hook,
  tailHook = hook,
  ringRadius,
}: Plug): string {
  const body = sideView(outline);
  return [
    ...bellyHooks.map((along) => drawBellyHook(body.at(along, 1), hook, ringRadius)),
    tailHook === null ? '' : drawHangingHook(body.at(1, 0.5), 6, tailHook, ringRadius),
    engraved(body, finish),
  ].join('');
}

/** The scales, gills and varnish of a moulded baitfish whose head ends at `along`. */
export function moulding(along: number, scaleSize = 15): Marking[] {
  return [scales([along + 0.05, 0.97], scaleSize), gills(along), gloss()];
}
