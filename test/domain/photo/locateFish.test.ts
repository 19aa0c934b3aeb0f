import { expect, it } from 'vitest';

import { locateFish } from '@/domain/photo/locateFish';

const FRAME = { originX: 1000, originY: 0, width: 160, height: 160 };

function createFishMap(isFishCell) {
  return Float32Array.from({ length: 256 }, (_, index) =>
    Number(isFishCell(index % 16, Math.floor(index / 16))),
  );
}

it('centres the crop on the largest fish', () => {
  const fishMap = createFishMap(
    (column, row) => (row === 1 && column < 5) || (row === 9 && column >= 8),
  );

  expect(locateFish(fishMap, FRAME).center).toEqual({ x: 1120, y: 95 });
});

it('turns the crop along a diagonal fish', () => {
  const fishMap = createFishMap((column, row) => column === row);

  expect(locateFish(fishMap, FRAME).angle).toBeCloseTo(Math.PI / 4);
});

it('crops along the longer edge of a frame without a fish', () => {
  const crop = locateFish(
    createFishMap(() => false),
    { ...FRAME, height: 400 },
  );

  expect(crop).toEqual({
    center: { x: 1080, y: 200 },
    width: 400,
    height: 200,
    angle: Math.PI / 2,
  });
});
