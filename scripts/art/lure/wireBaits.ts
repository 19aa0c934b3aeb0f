import {
  drawBlade,
  drawHole,
  mountOnClevis,
  mountOnSwivel,
  drawStampedMetal,
} from './parts/blades';
import { bead, engraved, POLISHED, SOFT } from './parts/engraving';
import { eye, gills } from './parts/face';
import { drawJigHook } from './parts/hooks';
import { drawCollaredSkirt } from './parts/jigHeads';
import { gloss, hammered } from './parts/markings';
import {
  BLACK,
  CHARTREUSE,
  GOLD,
  GREEN,
  LEAD,
  RED,
  SILVER,
  SOLDER,
  WHITE,
  type Wash,
} from './parts/palette';
import { sheet, sideView, tube } from './parts/surface';
import { placed, plate, upsideDown } from './parts/svg';
import { eyelet, wire } from './parts/wire';

/** The weighted, skirted hook on the lower arm. Its nose is at the origin. */
function drawSkirtedHead(head: Wash, strands: Wash): string {
  const lead = sideView(
    'M0 0C20 -22 80 -42 130 -36C156 -32 164 -16 164 0C164 20 150 40 120 42C70 42 20 22 0 0Z',
  );
  return [
    placed([150, 0], 0, drawJigHook(400, 150, { gauge: 10 })),
    placed([176, 0], 3, drawCollaredSkirt(470, 80, strands, '#8495A6')),
    engraved(lead, { wash: head, detail: [gills(0.72), gloss()] }),
    eye([72, -4], 15, RED),
  ].join('');
}

export function drawSpinnerbait() {
  const upperArm = [
    ...[250, 276, 302].map((x) => bead([x, 0], 12, '#E2B548')),
    mountOnClevis(
      [216, 0],
      34,
      drawBlade('colorado', 150, { wash: GOLD, detail: [hammered([0.25, 0.9], 20)] }),
    ),
    eyelet([460, 0], 12),
  ];
  return plate(
    wire('M250 170L60 30C40 16 -10 40 -18 8C-22 -20 20 -22 44 -16L456 -192', 5.5),
    placed([44, -16], -23.2, ...upperArm),
    mountOnSwivel([484, -196], 5, drawBlade('willow', 330, { wash: SILVER })),
    placed(
      [240, 164],
      4,
      drawSkirtedHead([GREEN, CHARTREUSE, WHITE], [CHARTREUSE, '#EAF07E', WHITE, WHITE]),
    ),
  );
}

export function drawBuzzbait() {
  const wing = drawStampedMetal('M150 0L330 -104H400V0Z', { wash: SILVER }, 2);
  const cup = engraved(
    sheet('M330 -104C370 -130 420 -124 440 -96', 'M400 -20C406 -40 420 -70 440 -96'),
    { wash: LEAD, tone: SOFT },
  );
  return plate(
    placed(
      [20, -110],
      0,
      wing,
      cup,
      upsideDown(wing, cup),
      drawHole([320, -44], 12),
      drawHole([320, 44], 12),
    ),
    wire(
      'M330 150L150 130C90 120 60 30 30 10C10 0 -24 10 -24 -14C-24 -40 14 -30 34 -38L90 -100Q98 -110 114 -110H500l6 24',
      5.5,
    ),
    bead([154, -110], 14, SOLDER),
    engraved(tube('M428 -110H474', [20, 9, 8, 8], 'cut'), { wash: SILVER, tone: POLISHED }),
    placed(
      [320, 149],
      3,
      drawSkirtedHead([BLACK, '#697181', '#8B93A1'], ['#39404F', '#697181', RED, '#39404F']),
    ),
  );
}
