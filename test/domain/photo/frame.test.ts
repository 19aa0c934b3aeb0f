import { expect, it } from 'vitest';

import { moveFrameCorner } from '@/domain/photo/frame';

const PHOTO = { width: 1000, height: 800 };
const FRAME = { originX: 100, originY: 100, width: 400, height: 300 };

it('keeps a moved corner inside the photo', () => {
  expect(moveFrameCorner(FRAME, 0, { x: -50, y: 20 }, PHOTO)).toEqual({
    originX: 0,
    originY: 20,
    width: 500,
    height: 380,
  });
});

it('stops a corner before it reaches the opposite one', () => {
  expect(moveFrameCorner(FRAME, 2, { x: 0, y: 0 }, PHOTO)).toEqual({
    ...FRAME,
    width: 40,
    height: 40,
  });
});
