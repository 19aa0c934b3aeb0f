import { clipped, filled } from '../fish/engine/burin';
import { engraveBonyFish } from '../fish/plans/bonyFish';
import { bead } from '../lure/parts/engraving';
import { bars, gloss } from '../lure/parts/markings';
import { treble } from '../lure/parts/hooks';
import { BRONZE } from '../lure/parts/palette';
import { ellipse, placed, plate, squashed } from '../lure/parts/svg';
import { coil, wire } from '../lure/parts/wire';
import { drawShape } from '../prey/anatomy';
import { MINNOW, SMELT } from '../prey/freshwaterFish';
import { SAND_EEL } from '../prey/marineFish';
import { drawElastic, drawTiedHook } from './tackle';

/** Mounted for casting: the upper treble in the tail root and the lower one in the flank. */
export function drawDeadbait(): string {
  return plate(
    placed([1000, 0], 0, squashed(-1, 1.1, engraveBonyFish(SMELT))),
    wire('M-110 -40Q20 -10 130 -6L390 -12', 3.5, BRONZE),
    coil('M350 -11H384', 5, 4),
    placed([120, -6], -12, treble(160, BRONZE)),
    placed([396, -12], -14, treble(160, BRONZE)),
  );
}

export function drawHookedMinnow(): string {
  return plate(
    placed([0, 76], 0, drawTiedHook(220, -160, 9), bead([-110, 0], 26, '#8795A3')),
    placed([170, 0], 0, squashed(0.8, 0.8, engraveBonyFish(MINNOW))),
  );
}

export function drawHookedSandEel(): string {
  return plate(
    placed([50, 6], 0, drawTiedHook(400, 140)),
    engraveBonyFish(SAND_EEL),
    drawElastic('M190 0H370', 39, 9),
  );
}

export function drawMackerelStrip(): string {
  const outline =
    'M0 -50C40 -84 240 -76 400 -44C520 -20 620 -30 720 -60C640 30 500 60 380 56C240 56 60 90 6 56Z';
  const hook = drawTiedHook(300, 170, 11);
  return plate(
    hook,
    placed(
      [226, 70],
      0,
      placed([4, 16], 0, drawShape(outline, ['#C9786C', '#E9B4A0', '#B9584C'])),
      drawShape(
        outline,
        ['#1F6470', '#58A8A4', '#D2E0DC', '#F8F4EA', '#E6DCD8'],
        bars('#14222E', [0.03, 0.9], 19, 0.52),
        gloss([0.1, 0.8], 0.66),
      ),
    ),
    filled(ellipse([298, 72], 12, 9), '#14222E'),
    clipped('M150 -30H330V72H150Z', hook),
  );
}
