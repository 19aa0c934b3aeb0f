import { INK } from '../ink/drawing';
import { drawSkirt } from './parts/bunches';
import { bead, engraved, SOFT, type Finish } from './parts/engraving';
import { bentHook, hookEye, drawJigHook, drawThreadedBody } from './parts/hooks';
import { drawBallHead, drawJigEye } from './parts/jigHeads';
import { flake, gloss, ribs, spray } from './parts/markings';
import { BLACK, BLACK_NICKEL, LEAD, ORANGE, type Wash } from './parts/palette';
import { addRidges, sideView, tube } from './parts/surface';
import { placed, plate, upsideDown } from './parts/svg';
import { wire } from './parts/wire';

/** Seen from above, where both claws show. It is rigged tail first, as a crayfish flees. */
export function drawSoftCraw() {
  const finish: Finish = {
    wash: ['#6B4526', '#B07C42', '#8A5A2E'],
    tone: SOFT,
    detail: [flake(INK, ORANGE)],
  };
  const drawLimb = (path: string, radii: number[]) => engraved(tube(path, radii), finish);
  const drawPincer = (path: string, radii: number[]) =>
    engraved(tube(path, radii), { ...finish, paint: [spray(ORANGE, [0.6, 1], [-0.5, 1.5], 16)] });
  const side = [
    ...[330, 385, 440].map((x) => drawLimb(`M${x} -50Q${x - 4} -116 ${x + 54} -150`, [11, 9, 5])),
    drawLimb('M560 -14C680 -20 780 -50 900 -26', [7, 5, 3]),
    drawLimb('M490 -36Q560 -100 650 -118', [20, 20, 25]),
    drawPincer('M700 -116Q800 -76 890 -100', [24, 24, 15, 3]),
    drawPincer('M620 -110C720 -160 840 -190 950 -136', [22, 50, 42, 24, 3]),
    bead([556, -34], 12, BLACK),
  ].join('');
  return plate(
    wire('M0 0H40', 8, BLACK_NICKEL),
    hookEye([-18, 0], { gauge: 8 }),
    side,
    upsideDown(side),
    engraved(tube('M10 0H380', [36, 52, 62, 64]), {
      ...finish,
      detail: [ribs([0.14, 0.72], 6, -16, 3), flake(INK, ORANGE), gloss()],
    }),
    engraved(
      sideView(
        'M296 0C296 -50 320 -72 390 -72C480 -72 560 -40 610 0C560 40 480 72 390 72C320 72 296 50 296 0Z',
      ),
      {
        ...finish,
        detail: [ribs([0.56, 0.6], 2, -20, 1.6), flake(INK, ORANGE), gloss()],
      },
    ),
    bentHook('M420 14C440 10 440 -4 416 -4H316', { gauge: 9 }),
  );
}

export function drawSoftTube() {
  const wash: Wash = ['#6A6F5A', '#B4B590', '#8C8F6C'];
  const insertHead = engraved(tube('M24 0H210', [42, 40, 22]), { wash: LEAD });
  return plate(
    drawSkirt(
      {
        upper: 'M500 -56C640 -58 780 -90 930 -140',
        lower: 'M500 56C640 58 780 100 930 150',
        wash,
        count: 30,
      },
      '#B0562F',
      14,
    ),
    drawThreadedBody(
      placed([80, 0], 0, drawJigHook(480, 170, { gauge: 10 }), drawJigEye(-112, 92, 10)) +
        insertHead,
      engraved(sideView('M0 0C0 -44 40 -66 110 -66H520Q540 0 520 66H110C40 66 0 44 0 0Z'), {
        wash,
        tone: SOFT,
        detail: [flake(INK, '#B0562F'), gloss()],
      }),
    ),
  );
}

export function drawSoftLarva() {
  const finish: Finish = { wash: ['#A8642A', '#EDB866', '#C98838'], tone: SOFT };
  const drawLimb = (path: string) => engraved(tube(path, [11, 9, 8, 5]), finish);
  const legs = [130, 195, 260].map((x) =>
    drawLimb(`M${x} 30C${x - 30} 130 ${x - 10} 130 ${x + 70} 166`),
  );
  return plate(
    drawThreadedBody(
      drawJigHook(400, 170, { gauge: 8 }),
      ...legs,
      ...['M690 -4Q790 -30 880 -86', 'M690 0H910', 'M690 4Q790 30 880 86'].map(drawLimb),
      engraved(addRidges(tube('M260 0H730', [48, 70, 70, 52, 22]), 12), {
        ...finish,
        detail: [ribs([1 / 6, 11 / 12], 10, 14, 2.6), flake(INK), gloss()],
      }),
      engraved(tube('M100 0H320', [52, 62, 54]), { ...finish, detail: [flake(INK)] }),
      engraved(tube('M130 -36Q220 -62 330 -44', [18, 28, 8]), {
        ...finish,
        wash: ['#7A4520', '#B87A3A'],
      }),
      engraved(tube('M30 0H136', [42, 48]), finish),
    ),
    drawBallHead(44, '#D9AE4A'),
  );
}
