import { outlined } from '../fish/engine/burin';
import { gloss, groove, ribs, stripe } from '../lure/parts/markings';
import { singleHook } from '../lure/parts/hooks';
import type { Wash } from '../lure/parts/palette';
import { ellipse, placed, plate, squashed } from '../lure/parts/svg';
import { createSpeckles, drawSegments, drawShape, drawTube } from '../prey/anatomy';
import { CRAB_WASH, drawClaw, drawCrabShell, drawTailFan } from '../prey/crustaceans';
import { drawMusselShell, drawSquidBody } from '../prey/molluscs';
import { drawElastic, drawTiedHook } from './tackle';

/** The peeled body on the hook, beside its discarded shell and claws. */
export function drawPeelerCrab(): string {
  const claw = placed([150, -90], -118, squashed(0.7, -0.7, drawClaw(CRAB_WASH, '#C9B45C')));
  return plate(
    drawTiedHook(440, 220, 13),
    ...[150, 215, 280, 345].map(
      (x) =>
        outlined(ellipse([x, 92], 24, 28), '#F6E2C4', 2.4) +
        outlined(ellipse([x, 102], 11, 9), '#D9803C', 1.4),
    ),
    drawShape(
      'M70 0C80 -80 170 -112 250 -112S420 -80 430 0C420 70 340 100 250 100S80 70 70 0Z',
      ['#55603A', '#96904C', '#E2A050', '#F3D6A4'],
      createSpeckles('#3A4426', 80, 4),
      gloss(),
    ),
    groove('M200 -90Q196 -20 250 0Q304 -20 300 -90'),
    drawElastic('M130 -4H370', 92, 9),
    placed([720, 90], 0, squashed(0.85, 0.85, claw, squashed(-1, 1, claw), drawCrabShell())),
  );
}

/** A whole squid on a Pennell pair. */
export function drawHookedSquid(): string {
  return plate(
    placed([430, 0], 0, singleHook(270, 150, { gauge: 11 })),
    placed([-50, 0], 0, drawTiedHook(170, -130, 10)),
    drawSquidBody(),
  );
}

export function drawHookedMussel(): string {
  return plate(
    drawTiedHook(410, 210, 12),
    drawShape(
      'M60 0C90 -70 200 -100 300 -90C400 -80 450 -20 436 40C410 110 280 104 200 84C130 66 70 50 60 0Z',
      ['#D9772C', '#F6B060', '#F8CC8C', '#E08C3C'],
      stripe('#54301E', [0.04, 0.99], 0.82, 0.12),
      ribs([0.2, 0.9], 16, 10, 0.8),
      gloss(),
    ),
    drawTube('M250 10Q310 6 350 44', [22, 19, 9], ['#54301E', '#8A5230']),
    drawElastic('M130 0H390', 78, 9),
    placed([540, 150], -16, squashed(0.52, 0.52, drawMusselShell())),
  );
}

export function drawPrawn(): string {
  const wash: Wash = ['#DC5C3C', '#F6A484', '#FBDCC8', '#F6C4AC'];
  return plate(
    drawTiedHook(560, 270, 13),
    placed([170, -6], 196, drawTailFan(140, 26, ['#C9442C', '#F08C68'])),
    drawSegments(
      'M150 -4C260 -10 340 -26 430 -10C600 30 610 230 440 250',
      [24, 46, 64, 78, 84, 74],
      8,
      wash,
      createSpeckles('#C9442C', 120, 2.6),
      gloss(),
    ),
  );
}
