import { lerp, smoothStep } from '@/utils/maths';

import { INK, PAPER } from '../../ink/drawing';
import { between, polyline, shares, type Point } from '../../ink/geometry';
import type { Body } from './body';
import { crease, disc, filled, swell } from './burin';
import type { Eye } from './eye';
import { bump } from './skin';
import type { Field } from './surface';
import { curveThrough, distance, follow, heightsOf, pointAlong, type Trace } from './trace';

/** The free edge of each kind of cover, in per cent of the head's length and of its depth. */
const COVERS = {
  round: '76,20 92,29 100,50 96,72 83,90 62,100',
  pointed: '74,20 87,26 100,43! 94,56 87,75 75,91 56,100',
  fleshy: '88,30 98,44 100,60 93,82 76,100',
  slit: '97,44 100,56 99,68 95,78',
};

export interface Head {
  /** From the snout to the back of the gill cover. */
  length: number;
  /** `round` and `pointed` covers are bony and show their plates. */
  cover: keyof typeof COVERS;
  /** The outline of a sunfish's black flap. */
  earFlap?: Trace;
}

export interface ShapedHead {
  /** The x of the gill opening at a share of the body's depth. */
  gillAt(across: number): number;
  /** Adds the head's light and shade to the tone of the body. */
  model(tone: Field): Field;
  relief: string;
}

function drawPlates(edge: Point[], cheek: Point[]): string {
  const hinge = between(pointAlong(cheek, 0.02), pointAlong(edge, 0.1), 0.3);
  const ridges = shares(12).map((share) => {
    const rim = pointAlong(edge, lerp(0.2, 0.64, share));
    const ridge = shares(4).map((reach) => between(hinge, rim, lerp(0.4, 0.88, reach)));
    return swell(ridge, [0, 0.8, 0]);
  });
  const inset = (depth: number, from: number, to: number) =>
    shares(24).map((step) => {
      const share = lerp(from, to, step);
      return between(pointAlong(edge, share), pointAlong(cheek, share), depth);
    });
  const gillRays = [0.16, 0.32, 0.48].map((depth) =>
    swell(inset(depth, 0.5 + depth / 3, 1), [0, 1.1, 0.9, 0]),
  );
  return [
    filled(ridges.join(''), INK, 0.6),
    filled(gillRays.join('') + swell(inset(0.13, 0.1, 0.62), [0, 0.9, 0.9, 0]), INK, 0.8),
    crease(cheek, [0, 1.6, 2, 1.4, 0]),
  ].join('');
}

function drawNostril(body: Body, eye: Eye): string {
  const x = (eye.at[0] - eye.radius) * 0.7;
  const at: Point = [x, Math.max(eye.at[1] - eye.radius * 0.15, body.backAt(x) + 9)];
  return filled(disc(at, 4), PAPER, 0.5) + filled(disc(at, 2.4));
}

export function shapeHead(body: Body, { length, cover, earFlap }: Head, eye: Eye): ShapedHead {
  const onHead = (x: number, across: number) => body.surface(x / body.length, across);
  const plan = follow(COVERS[cover]).map(([x, y]): Point => [y / 100, (x / 100) * length]);
  const gillAt = heightsOf(plan);
  const edge = plan.map(([across, x]) => onHead(x, across));
  const cheekX = lerp(eye.at[0] + eye.radius, length, 0.42);
  const cheek = curveThrough([
    onHead(cheekX * 0.95, 0.32),
    onHead(cheekX, 0.54),
    onHead(cheekX * 0.95, 0.73),
    onHead(cheekX * 0.8, 0.84),
    onHead(cheekX * 0.58, 0.91),
  ]);
  const bony = cover === 'round' || cover === 'pointed';
  const [top, bottom] = [pointAlong(plan, 0)[0], pointAlong(plan, 1)[0]];

  const model: ShapedHead['model'] = (tone) => (along, across, point) => {
    const plain = tone(along, across, point);
    const x = along * body.length;
    const behind = x - gillAt(across);
    const open =
      smoothStep(top - 0.05, top + 0.1, across) * smoothStep(bottom + 0.1, bottom, across);
    if (behind > 0) return plain + 0.42 * Math.exp(-behind / 10) * open;
    const socket = 0.22 * bump(eye.radius * 1.2, eye.radius * 0.7, distance(point, eye.at));
    const hollow = bony ? 0.14 * bump(cheekX + 6, 9, x) * bump(0.54, 0.2, across) : 0;
    const lit = 0.65 * Math.exp(behind / 22) * open;
    return plain * (1 - lit) + socket + hollow;
  };
  const relief = [
    bony ? drawPlates(edge, cheek) : '',
    crease(edge, [0.3, 2.6, 3, 2.4, 1.2]),
    earFlap ? filled(polyline(follow(earFlap))) : '',
    drawNostril(body, eye),
  ].join('');
  return { gillAt, model, relief };
}
