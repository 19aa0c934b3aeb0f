import { expect, it } from 'vitest';

import { selectTileSources } from '@/domain/map/selectTileSources';
import { createViewport } from '@/domain/map/viewport';

const createSource = (name, overrides = {}) => ({
  name,
  directory: name,
  bounds: { west: 0, south: 50, east: 10, north: 55 },
  minZoom: 5,
  maxZoom: 7,
  tileSize: 512,
  ...overrides,
});
const OVERVIEW = ['base', 'base-night', 'depth'].map((name) => createSource(name));

function listDrawnDirectories(sources, { zoom = 9, baseName = 'base', showsDepth = true } = {}) {
  const viewport = createViewport({ lat: 52, lon: 5 }, zoom, { width: 358, height: 480 });
  return selectTileSources(sources, viewport, { baseName, showsDepth }).map(
    ({ directory }) => directory,
  );
}

it("draws the theme's base under the depth", () => {
  expect(listDrawnDirectories(OVERVIEW, { baseName: 'base-night' })).toEqual([
    'base-night',
    'depth',
  ]);
});

it('omits depth when it is switched off', () => {
  expect(listDrawnDirectories(OVERVIEW, { showsDepth: false })).toEqual(['base']);
});

it.each([
  [8, ['base', 'depth'], 11],
  [16, [], 12],
])('at %i times the size of its tiles, draws %j', (_, expectedDirectories, zoom) => {
  expect(listDrawnDirectories(OVERVIEW, { zoom })).toEqual(expectedDirectories);
});

it('replaces the overview depth with a download that has only depth', () => {
  const download = createSource('depth', { directory: 'download', minZoom: 8, maxZoom: 11 });

  expect(listDrawnDirectories([...OVERVIEW, download])).toEqual(['base', 'download']);
});

it('ignores a download that is out of view', () => {
  const bounds = { west: 17, south: 59, east: 19, north: 60 };
  const download = createSource('depth', { directory: 'download', bounds });

  expect(listDrawnDirectories([...OVERVIEW, download])).toEqual(['base', 'depth']);
});
