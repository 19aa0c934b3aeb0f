import { lerp, smoothStep } from '@/utils/maths';

import type { Drawing } from '../../ink/drawing';
import { between, polyline, shares } from '../../ink/geometry';
import { shapeBody, type Outline } from '../engine/body';
import { clipped, crease, filled, masked, stroked } from '../engine/burin';
import { colourAlong } from '../engine/colour';
import { drawLiddedEye, type Eye } from '../engine/eye';
import { drawLobe } from '../engine/lobe';
import { paintMarkings, type Range } from '../engine/markings';
import { bump, drawSkin, type Skin } from '../engine/skin';
import { hatch, turned, wash, type Field, type Surface } from '../engine/surface';
import { drawThorn } from '../engine/thorns';
import { follow, headingDegOf, mirrored, pointAlong, type Trace } from '../engine/trace';
import { onPage } from './page';

/** Paired parts are given once, for the side above the axis. `wash` runs from spine to wing tip. */
interface Ray extends Skin {
  /** From the snout round the wing tip to the root of the tail. */
  wing: Trace;
  pelvicFin: Trace;
  eye: Eye;
  spiracle: Trace;
  /** From the snout to the tip of the tail. Only what lies behind the wings shows. */
  trunk: Outline;
  /** Rims of the small dorsal fins, which lie over to one side of the tail. */
  tailFins: readonly Trace[];
  /** The row of thorns down the spine. */
  thorns: { from: Range; count: number };
}

function drawSide(fish: Ray, side: 1 | -1): string {
  const onSide = (trace: Trace) => (side === 1 ? follow(trace) : mirrored(follow(trace)));
  const rim = onSide(fish.wing);
  const [rootX] = pointAlong(rim, 1);
  // The lines fan out from the spine as the rays inside the wing do.
  const surface: Surface = (along, across) =>
    between([lerp(0, rootX, across), side], pointAlong(rim, across), along);
  const tone: Field = (along, _, [x, y]) => {
    const trunkEdge = 74 * Math.sin((Math.PI * x) / (rootX * 1.14));
    const slope = bump(trunkEdge, 20, Math.abs(y)) * smoothStep(50, 160, x);
    return fish.shade + (side === 1 ? 0.14 : 0.26) * slope + 0.1 * smoothStep(0.8, 1, along);
  };
  const area = polyline([...rim, surface(0, 1), surface(0, 0)]);
  const layers = [
    filled(area, colourAlong(fish.wash, 0)),
    wash(turned(surface), fish.wash),
    filled(hatch(surface, tone)),
    paintMarkings(surface, fish.markings),
  ];
  const [eyeX, eyeY] = fish.eye.at;
  return [
    drawLobe(onSide(fish.pelvicFin), fish),
    clipped(area, layers.join('')),
    stroked(polyline(rim), 2.8),
    crease(onSide(fish.spiracle), [1, 8, 1]),
    drawLiddedEye({ ...fish.eye, at: [eyeX, eyeY * side] }),
  ].join('');
}

export function ray(fish: Ray): Drawing {
  return () => {
    const trunk = shapeBody(fish.trunk);
    const [rootX] = pointAlong(follow(fish.wing), 1);
    const fadeIn = shares(12).map((share) =>
      filled(`M${rootX - 70 * (1 - share)}-400h900v800h-900Z`, '#FFFFFF', share ** 2),
    );
    const rounded: Field = (_, across) => fish.shade + 1.4 * (across - 0.42) ** 2;
    const tailSkin = { ...fish, wash: [colourAlong(fish.wash, 0)] };
    const thorns = shares(fish.thorns.count - 1).map((share) => {
      const x = lerp(...fish.thorns.from, share);
      const at = trunk.place([x, 0]);
      return drawThorn(at, headingDegOf(at, trunk.place([x + 5, 0])), lerp(6, 3.6, share));
    });
    return onPage(
      [
        drawSide(fish, 1),
        drawSide(fish, -1),
        ...fish.tailFins.map((rim) => drawLobe(follow(rim).map(trunk.place), tailSkin)),
        masked(fadeIn.join(''), drawSkin(trunk.surface, tailSkin, rounded)),
        ...thorns,
      ].join(''),
    );
  };
}
