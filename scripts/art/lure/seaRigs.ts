import { drawTinsel } from './parts/bunches';
import { bead, engraved, FLAT } from './parts/engraving';
import { drawFeather } from './parts/feathers';
import { drawWhipping } from './parts/flyTying';
import { singleHook } from './parts/hooks';
import { gloss, spaced } from './parts/markings';
import { BRASS, LEAD, ORANGE, RED, SILVER, STEEL, WHITE, YELLOW } from './parts/palette';
import { sideView } from './parts/surface';
import { placed, plate, upsideDown } from './parts/svg';
import { eyelet, knot, nylon, swivel } from './parts/wire';

/** A trace with a swivel at the rod end, a sinker at the other and a lure on each dropper. */
function drawLureString(lures: string[], dropperLength: number): string {
  const sinker = sideView(
    'M900 0C920 -10 970 -36 1004 -34C1044 -30 1044 30 1004 34C970 36 920 10 900 0Z',
  );
  const droppers = spaced([120, 640], lures.length).map((x, index) => {
    const dropper = [
      nylon(`M0 0Q4 ${dropperLength * 0.8} 44 ${dropperLength}`),
      placed([52, dropperLength + 3], 20, lures[index] ?? ''),
      knot('M-14 0H14'),
    ].join('');
    return placed([x, 0], 0, index % 2 ? upsideDown(dropper) : dropper);
  });
  return [
    nylon('M50 0H880'),
    placed([-20, 0], 0, swivel(64)),
    knot('M60 0H76'),
    knot('M856 0H872'),
    eyelet([890, 0], 11),
    engraved(sinker, { wash: LEAD, detail: [gloss()] }),
    ...droppers,
  ].join('');
}

export function drawMackerelFeathers() {
  const drawFeatheredHook = (colour: string) =>
    [
      singleHook(170, 68, { gauge: 6, metal: STEEL }),
      drawFeather('M30 0Q150 -24 280 -34', [4, 20, 22, 5], colour),
      drawFeather('M30 0Q160 -2 300 6', [4, 20, 24, 5], colour),
      drawTinsel({ upper: 'M30 0L280 -30', lower: 'M30 0L280 24', wash: SILVER, count: 3 }),
      drawWhipping('M12 0H60', [9, 12], RED),
    ].join('');
  return plate(drawLureString([WHITE, ORANGE, '#7FB4E0', YELLOW].map(drawFeatheredHook), 92));
}

export function drawSabiki() {
  const wing = sideView('M30 0C70 -22 130 -44 176 -40L160 -14L178 8C130 20 70 12 30 0Z');
  const fishSkin = [
    singleHook(112, 50, { gauge: 4.5, metal: BRASS }),
    engraved(wing, { wash: ['#F5C4D4', WHITE, '#BFE5DF'], tone: FLAT, edgeWidth: 1.8 }),
    drawTinsel({ upper: 'M30 0L190 -26', lower: 'M30 0L190 4', wash: ['#9CD7E0'], count: 2 }),
    drawWhipping('M16 0H46', [7, 8], RED),
    bead([0, 0], 15, '#A6E06A'),
  ].join('');
  return plate(
    drawLureString(
      Array.from({ length: 6 }, () => fishSkin),
      104,
    ),
  );
}
