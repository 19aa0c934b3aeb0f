import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { afterAll, expect, it } from 'vitest';

import MODEL from '@/assets/models/classifier.json';
import { SPECIES } from '@/data/species';
import { createNodePhotoPorts } from '@/dev/node/createNodePhotoPorts';
import { rankSpecies } from '@/domain/photo/rankSpecies';
import { analyzePhoto } from '@/services/photo/analyzePhoto';
import { preparePhoto } from '@/services/photo/preparePhoto';
import { FISH_IDS } from '@/types/guideIds';

import { drawFishPhoto } from '../../support/drawFishPhoto';

const directory = mkdtempSync(path.join(tmpdir(), 'evenrise-photo-'));
const ports = createNodePhotoPorts(directory);
afterAll(() => rmSync(directory, { recursive: true }));

async function identifyBytes(bytes, frame?) {
  const file = path.join(directory, 'input.jpg');
  writeFileSync(file, bytes);
  const photo = await preparePhoto(ports, pathToFileURL(file).href);
  const analysis = await analyzePhoto(ports, photo, frame);
  const [best] = rankSpecies(Object.values(SPECIES), analysis);
  return { hasFish: analysis.hasFish, speciesId: best.species.id };
}

it('bundles a model for exactly the fish of the guide', () => {
  expect(MODEL.speciesIds.toSorted()).toEqual(FISH_IDS.toSorted());
});

it.each(['perch', 'pike', 'mackerel'])('identifies a drawn %s', async (speciesId) => {
  const photo = await drawFishPhoto({ speciesId });

  expect(await identifyBytes(await photo.toBuffer())).toEqual({ hasFish: true, speciesId });
});

it('identifies a fish that lies at an angle', async () => {
  const photo = await drawFishPhoto({ speciesId: 'perch' });

  expect(await identifyBytes(await photo.rotate(35).toBuffer())).toEqual({
    hasFish: true,
    speciesId: 'perch',
  });
});

it('identifies a 48-megapixel photo with an EXIF rotation', async () => {
  const photo = await drawFishPhoto({ speciesId: 'perch' });
  const bytes = await photo
    .rotate(270)
    .resize(6000, 8000, { kernel: 'nearest' })
    .withMetadata({ orientation: 6 })
    .toBuffer();

  expect(await identifyBytes(bytes)).toEqual({ hasFish: true, speciesId: 'perch' });
});

it('identifies the framed fish and not the larger one beside it', async () => {
  const photo = await drawFishPhoto(
    { speciesId: 'perch', top: 0 },
    { speciesId: 'pike', width: 700, left: 800, top: 800 },
  );
  const frame = { originX: 780, originY: 780, width: 740, height: 390 };

  expect(await identifyBytes(await photo.toBuffer(), frame)).toEqual({
    hasFish: true,
    speciesId: 'pike',
  });
});

it.each([
  [1600, 1200],
  [1, 1],
  [2000, 4],
])('finds no fish in an empty photo of %d x %d', async (width, height) => {
  const photo = await drawFishPhoto();

  expect(await identifyBytes(await photo.resize(width, height).toBuffer())).toMatchObject({
    hasFish: false,
  });
});

it('rejects a file that is not an image', async () => {
  await expect(identifyBytes('not a photo')).rejects.toThrow('unsupported image format');
});
