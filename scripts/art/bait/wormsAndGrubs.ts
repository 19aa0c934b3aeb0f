import { stroked } from '../fish/engine/burin';
import { beside, curve, heading } from '../lure/parts/curve';
import { band, dots, gloss, ribs, spaced, spray } from '../lure/parts/markings';
import type { Wash } from '../lure/parts/palette';
import { placed, plate } from '../lure/parts/svg';
import { drawLimb, drawSegments, drawTube } from '../prey/anatomy';
import { drawRagwormBody } from '../prey/ragworm';
import { drawTiedHook } from './tackle';

export function drawEarthworm(): string {
  return plate(
    drawTiedHook(380, 170),
    drawTube(
      'M70 -130C170 -170 232 -100 238 -10C244 70 320 88 380 80C470 66 500 -80 600 -70C700 -60 680 140 780 140C840 140 870 80 890 20',
      [14, 27, 28, 27, 25, 22, 13],
      ['#8A4440', '#CC8474', '#DDA28C', '#B06C5C'],
      spray('#6A3444', [0, 0.14], [-0.2, 1.2]),
      ribs([0.015, 0.985], 84, 4, 1.1),
      band('#E29A68', [0.215, 0.275]),
      ribs([0.215, 0.275], 2, 4, 2),
      gloss([0.04, 0.96], 0.3),
    ),
  );
}

export function drawMaggots(): string {
  const drawMaggot = (path: string, wash: Wash) =>
    drawSegments(
      path,
      [50, 58, 55, 40, 9],
      11,
      wash,
      dots(
        '#3A281C',
        [
          [0.04, 0.36],
          [0.04, 0.64],
        ],
        5,
      ),
      band('#3A281C', [0.98, 1]),
      gloss(),
    );
  return plate(
    drawTiedHook(400, 220),
    drawMaggot('M366 50C500 -30 640 -50 790 10', ['#E2D2A4', '#FFF9E2', '#F6ECC8', '#DCC998']),
    drawMaggot('M368 166C500 230 640 250 780 180', ['#B02C28', '#EE7060', '#DC4C40', '#A82A26']),
  );
}

export function drawCasters(): string {
  const drawCaster = (path: string, wash: Wash) =>
    drawTube(path, [58, 74, 74, 56], wash, ribs([0.1, 0.9], 9, 9, 1.2), gloss());
  return plate(
    drawTiedHook(400, 140),
    drawCaster('M90 14H450', ['#A9501E', '#EDA448', '#D67C2C', '#9C4A1E']),
    drawCaster('M540 -90L850 -10', ['#8A3018', '#D2702E', '#B4501F', '#7A2C18']),
    drawCaster('M520 180L840 140', ['#4A1E16', '#96422A', '#702C1C', '#421C16']),
  );
}

export function drawBloodworms(): string {
  function drawLarva(path: string) {
    const spine = curve(path);
    const prolegs = [-28, 28].map((angleDeg) =>
      placed(spine.at(0.99), heading(spine, 1) + angleDeg, drawLimb('0,0 28,0', [6, 4], '#D6362E')),
    );
    return (
      prolegs.join('') +
      drawSegments(
        path,
        [15, 19, 18, 17, 14],
        13,
        ['#96161C', '#EA4A3C', '#B81E22'],
        band('#4A2018', [0, 0.04]),
        gloss(),
      )
    );
  }
  return plate(
    drawTiedHook(340, 180, 6),
    drawLarva('M290 60C400 20 440 -110 560 -100S700 30 820 -50'),
    drawLarva('M286 124C400 170 460 110 550 130S680 270 790 190'),
  );
}

export function drawLugworm(): string {
  const path = 'M20 0C120 -14 200 12 300 0S480 -6 560 0C720 6 730 216 570 220';
  const spine = curve(path);
  const tuft = 'M0 0l-11 17M0 0l-4 22M0 0l4 22M0 0l11 17';
  const gills = spaced([0.14, 0.58], 11).flatMap((position) =>
    [0, 180].map((angleDeg) =>
      placed(
        beside(spine, position, (angleDeg === 0 ? 1 : -1) * (24 + position * 22)),
        heading(spine, position) + angleDeg,
        stroked(tuft, 5.5),
        stroked(tuft, 3, '#D9483A'),
      ),
    ),
  );
  return plate(
    drawTiedHook(680, 220, 12),
    ...gills,
    drawSegments(
      path,
      [20, 32, 37, 44, 46, 38],
      19,
      ['#3E2A26', '#8F5A44', '#A9744E', '#54382C'],
      spray('#B99C5C', [0, 0.1], [-0.2, 1.2]),
      ribs([0.02, 0.98], 76, 4, 0.8),
      gloss(),
    ),
  );
}

export function drawHookedRagworm(): string {
  return plate(
    drawTiedHook(460, 180, 11),
    drawRagwormBody(
      'M10 0C120 -10 240 10 360 -4C470 -20 500 -130 600 -120S700 110 800 110Q860 110 900 50',
    ),
  );
}
