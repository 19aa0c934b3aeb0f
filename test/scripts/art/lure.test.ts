import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { expect, it } from 'vitest';

import { drawJigHook } from '@/scripts/art/lure/parts/hooks';
import { plate } from '@/scripts/art/lure/parts/svg';
import { LURE_IDS } from '@/types/guideIds';

it.each(['.webp', '-thumb.webp'])('has a distinct %s image for every lure', async (suffix) => {
  const images = await Promise.all(
    LURE_IDS.map((id) => readFile(`assets/guide/lure/${id}${suffix}`, 'base64')),
  );

  expect(new Set(images).size).toBe(LURE_IDS.length);
});

it.each([160, -160])('points a hook with gape %i towards its eye', async (gape) => {
  const hookLength = 400;
  const image = await sharp(Buffer.from(plate(drawJigHook(hookLength, gape)))).toBuffer();

  const { info } = await sharp(image).trim().toBuffer({ resolveWithObject: true });

  // A reversed point would extend past the bend and increase the width.
  expect(info.width).toBeLessThanOrEqual(hookLength);
});
