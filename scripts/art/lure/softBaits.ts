import { INK } from '../ink/drawing';
import { bead, engraved, POLISHED, SOFT, type Finish, type Marking } from './parts/engraving';
import { eye, gills } from './parts/face';
import { skirt } from './parts/fibres';
import { bentHook, hookEye, jigHook, singleHook } from './parts/hooks';
import { ballHead, jigEye, offsetHook, threaded } from './parts/jigHeads';
import { flake, girth, gloss, groove, ribs, scales, spray, stripe } from './parts/markings';
import { paddleTail } from './parts/paddleTail';
import {
  BLACK,
  BLACK_NICKEL,
  BLUE,
  CHARTREUSE,
  LEAD,
  ORANGE,
  RED,
  WHITE,
  type Wash,
} from './parts/palette';
import { sheet, sideView, tube } from './parts/surface';
import { placed, plate, stroke, upsideDown } from './parts/svg';
import { knot, nylon, wire } from './parts/wire';

const GREEN_PUMPKIN: Wash = ['#5B5A2C', '#96924A', '#7F7A3A'];

export function paddleTailShad() {
  const body = sideView(
    'M36 -34C100 -62 220 -70 340 -62C520 -50 700 -20 850 -12C870 -8 870 18 850 18C720 16 620 42 500 72C360 106 150 104 36 40Z',
  );
  const wash: Wash = ['#44602F', '#8FAE4E', '#DCE29A', WHITE];
  return plate(
    threaded(
      jigHook(430, 160, { gauge: 10 }),
      paddleTail([852, 0], 150, wash),
      engraved(body, {
        wash,
        detail: [
          scales([0.1, 0.62], 18),
          ribs([0.68, 0.92], 9, 4),
          flake(INK, WHITE),
          gloss([0.06, 0.6]),
        ],
      }),
    ),
    ballHead(60),
    eye([-10, -6], 19),
  );
}

export function curlyTailGrub() {
  const tail = sheet(
    'M470 -26C600 -50 720 -70 810 -30C960 40 930 250 760 256C660 258 600 200 596 130',
    'M470 26C580 26 680 10 744 44C810 84 796 164 730 176C680 184 630 164 596 130',
  );
  const finish: Finish = { wash: ['#B7CB35', '#EAF07E', CHARTREUSE], tone: SOFT };
  return plate(
    threaded(
      jigHook(400, 160, { gauge: 10 }),
      engraved(tail, { ...finish, detail: [flake(INK, WHITE), gloss([0.15, 0.8], 0.3)] }),
      engraved(tube('M20 0H520', [50, 60, 61, 56, 46, 30]), {
        ...finish,
        detail: [ribs([0.1, 0.9], 19, 10, 2), flake(INK, WHITE), gloss()],
      }),
    ),
    ballHead(62),
  );
}

export function pinTail() {
  const body = sideView(
    'M0 0C6 -28 90 -50 220 -50C400 -50 560 -22 700 -14C800 -10 880 -22 950 -38C956 -38 957 -33 952 -31C880 -8 800 6 700 10C560 18 400 62 230 62C100 62 6 32 0 0Z',
  );
  return plate(
    nylon('M-70 -190L-84 20L-74 190'),
    threaded(
      placed([-84, 20], -4, singleHook(150, -104)),
      engraved(body, {
        wash: ['#4C5578', '#93A0C4', '#DCDDEB', WHITE],
        paint: [stripe('#B58AC4', [0.14, 0.8], 0.48, 0.12)],
        detail: [flake(INK, BLUE, WHITE), gills(0.17), gloss([0.1, 0.55])],
      }),
    ),
    knot('M-83 4L-82 -14'),
    eye([92, -8], 16, '#E4EBEE'),
  );
}

export function softJerkbait() {
  const body = sideView(
    'M16 0C24 -26 120 -44 260 -44C460 -44 660 -22 840 -10V10C700 20 600 34 500 56C400 80 260 84 170 66C90 50 20 26 16 0Z',
  );
  const finish: Finish = { wash: ['#8FA0A8', '#E2E8E6', WHITE, '#F1EBDD'], tone: SOFT };
  const lobe = engraved(tube('M800 0C860 -2 920 -20 990 -52', [10, 14, 15, 2]), finish);
  return plate(
    threaded(
      offsetHook(450, 150, -50),
      lobe,
      upsideDown(lobe),
      engraved(body, {
        ...finish,
        detail: [flake(INK, '#8FA0A8'), () => groove('M170 46Q330 74 500 38', 1.8), gloss()],
      }),
    ),
  );
}

export function stickWorm() {
  const body = tube(
    'M0 150C140 30 300 -20 470 -20C640 -20 810 30 960 160',
    [30, 38, 40, 40, 37, 30, 17],
  );
  const rubberRing: Marking = (surface) => stroke(girth(surface, 0.49, 7), 11, BLACK);
  return plate(
    nylon('M40 -220Q220 -214 356 -172'),
    threaded(
      placed([366, -168], 38, singleHook(215, 112, { gauge: 8 })),
      engraved(body, {
        wash: ['#4E6B33', '#8CA653', '#6D8A3E'],
        tone: SOFT,
        detail: [
          ribs([0.03, 0.3], 22, 6, 1.1),
          ribs([0.42, 0.97], 44, 6, 1.1),
          flake(INK, RED),
          gloss(),
          rubberRing,
        ],
      }),
    ),
    knot('M328 -180L348 -174'),
  );
}

export function ribbonWorm() {
  const finish: Finish = { wash: ['#5A3580', '#A578C6', '#74479C'], tone: SOFT };
  const tail = sheet(
    'M560 -6C620 -20 650 -110 730 -104C810 -98 800 20 850 20C890 20 880 -70 840 -130',
    'M560 26C650 30 680 -50 718 -46C750 -40 750 84 850 84C970 80 950 -80 840 -130',
  );
  const bulletWeight = sideView('M-140 -4C-110 -22 -70 -30 -34 -30V30C-70 30 -110 22 -140 4Z');
  return plate(
    nylon('M-200 0H-10'),
    engraved(bulletWeight, { wash: LEAD, tone: POLISHED }),
    threaded(
      offsetHook(270, 112, -24),
      engraved(tail, { ...finish, detail: [flake('#7FD0E0'), gloss([0.1, 0.9], 0.3)] }),
      engraved(tube('M16 0H260C380 0 460 40 600 4', [25, 28, 30, 28, 24, 16]), {
        ...finish,
        detail: [
          ribs([0.04, 0.3], 13, 5, 1.2),
          ribs([0.42, 0.95], 26, 5, 1.2),
          flake('#7FD0E0'),
          gloss(),
        ],
      }),
    ),
  );
}

/** Seen from above, where both claws show. It is rigged tail first, as a crayfish flees. */
export function softCraw() {
  const finish: Finish = {
    wash: ['#6B4526', '#B07C42', '#8A5A2E'],
    tone: SOFT,
    detail: [flake(INK, ORANGE)],
  };
  const limb = (path: string, radii: number[]) => engraved(tube(path, radii), finish);
  const pincer = (path: string, radii: number[]) =>
    engraved(tube(path, radii), { ...finish, paint: [spray(ORANGE, [0.6, 1], [-0.5, 1.5], 16)] });
  const side = [
    ...[330, 385, 440].map((x) => limb(`M${x} -50Q${x - 4} -116 ${x + 54} -150`, [11, 9, 5])),
    limb('M560 -14C680 -20 780 -50 900 -26', [7, 5, 3]),
    limb('M490 -36Q560 -100 650 -118', [20, 20, 25]),
    pincer('M700 -116Q800 -76 890 -100', [24, 24, 15, 3]),
    pincer('M620 -110C720 -160 840 -190 950 -136', [22, 50, 42, 24, 3]),
    bead([556, -34], 12, BLACK),
  ].join('');
  return plate(
    wire('M-6 0H40', 8, BLACK_NICKEL),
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
    bentHook('M420 14C440 10 440 -4 416 -4H300', { gauge: 9 }),
  );
}

export function softTube() {
  const wash: Wash = ['#6A6F5A', '#B4B590', '#8C8F6C'];
  const insertHead = engraved(tube('M24 0H210', [42, 40, 22]), { wash: LEAD });
  return plate(
    skirt(
      {
        upper: 'M500 -56C640 -58 780 -90 930 -140',
        lower: 'M500 56C640 58 780 100 930 150',
        wash,
        count: 30,
      },
      '#B0562F',
      14,
    ),
    threaded(
      placed([80, 0], 0, jigHook(500, 180, { gauge: 10 }), jigEye(-112, 92, 10)) + insertHead,
      engraved(sideView('M0 0C0 -44 40 -66 110 -66H520Q540 0 520 66H110C40 66 0 44 0 0Z'), {
        wash,
        tone: SOFT,
        detail: [flake(INK, '#B0562F'), gloss()],
      }),
    ),
  );
}

export function softLarva() {
  const finish: Finish = { wash: ['#A8642A', '#EDB866', '#C98838'], tone: SOFT };
  const limb = (path: string) => engraved(tube(path, [11, 9, 8, 5]), finish);
  const legs = [130, 195, 260].map((x) =>
    limb(`M${x} 30C${x - 30} 130 ${x - 10} 130 ${x + 70} 166`),
  );
  return plate(
    threaded(
      jigHook(400, 170, { gauge: 8 }),
      ...legs,
      ...['M690 -4Q790 -30 880 -86', 'M690 0H910', 'M690 4Q790 30 880 86'].map(limb),
      engraved(tube('M260 0H730', [46, 66, 66, 48, 20]), {
        ...finish,
        detail: [ribs([0.16, 0.9], 10, 14, 3.2), flake(INK), gloss()],
      }),
      engraved(tube('M100 0H320', [52, 62, 54]), { ...finish, detail: [flake(INK)] }),
      engraved(tube('M130 -36Q220 -62 330 -44', [18, 28, 8]), {
        ...finish,
        wash: ['#7A4520', '#B87A3A'],
      }),
      engraved(tube('M30 0H136', [42, 48]), finish),
    ),
    ballHead(44, '#D9AE4A'),
  );
}

/** Drawn as it rests on the bottom, standing on its head. */
export function finesseStick() {
  const mushroomHead = sideView('M-52 0C-52 -44 -16 -66 22 -66V66C-16 66 -52 44 -52 0Z');
  return plate(
    placed(
      [0, 140],
      -20,
      threaded(
        jigHook(330, 150, { gauge: 9 }),
        engraved(tube('M-20 0H720', [54, 56, 56, 54, 46]), {
          wash: GREEN_PUMPKIN,
          tone: SOFT,
          detail: [
            ribs([0.08, 0.4], 14, 9, 1.3),
            ribs([0.56, 0.94], 17, 9, 1.3),
            flake(INK, ORANGE),
            gloss(),
          ],
        }),
      ),
      placed([-8, 0], 0, jigEye(-96, 84)),
      engraved(mushroomHead, {
        wash: ['#EAF07E', CHARTREUSE, '#A9BE35'],
        tone: SOFT,
        detail: [gloss()],
      }),
    ),
  );
}
