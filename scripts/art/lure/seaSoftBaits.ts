import { clipped, stroked } from '../fish/engine/burin';
import { colourAlong } from '../fish/engine/colour';
import { bead, engraved, FLAT, graded, SOFT, type Finish } from './parts/engraving';
import { eye, fin, gills } from './parts/face';
import {
  bentHook,
  hookEye,
  drawJigHook,
  singleHook,
  drawThreadedBody,
  treble,
} from './parts/hooks';
import { drawJigEye } from './parts/jigHeads';
import { flake, gloss, ribs, scales, spaced, spray, stripe } from './parts/markings';
import { drawPaddleTailBody } from './parts/paddleTail';
import { BLACK, BLUE, ORANGE, PINK, RED, STEEL, WHITE, type Wash } from './parts/palette';
import { sideView, tube } from './parts/surface';
import { placed, plate } from './parts/svg';
import { coil, eyelet, nylon, swivel, wire } from './parts/wire';

export function drawSoftSandEel() {
  const wash: Wash = ['#4B6238', '#9AAE6A', '#DDE8DC', WHITE];
  const head = sideView('M-110 12C-70 -12 0 -36 70 -38V38C0 40 -70 32 -110 12Z');
  return plate(
    drawThreadedBody(
      drawJigHook(340, 112, { gauge: 9, metal: STEEL }),
      drawPaddleTailBody(tube('M30 0H870', [37, 40, 39, 34, 26, 16, 9]), 96, {
        wash,
        paint: [stripe('#8FC4DC', [0, 1], 0.52, 0.16)],
        detail: [ribs([0.1, 0.9], 44, -8, 0.7), flake(WHITE), gloss()],
      }),
    ),
    drawJigEye(-96, 48, 7),
    engraved(head, { wash, detail: [gills(0.82), gloss()] }),
    eye([-14, 0], 14, '#E4EBEE'),
  );
}

export function drawRubberEel() {
  const rubber: Finish = { wash: ['#B92F26', '#F0604A', RED], tone: SOFT };
  const tubing = tube(
    'M160 -62H230C320 -62 380 10 480 12H540C660 12 720 -70 830 -80C900 -86 950 -70 1000 -40',
    [27, 33, 33, 33, 33, 34, 34, 27, 4],
    'cut',
  );
  // A diagonal cut forms the tail and exposes the inside of the tube.
  const bore = tube('M570 20C670 12 724 -68 830 -78C900 -84 950 -68 994 -43', [15, 24, 26, 20, 2]);
  const drawSlantedCut = () =>
    stroked(bore.outline, 9, '#F8A08C') +
    engraved(bore, { wash: ['#7E211C', RED], tone: graded(0.6, 0.3, 0.1), edgeWidth: 1.6 });
  return plate(
    placed([-10, -62], 0, swivel(110)),
    bentHook('M136 -62H230C320 -62 380 10 480 12H560C700 12 700 196 566 196L456 190', {
      gauge: 11,
      metal: STEEL,
    }),
    hookEye([122, -62], { gauge: 10, metal: STEEL }),
    engraved(tubing, { ...rubber, detail: [gloss([0.04, 0.5]), drawSlantedCut] }),
    coil('M170 -62H192', 27, 3.5, [BLACK, '#778092']),
  );
}

export function drawGiantShad() {
  const wash: Wash = ['#27343F', '#5E7780', '#C2CFCE', WHITE];
  const body = sideView(
    'M100 -84C220 -106 380 -96 520 -66C640 -40 740 -20 850 -16C866 -10 866 20 850 22C740 24 660 50 540 80C400 114 220 116 100 88Z',
  );
  const head = sideView('M-70 14C-56 -36 30 -80 124 -90Q160 0 124 94C40 90 -52 62 -70 14Z');
  return plate(
    drawThreadedBody(
      placed([60, -30], 0, drawJigHook(380, 160, { gauge: 13, metal: STEEL })),
      fin('M480 -66Q510 -110 546 -122', 'M600 -42L626 -62', '#7F949A'),
      fin('M640 -36Q664 -70 696 -80', 'M740 -18L760 -36', '#7F949A'),
      drawPaddleTailBody(body, 200, {
        wash,
        detail: [scales([0.06, 0.8], 19), stripe(WHITE, [0, 0.88], 0.42, 0.035), gloss([0.1, 0.6])],
      }),
    ),
    placed([50, 0], 0, drawJigEye(-96, 96, 10)),
    eyelet([60, 96], 14),
    wire('M68 108Q260 176 470 136', 3),
    coil('M84 113L114 122', 5),
    coil('M430 143L458 138', 5),
    placed([480, 134], -4, treble(180, STEEL)),
    engraved(head, {
      wash,
      paint: [spray(ORANGE, [0, 1], [0.84, 1.3])],
      detail: [gills(0.72), gloss()],
    }),
    eye([14, -10], 27),
  );
}

export function drawOctopusSkirt() {
  const wash: Wash = ['#D9457A', '#F79AB6', '#FBD5DE', PINK];
  const glitter = flake(WHITE, BLUE);
  const mantle = sideView(
    'M60 0C60 -50 150 -84 250 -84C330 -84 390 -66 450 -62V62C390 66 330 84 250 84C150 84 60 50 60 0Z',
  );
  const drawArm = (side: number) => {
    const sway = 34 * Math.sin(side * 11);
    const spine = `M420 ${side * 50}C620 ${side * 52} 760 ${side * 90 + sway} ${960 + sway} ${side * 125 - sway}`;
    const colour = colourAlong(wash, (side + 1) / 2);
    return engraved(tube(spine, [12, 13, 12, 9, 2]), {
      wash: [colour],
      tone: FLAT,
      detail: [glitter],
      edgeWidth: 2,
    });
  };
  return plate(
    nylon('M-50 0H70'),
    bead([38, 0], 22, '#A6E06A'),
    ...spaced([-0.82, 0.82], 6).map(drawArm),
    placed([440, 20], 4, singleHook(360, 160, { gauge: 11, metal: STEEL })),
    ...spaced([-1, 1], 6).map(drawArm),
    engraved(mantle, { wash, tone: SOFT, detail: [glitter, gloss()], edgeWidth: 0 }),
    clipped('M0 -100H447V100H0Z', stroked(mantle.outline, 3)),
    eye([366, -6], 29, '#F1F7D8'),
  );
}
