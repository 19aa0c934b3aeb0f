import { bead, engraved, SOFT, type Finish } from './parts/engraving';
import { eye, fin, gills } from './parts/face';
import { hair } from './parts/fibres';
import { bentHook, hookEye, jigHook, singleHook, treble } from './parts/hooks';
import { jigEye, threaded } from './parts/jigHeads';
import { flake, gloss, ribs, scales, spray, stripe } from './parts/markings';
import { paddleTail } from './parts/paddleTail';
import { BLUE, ORANGE, PINK, RED, STEEL, WHITE, type Wash } from './parts/palette';
import { sheet, sideView, tube } from './parts/surface';
import { placed, plate } from './parts/svg';
import { coil, eyelet, nylon, swivel, wire } from './parts/wire';

export function softSandEel() {
  const wash: Wash = ['#4B6238', '#9AAE6A', '#DDE8DC', WHITE];
  const head = sideView('M-110 12C-70 -12 0 -36 70 -38V38C0 40 -70 32 -110 12Z');
  return plate(
    threaded(
      jigHook(340, 112, { gauge: 9, metal: STEEL }),
      paddleTail([860, 0], 92, wash),
      engraved(tube('M30 0H870', [37, 40, 39, 34, 26, 16, 9]), {
        wash,
        paint: [stripe('#8FC4DC', [0, 1], 0.52, 0.16)],
        detail: [ribs([0.1, 0.9], 44, -8, 0.7), flake(WHITE), gloss()],
      }),
    ),
    jigEye(-96, 48, 7),
    engraved(head, { wash, detail: [gills(0.82), gloss()] }),
    eye([-14, 0], 14, '#E4EBEE'),
  );
}

export function rubberEel() {
  const rubber: Finish = { wash: ['#B92F26', '#F0604A', RED], tone: SOFT };
  const tail = sheet(
    'M500 -20C620 -10 700 -70 800 -92C870 -106 930 -90 990 -50',
    'M490 44C620 70 720 -6 810 -40C870 -60 930 -60 990 -50',
  );
  return plate(
    placed([-10, -62], 0, swivel(110)),
    bentHook('M136 -62H230C320 -62 380 10 480 12H560C700 12 700 196 566 196L456 190', {
      gauge: 11,
      metal: STEEL,
    }),
    hookEye([122, -62], { gauge: 10, metal: STEEL }),
    engraved(tail, { ...rubber, detail: [gloss([0.2, 0.85], 0.3)] }),
    engraved(tube('M160 -62H230C320 -62 380 10 480 12H540', [24, 31, 33, 33], 'cut'), {
      ...rubber,
      detail: [gloss()],
    }),
  );
}

export function giantShad() {
  const wash: Wash = ['#27343F', '#5E7780', '#C2CFCE', WHITE];
  const body = sideView(
    'M100 -84C220 -106 380 -96 520 -66C640 -40 740 -20 850 -16C866 -10 866 20 850 22C740 24 660 50 540 80C400 114 220 116 100 88Z',
  );
  const head = sideView('M-70 14C-56 -36 30 -80 124 -90Q160 0 124 94C40 90 -52 62 -70 14Z');
  return plate(
    threaded(
      placed([60, -30], 0, jigHook(380, 160, { gauge: 13, metal: STEEL })),
      fin('M480 -66Q510 -110 546 -122', 'M600 -42L626 -62', '#7F949A'),
      fin('M640 -36Q664 -70 696 -80', 'M740 -18L760 -36', '#7F949A'),
      paddleTail([856, 0], 190, wash),
      engraved(body, {
        wash,
        detail: [scales([0.06, 0.8], 19), stripe(WHITE, [0, 1], 0.42, 0.035), gloss([0.1, 0.6])],
      }),
    ),
    placed([50, 0], 0, jigEye(-96, 96, 10)),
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

export function octopusSkirt() {
  const wash: Wash = ['#D9457A', '#F79AB6', '#FBD5DE', PINK];
  const mantle = sideView(
    'M60 0C60 -50 150 -84 250 -84C330 -84 390 -66 450 -62Q466 0 450 62C390 66 330 84 250 84C150 84 60 50 60 0Z',
  );
  const arms = (count: number) =>
    hair(
      {
        upper: 'M420 -50C600 -56 780 -110 1000 -130',
        lower: 'M420 50C600 56 780 90 1000 110',
        wash,
        count,
        wave: 20,
        shortest: 0.8,
      },
      24,
    );
  return plate(
    nylon('M-50 0H70'),
    bead([38, 0], 22, '#A6E06A'),
    arms(14),
    placed([440, 20], 4, singleHook(360, 160, { gauge: 11, metal: STEEL })),
    arms(9),
    engraved(mantle, { wash, tone: SOFT, detail: [flake(WHITE, BLUE), gloss()] }),
    eye([366, -6], 29, '#F1F7D8'),
  );
}
