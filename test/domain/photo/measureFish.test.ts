import fc from 'fast-check';
import { expect, it } from 'vitest';

import { measureFish } from '@/domain/photo/measureFish';

const PHOTO = { width: 2560, height: 1920 };
const CARD = { kind: 'card', lengthCm: 8.56 };
const A4 = { kind: 'a4', lengthCm: 29.7 };

/** Marks a scene drawn at 22 px/cm and rotated by `angle`, each mark on the nearest pixel. */
function markScene({ reference = CARD, fishCm = 60, angle = 0, bendAngle = 0, pointCount = 2 }) {
  const project = (xCm, yCm) => ({
    x: Math.round(1280 + 22 * (xCm * Math.cos(angle) - yCm * Math.sin(angle))),
    y: Math.round(960 + 22 * (xCm * Math.sin(angle) + yCm * Math.cos(angle))),
  });
  const fish = Array.from({ length: pointCount }, (_, index) => {
    const fraction = index / (pointCount - 1) - 0.5;
    if (bendAngle === 0) return project(fishCm * fraction, 0);
    const radiusCm = fishCm / bendAngle;
    const turn = bendAngle * fraction;
    return project(radiusCm * Math.sin(turn), radiusCm * (1 - Math.cos(turn)));
  });
  return { reference: [project(0, 15), project(reference.lengthCm, 15)], fish };
}

function measureScene(scene) {
  return measureFish(markScene(scene), scene.reference ?? CARD, PHOTO);
}

const anyAngle = fc.double({ min: 0, max: 2 * Math.PI, noNaN: true });

it('measures a straight fish within 1% in any orientation', () => {
  const scenes = fc.record({ angle: anyAngle, fishCm: fc.integer({ min: 15, max: 85 }) });
  fc.assert(
    fc.property(scenes, (scene) => {
      expect(Math.abs(measureScene(scene).lengthCm / scene.fishCm - 1)).toBeLessThan(0.01);
    }),
    { seed: 1 },
  );
});

it('measures a fish bent by up to a half circle within 1% in any orientation', () => {
  const scenes = fc.record({
    angle: anyAngle,
    bendAngle: fc.integer({ min: -31, max: 31 }).map((tenths) => tenths / 10),
    pointCount: fc.integer({ min: 3, max: 8 }),
  });
  fc.assert(
    fc.property(scenes, (scene) => {
      expect(Math.abs(measureScene(scene).lengthCm / 60 - 1)).toBeLessThan(0.01);
    }),
    { seed: 2 },
  );
});

it('measures an eel in an S-curve within 1%', () => {
  const fish = Array.from({ length: 8 }, (_, index) => {
    const phase = (index / 7) * 2 * Math.PI;
    return { x: 220 * phase, y: 500 + 220 * Math.sin(phase) };
  });
  // One period of a unit sine wave is 7.6404 long.
  const expectedCm = 76.404;

  const { lengthCm } = measureFish({ ...markScene({ reference: A4 }), fish }, A4, PHOTO);

  expect(Math.abs(lengthCm / expectedCm - 1)).toBeLessThan(0.01);
});

it('ignores a bend point that lies on the snout', () => {
  const marks = markScene({ reference: A4 });
  const fish = [marks.fish[0], ...marks.fish];

  expect(measureFish({ ...marks, fish }, A4, PHOTO).lengthCm).toBe(60);
});

it('gives a smaller uncertainty with a longer reference', () => {
  expect(measureScene({ reference: A4 }).uncertaintyCm).toBeLessThan(
    measureScene({ reference: CARD }).uncertaintyCm,
  );
});

it('covers the true length when both ends of the card are marked 4 px too far out', () => {
  const marks = markScene({});
  marks.reference[0].x -= 4;
  marks.reference[1].x += 4;

  const { lengthCm, uncertaintyCm } = measureFish(marks, CARD, PHOTO);

  expect(Math.abs(lengthCm - 60)).toBeLessThan(uncertaintyCm);
});

it.each([
  [4, true],
  [20, false],
])('reports a reference of %d cm in a 116 cm scene as too small: %s', (lengthCm, expected) => {
  const reference = { kind: 'lure', lengthCm };

  expect(measureScene({ reference }).isReferenceTooSmall).toBe(expected);
});

it('flags a length that no catch can have', () => {
  const mistypedReference = { kind: 'other', lengthCm: 85.6 };

  expect(measureFish(markScene({}), mistypedReference, PHOTO).isWithinLimits).toBe(false);
});

it.each(['reference', 'fish'])('returns null while the %s has two identical ends', (target) => {
  const marks = markScene({});
  marks[target][1] = marks[target][0];

  expect(measureFish(marks, CARD, PHOTO)).toBeNull();
});
