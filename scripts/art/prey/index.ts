import type { PreyId } from '@/types/guideIds';

import { bonyFish } from '../fish/plans/bonyFish';
import type { Drawing } from '../ink/drawing';
import { plate } from '../lure/parts/svg';
import {
  drawBrownShrimp,
  drawCrayfish,
  drawFreshwaterShrimp,
  drawKrill,
  drawShoreCrab,
  drawWaterFlea,
} from './crustaceans';
import { BLEAK, BULLHEAD, GOBY, MINNOW, SMELT, STICKLEBACK } from './freshwaterFish';
import { drawFrog } from './frog';
import { MENHADEN, SAND_EEL, SPRAT } from './marineFish';
import { drawBlueMussel, drawPondSnail, drawSquidBody } from './molluscs';
import { drawRagwormBody } from './ragworm';

export const DRAWINGS: Record<PreyId, Drawing> = {
  minnow: bonyFish(MINNOW),
  bleak: bonyFish(BLEAK),
  stickleback: bonyFish(STICKLEBACK),
  smelt: bonyFish(SMELT),
  bullhead: bonyFish(BULLHEAD),
  goby: bonyFish(GOBY),
  crayfish: drawCrayfish,
  'freshwater-shrimp': drawFreshwaterShrimp,
  'water-flea': drawWaterFlea,
  'pond-snail': drawPondSnail,
  frog: drawFrog,
  'sand-eel': bonyFish(SAND_EEL),
  sprat: bonyFish(SPRAT),
  menhaden: bonyFish(MENHADEN),
  'shore-crab': drawShoreCrab,
  'brown-shrimp': drawBrownShrimp,
  krill: drawKrill,
  ragworm: () =>
    plate(drawRagwormBody('M40 -20C160 -150 280 -130 370 0S560 150 660 20S860 -120 980 40')),
  'blue-mussel': drawBlueMussel,
  squid: () => plate(drawSquidBody()),
};
