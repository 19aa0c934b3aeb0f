import { clipped, outlined, stroked } from '../fish/engine/burin';
import { spline } from '../ink/geometry';
import { bead } from '../lure/parts/engraving';
import { gloss, ribs, spaced, spray } from '../lure/parts/markings';
import { BLACK, WHITE, type Wash } from '../lure/parts/palette';
import { ellipse, placed, plate, squashed } from '../lure/parts/svg';
import { createSpeckles, drawMirrored, drawShape, drawTube } from './anatomy';

export function drawPondSnail(): string {
  const shellWash: Wash = ['#6E5230', '#C9A468', '#A9834A', '#6A4E2C'];
  const bodyWash: Wash = ['#6A6A54', '#A39E7E', '#C4BC98'];
  const whorl = drawShape(
    'M-70 0C-70 -70 -30 -104 10 -100C56 -94 80 -50 80 0C80 50 40 92 -6 98C-50 100 -70 60 -70 0Z',
    shellWash,
    ribs([0.2, 0.9], 7, 10, 1),
    gloss([0.35, 0.9]),
  );
  const spire = [
    [530, 0.14],
    [500, 0.25],
    [452, 0.42],
    [376, 0.64],
    [268, 0.94],
  ] as const;
  return plate(
    drawShape('M200 124C180 80 170 40 176 -4C204 40 236 76 262 110Z', bodyWash),
    drawShape(
      'M96 176C100 126 170 96 260 90C400 70 600 130 760 196C600 214 300 212 140 206Q98 202 96 176Z',
      bodyWash,
      createSpeckles('#EFE6BC', 150, 2.6),
    ),
    drawShape('M150 138C110 104 76 66 52 20C110 52 166 84 216 116Z', bodyWash),
    bead([160, 146], 8, BLACK),
    placed(
      [400, 30],
      -17,
      ...spire.map(([x, scale]) => placed([x, -6], 10, squashed(scale, scale, whorl))),
      drawShape(
        'M-160 50C-160 -60 -40 -146 90 -142C190 -138 244 -80 240 0C236 80 170 136 60 146C-40 150 -160 124 -160 50Z',
        shellWash,
        ribs([0.08, 0.94], 22, 26, 1),
        gloss(),
      ),
      drawTube('M-158 40C-150 110 -40 150 90 140', [5, 9, 9, 5], ['#E2CC9A']),
    ),
  );
}

/** Draws one valve, 720 long, with its hinge at the origin. */
export function drawMusselShell(): string {
  const outline =
    'M0 0C20 -60 200 -200 380 -236C540 -260 710 -180 720 -60C726 50 600 104 440 90C300 76 160 52 50 44Q0 36 0 0Z';
  const growthLines = spaced([0.16, 0.96], 15).map((scale) =>
    squashed(
      scale,
      scale,
      stroked(outline, 2 / scale),
      placed([4 / scale, 0], 0, stroked(outline, 1.4 / scale, '#B4C4DC', 0.6)),
    ),
  );
  return (
    drawShape(
      outline,
      ['#232C48', '#586C9C', '#36446E', '#222A44'],
      spray('#A98A5C', [0, 0.2], [-0.2, 1.2], 26),
      gloss([0.25, 0.85], 0.3),
    ) + clipped(outline, growthLines.join(''))
  );
}

export function drawBlueMussel(): string {
  const threads = spaced([-110, 110], 11).map((offset, index) => {
    const end = [260 + offset, 168 + (index % 3) * 14] as const;
    return (
      stroked(spline([[260, 50], [256 + offset * 0.3, 116], end]), 2.6, '#7A5C2C') +
      outlined(ellipse(end, 8, 4), '#C9AC6C', 1.2)
    );
  });
  return plate(...threads, drawMusselShell());
}

/** Draws a squid from above, from the mantle tip at the origin to the tentacle clubs at x = 1040. */
export function drawSquidBody(): string {
  const wash: Wash = ['#C98474', '#F3D9C8', '#F6E6D8', '#D9A08C'];
  const speckles = createSpeckles('#A4442F', 240, 3.6);
  return [
    drawShape(
      'M0 0C70 -50 150 -150 210 -150C260 -146 320 -80 380 -50V50C320 80 260 146 210 150C150 150 70 50 0 0Z',
      wash,
      speckles,
    ),
    drawMirrored(
      drawTube('M660 20C780 50 820 150 940 132', [10, 7, 7], wash),
      drawTube('M920 134Q990 128 1040 92', [7, 19, 15, 3], wash, createSpeckles('#A4442F', 26, 4)),
      ...[
        'M650 34C720 70 760 120 810 150',
        'M660 26C750 44 810 80 880 72',
        'M660 16C760 20 830 50 910 34',
        'M660 6C740 4 810 18 880 6',
      ].map((arm) => drawTube(arm, [15, 12, 8, 2], wash, createSpeckles('#A4442F', 30, 2.4))),
    ),
    drawTube('M520 0H700', [44, 54, 42], wash, createSpeckles('#A4442F', 60, 3)),
    drawMirrored(outlined(ellipse([618, 50], 27, 16), WHITE), bead([618, 55], 11, BLACK)),
    drawShape(
      'M0 0C100 -34 260 -76 420 -76Q510 -76 566 -64Q560 -20 584 0Q560 20 566 64Q510 76 420 76C260 76 100 34 0 0Z',
      wash,
      speckles,
      gloss(),
    ),
  ].join('');
}
