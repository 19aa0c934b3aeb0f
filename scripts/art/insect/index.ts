import type { InsectId } from '@/types/guideIds';

import type { Drawing } from '../ink/drawing';
import {
  BLUE_WINGED_OLIVE,
  CLARET_DUN,
  drawCaenis,
  drawMayfly,
  GREEN_DRAKE,
  LARGE_DARK_OLIVE,
  MARCH_BROWN,
  POND_OLIVE,
} from './mayflies';
import { drawDamselfly, drawFlyingAnt, drawGrasshopper, drawWaterBoatman } from './others';
import { CINNAMON_SEDGE, drawSedge, GRANNOM, GREAT_RED_SEDGE } from './sedges';
import { drawStonefly, LARGE_STONEFLY, YELLOW_SALLY } from './stoneflies';
import { drawBlackfly, drawCraneFly, drawHawthornFly, drawMidge } from './trueFlies';

export const DRAWINGS: Record<InsectId, Drawing> = {
  'green-drake': () => drawMayfly(GREEN_DRAKE),
  'blue-winged-olive': () => drawMayfly(BLUE_WINGED_OLIVE),
  'large-dark-olive': () => drawMayfly(LARGE_DARK_OLIVE),
  'march-brown': () => drawMayfly(MARCH_BROWN),
  'pond-olive': () => drawMayfly(POND_OLIVE),
  'claret-dun': () => drawMayfly(CLARET_DUN),
  caenis: drawCaenis,
  grannom: () => drawSedge(GRANNOM),
  'cinnamon-sedge': () => drawSedge(CINNAMON_SEDGE),
  'great-red-sedge': () => drawSedge(GREAT_RED_SEDGE),
  'large-stonefly': () => drawStonefly(LARGE_STONEFLY),
  'yellow-sally': () => drawStonefly(YELLOW_SALLY),
  midge: drawMidge,
  blackfly: drawBlackfly,
  'crane-fly': drawCraneFly,
  'hawthorn-fly': drawHawthornFly,
  damselfly: drawDamselfly,
  'water-boatman': drawWaterBoatman,
  'flying-ant': drawFlyingAnt,
  grasshopper: drawGrasshopper,
};
