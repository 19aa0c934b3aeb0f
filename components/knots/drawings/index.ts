import type { KnotId } from '@/types/guideIds';

import type { KnotArt } from './cord';
import { IMPROVED_CLINCH, NON_SLIP_LOOP, UNI } from './eyeKnots';
import { ALBRIGHT, DOUBLE_UNI, STOP_KNOT, SURGEONS } from './joiningKnots';
import { DROPPER_LOOP, FIGURE_EIGHT_LOOP, LOOP_TO_LOOP } from './loopKnots';
import { PALOMAR } from './palomar';
import { KNOTLESS, SNELL } from './shankKnots';

export const KNOT_ART: Record<KnotId, KnotArt> = {
  palomar: PALOMAR,
  'improved-clinch': IMPROVED_CLINCH,
  uni: UNI,
  'non-slip-loop': NON_SLIP_LOOP,
  snell: SNELL,
  knotless: KNOTLESS,
  'double-uni': DOUBLE_UNI,
  albright: ALBRIGHT,
  surgeons: SURGEONS,
  'figure-eight-loop': FIGURE_EIGHT_LOOP,
  'loop-to-loop': LOOP_TO_LOOP,
  'dropper-loop': DROPPER_LOOP,
  'stop-knot': STOP_KNOT,
};
