import type { Drawing } from '../../ink/drawing';
import type { Point } from '../../ink/geometry';
import { shapeBody, type Outline } from '../engine/body';
import { crease, disc, filled } from '../engine/burin';
import { drawLiddedEye, type Eye } from '../engine/eye';
import { drawLobe } from '../engine/lobe';
import { countershading, drawSkin, type Skin } from '../engine/skin';
import { follow, type Trace } from '../engine/trace';
import { onPage } from './page';

/** The outline runs on into the upper lobe of the tail, as a shark's backbone does. */
interface Shark extends Outline, Skin {
  eye: Eye;
  spiracleAt: Point;
  /** Gill slits, mouth and nostril. */
  openings: readonly Trace[];
  lateralLine: Trace;
  finSkin: Skin;
  /** Rims of the fins on the back, belly and tail. */
  medianFins: readonly Trace[];
  /** Rims of the fins that lie over the body. */
  pairedFins: readonly Trace[];
}

export function shark(fish: Shark): Drawing {
  return () => {
    const fins = (rims: readonly Trace[]) => rims.map((rim) => drawLobe(follow(rim), fish.finSkin));
    const relief = [
      ...fish.openings.map((opening) => crease(follow(opening), [0.8, 2.8, 2.8, 0.8])),
      crease(follow(fish.lateralLine), [0, 1, 1, 0]),
      filled(disc(fish.spiracleAt, 2.8)),
    ].join('');
    return onPage(
      [
        ...fins(fish.medianFins),
        drawSkin(shapeBody(fish).surface, fish, countershading(fish.shade), relief),
        ...fins(fish.pairedFins),
        drawLiddedEye(fish.eye),
      ].join(''),
    );
  };
}
