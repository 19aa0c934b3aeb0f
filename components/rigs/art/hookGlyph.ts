import { moved, stroke, TINT, transformed, tube, type Point } from '@/components/sketch/shapes';
import { knotOf } from '@/domain/rigs/rigParts';
import type { HookPart } from '@/types/rig';

import { BAITS, type BaitArt } from './baits';
import type { Callout, LabelledGlyph } from './glyph';
import type { LureArt } from './hardLures';
import { HOOKS } from './hooks';
import { LURE_SHAPES } from './lureShapes';
import { onJigHead } from './softLures';

/** The length from which a bait is a whole fish or a strip of one. */
const LONG_BAIT = 42;

function mountBait(bait: BaitArt, { hook, mount }: HookPart): LureArt {
  if (hook.type === 'jig')
    return { ...onJigHead(moved(bait.shapes, 26, 0)), middle: [32 + bait.length, 12] };
  const { shapes, bend } = HOOKS[hook.type];
  const hanging = (all: LureArt['shapes'], endX: number): LureArt => ({
    shapes: all,
    hangDeg: 90,
    middle: [endX - Math.min(14, bait.length / 2), -13],
    lowest: [endX, 0],
  });

  if (mount === 'hair') {
    const endX = bend[0] + 12 + bait.length;
    const whipping = stroke('M7 -2v4M9.4 -2v4M11.8 -2v4M14.2 -2v4M16.6 -2v4', 1.3);
    const stop = tube(`M${endX + 1} -2v7`, 1.4, TINT.white);
    return hanging(
      [
        stroke(`M6 1.4H${endX}`),
        ...shapes,
        whipping,
        ...moved(bait.shapes, bend[0] + 12, 1.4),
        ...stop,
      ],
      endX + 3,
    );
  }
  if (mount === 'pennell') {
    const upper = transformed(shapes, 'scale(1 -1)');
    return hanging(
      [
        stroke('M0 0H36', 1.4),
        ...moved(bait.shapes, 54 - bait.length / 1.4, 0),
        ...upper,
        ...moved(shapes, 34, 0),
      ],
      36 + bend[0],
    );
  }
  if (hook.type === 'treble' && bait.length >= LONG_BAIT) {
    // A dead fish is cast tail up, with one treble in the tail root and one in the flank.
    return hanging(
      [
        ...moved(bait.shapes, 66, -8, 180),
        stroke('M20 0H28', 1.4),
        ...shapes,
        ...moved(shapes, 27, 0),
      ],
      70,
    );
  }
  return hanging(
    [...shapes, ...moved(bait.shapes, bend[0] - 1, bend[1] + 1)],
    bend[0] + bait.length,
  );
}

function turned([x, y]: Point, degrees: number): Point {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return [x * cos - y * sin, x * sin + y * cos];
}

export function hookGlyph(part: HookPart, heldDeg?: number): LabelledGlyph {
  const { offering } = part;
  const art =
    offering.kind === 'lure' ? LURE_SHAPES[offering.id](part) : mountBait(BAITS[offering.id], part);
  const knot = knotOf(part);
  const calloutsAt = (eye: Point, body: Point): Callout[] => {
    if (!art.comesHooked)
      return [
        { part, anchor: eye },
        { part, about: 'offering', anchor: body },
      ];
    const lure: Callout = { part, about: 'hooked-lure', anchor: body };
    return knot ? [{ part: { kind: 'knot', knot }, anchor: eye }, lure] : [lure];
  };
  if (part.mount === 'standing') {
    // Art with `comesHooked` is drawn point down, so it is mirrored vertically.
    return {
      shapes: [
        ...transformed(art.shapes, `translate(0 22) scale(1 ${art.comesHooked ? -1 : 1})`),
        stroke('M0 20v4', 3.4),
      ],
      height: 24,
      callouts: calloutsAt([22, 3], [art.lowest[0] - 4, 22 + art.lowest[1]]),
    };
  }
  const turnDeg = heldDeg ?? art.hangDeg;
  return {
    shapes: [...moved(art.shapes, 0, 0, turnDeg), ...(knot ? [stroke('M0 -4v3', 3.2)] : [])],
    height: turned(art.lowest, turnDeg)[1],
    callouts: calloutsAt(art.hookAt ?? [2, -2], turned(art.middle, turnDeg)),
    endsLine: true,
  };
}
