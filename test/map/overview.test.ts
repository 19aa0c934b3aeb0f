import { readFileSync } from 'node:fs';

import { decode } from 'fast-png';
import { unzipSync } from 'fflate';
import { expect, it, vi } from 'vitest';

import { BASE_COLORS, DEPTH_BANDS, OVERVIEW_REGIONS } from '@/constants/map';
import { projectLatitude, projectLongitude } from '@/domain/map/mercator';
import { getTileFileName } from '@/domain/map/tiles';
import { readTownLabels, unpackTileSet } from '@/services/map/overview';
import { sum } from '@/utils/maths';

import { createTestPhone } from '../support/createTestPhone';

const [WORLD, EUROPE, NORTH_AMERICA] = OVERVIEW_REGIONS;

const readArchive = ({ name }) => readFileSync(`assets/map/${name}.zip`);
const formatColor = (channels) => `#${Buffer.from(channels).toString('hex').toUpperCase()}`;
const createWorldArchive = (revision = 'first') => ({
  region: WORLD,
  revision,
  readBytes: vi.fn(async () => readArchive(WORLD)),
});

/** The colour of the bundled tile at a position, or `null` if there is no tile. */
function readColor(region, layer, lat, lon) {
  const z = region.maxZoom;
  const [x, y] = [projectLongitude(lon) * 2 ** z, projectLatitude(lat) * 2 ** z];
  const entryName = `${layer}/${getTileFileName({ z, x: Math.floor(x), y: Math.floor(y) })}`;
  const png = unzipSync(readArchive(region), { filter: ({ name }) => name === entryName })[
    entryName
  ];
  if (!png) return null;
  const { data, palette, width } = decode(png);
  return formatColor(
    palette[data[Math.floor((y % 1) * width) * width + Math.floor((x % 1) * width)]],
  );
}

function readDepthBand(region, lat, lon) {
  const pixelColor = readColor(region, 'depth', lat, lon);
  return DEPTH_BANDS.find(({ color }) => color === pixelColor);
}

it('keeps the bundled archives under 12 MB', () => {
  expect(sum(OVERVIEW_REGIONS.map((region) => readArchive(region).length))).toBeLessThan(
    12_000_000,
  );
});

it.each([
  ['the Skagerrak', EUROPE, 58.25, 9.5, 200],
  ['the southern North Sea', EUROPE, 52.6, 3.2, 20],
  ['the Bay of Biscay', EUROPE, 45, -5, 1000],
  ['the central Pacific', WORLD, 10, -170, 1000],
])('draws %s in the expected depth band', (_name, region, lat, lon, expectedFromM) => {
  expect(readDepthBand(region, lat, lon)?.fromM).toBe(expectedFromM);
});

it.each([
  ['Vänern', EUROPE, 59.05, 13.6],
  ['the IJsselmeer', EUROPE, 52.85, 5.25],
  ['the Oslofjord', EUROPE, 59.38, 10.56],
  ['the Boknafjord', EUROPE, 59.23, 5.7],
  ['the Limfjord', EUROPE, 56.92, 9.05],
  ['Lake Superior', NORTH_AMERICA, 47.7, -87],
  ['the Caspian Sea', WORLD, 42, 50.5],
])('draws %s as water without a depth', (_name, region, lat, lon) => {
  expect(readColor(region, 'base', lat, lon)).toBe(BASE_COLORS.base.water);
  expect(readDepthBand(region, lat, lon)).toBeUndefined();
});

it('unpacks valid PNG files with the night palette', async () => {
  const { files } = createTestPhone();

  const { directory } = await unpackTileSet(files, createWorldArchive(), 'base-night');

  const png = await files.readBytes(await files.findUri(`${directory}/0-0-0`));
  expect(formatColor(decode(png, { checkCrc: true }).palette[0])).toBe(
    BASE_COLORS['base-night'].land,
  );
});

it('unpacks town names with their accents', async () => {
  const { files } = createTestPhone();

  await unpackTileSet(files, createWorldArchive(), 'base');

  expect((await readTownLabels(files, 'base')).map(({ name }) => name)).toContain('Tromsø');
});

it('unpacks an archive only once', async () => {
  const { files } = createTestPhone();
  const archive = createWorldArchive();

  await unpackTileSet(files, archive, 'depth');
  await unpackTileSet(files, archive, 'depth');

  expect(archive.readBytes).toHaveBeenCalledOnce();
});

it('unpacks again when a release changes the archive', async () => {
  const { files } = createTestPhone();
  await unpackTileSet(files, createWorldArchive(), 'depth');
  const updatedArchive = createWorldArchive('second');

  await unpackTileSet(files, updatedArchive, 'depth');

  expect(updatedArchive.readBytes).toHaveBeenCalledOnce();
});

it('repeats an unpack that was interrupted', async () => {
  const { files } = createTestPhone();
  const archive = createWorldArchive();
  const fullDisk = { ...files, writeBytes: () => Promise.reject(new Error('ENOSPC')) };
  await expect(unpackTileSet(fullDisk, archive, 'depth')).rejects.toThrow('ENOSPC');

  const { directory } = await unpackTileSet(files, archive, 'depth');

  expect(await files.listFileNames(directory)).toContain('0-0-0');
});
