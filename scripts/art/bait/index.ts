import type { BaitId } from '@/types/guideIds';

import type { Drawing } from '../ink/drawing';
import { drawDeadbait, drawHookedMinnow, drawHookedSandEel, drawMackerelStrip } from './fishBaits';
import {
  drawBoilies,
  drawBread,
  drawCheesePaste,
  drawLuncheonMeat,
  drawPellets,
  drawSweetcorn,
} from './preparedBaits';
import { drawHookedMussel, drawHookedSquid, drawPeelerCrab, drawPrawn } from './shellfish';
import {
  drawBloodworms,
  drawCasters,
  drawEarthworm,
  drawHookedRagworm,
  drawLugworm,
  drawMaggots,
} from './wormsAndGrubs';

/** Every bait is drawn on its hook, with the line entering from the left. */
export const DRAWINGS: Record<BaitId, Drawing> = {
  earthworm: drawEarthworm,
  maggot: drawMaggots,
  caster: drawCasters,
  bloodworm: drawBloodworms,
  sweetcorn: drawSweetcorn,
  bread: drawBread,
  boilie: drawBoilies,
  pellet: drawPellets,
  'luncheon-meat': drawLuncheonMeat,
  'cheese-paste': drawCheesePaste,
  deadbait: drawDeadbait,
  minnow: drawHookedMinnow,
  lugworm: drawLugworm,
  ragworm: drawHookedRagworm,
  'peeler-crab': drawPeelerCrab,
  'mackerel-strip': drawMackerelStrip,
  squid: drawHookedSquid,
  'sand-eel': drawHookedSandEel,
  mussel: drawHookedMussel,
  prawn: drawPrawn,
};
