import { expect, it } from 'vitest';

import { sampleRegion } from '@/domain/photo/sampleRegion';

const IMAGE = { width: 2, height: 1, data: Uint8Array.of(0, 64, 128, 192, 192, 192) };

function sampleImage(regionChanges, size = IMAGE) {
  const region = { center: { x: 1, y: 0.5 }, width: 2, height: 1, angle: 0, ...regionChanges };
  return [...sampleRegion(IMAGE, region, size)];
}

it('scales bytes to the range -1 to 1', () => {
  expect(sampleImage({})).toEqual([-1, -0.5, 0, 0.5, 0.5, 0.5]);
});

it('mirrors a region of negative width', () => {
  expect(sampleImage({ width: -2 })).toEqual([0.5, 0.5, 0.5, -1, -0.5, 0]);
});

it('interpolates between pixels', () => {
  expect(sampleImage({}, { width: 1, height: 1 })).toEqual([-0.25, 0, 0.25]);
});

it('fills the part outside the image with grey', () => {
  expect(sampleImage({ center: { x: 2, y: 0.5 } })).toEqual([0.5, 0.5, 0.5, 0, 0, 0]);
});
