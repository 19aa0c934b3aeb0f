import fc from 'fast-check';
import { expect, it } from 'vitest';

import { getScaleBar } from '@/domain/map/getScaleBar';
import { selectTownLabels } from '@/domain/map/selectTownLabels';
import { suggestAreaName } from '@/domain/map/suggestAreaName';
import { listTileRanges } from '@/domain/map/tiles';
import {
  containsBounds,
  containsPosition,
  createViewport,
  createViewportFromBounds,
  getCenter,
  getEnclosingBounds,
  getFittingZoom,
} from '@/domain/map/viewport';
import { convertToBounds, convertToRegion } from '@/native/mapRegion';

const SIZE = { width: 358, height: 480 };
const UTRECHT = { lat: 52.1, lon: 5.18 };
const FIJI = { west: 179, south: -17, east: 181, north: -16 };
const anyPosition = fc.record({
  lat: fc.double({ min: -75, max: 75, noNaN: true }),
  lon: fc.double({ min: -180, max: 179.99, noNaN: true }),
});

it('recovers the zoom from the bounds that a map reports', () => {
  const { bounds } = createViewport(UTRECHT, 9.5, SIZE);

  expect(createViewportFromBounds(bounds, SIZE).zoom).toBeCloseTo(9.5);
});

it('fits any set of positions into the viewport', () => {
  const property = fc.property(fc.array(anyPosition, { minLength: 1 }), (positions) => {
    const enclosing = getEnclosingBounds(positions);
    const zoom = Math.min(getFittingZoom(enclosing, SIZE), 17);
    const { bounds } = createViewport(getCenter(enclosing), zoom, SIZE);
    return positions.every((position) => containsPosition(bounds, position));
  });

  fc.assert(property, { seed: 7 });
});

it('treats any bounds as containing themselves', () => {
  const property = fc.property(anyPosition, (center) => {
    const { bounds } = createViewport(center, 9, SIZE);
    return containsBounds(bounds, bounds);
  });

  fc.assert(property, { seed: 7 });
});

it('encloses positions on both sides of the antimeridian the short way', () => {
  const positions = [
    { lat: -17, lon: 179 },
    { lat: -16, lon: -179 },
  ];

  expect(getEnclosingBounds(positions)).toEqual(FIJI);
});

it('splits a tile range at the antimeridian', () => {
  expect(listTileRanges(FIJI, 7)).toMatchObject([
    { minX: 127, maxX: 127 },
    { minX: 0, maxX: 0 },
  ]);
});

it('converts bounds to a native region and back', () => {
  expect(convertToBounds(convertToRegion(FIJI))).toEqual(FIJI);
});

it("reads Android's negative longitude delta across the antimeridian", () => {
  const region = { latitude: -16.5, longitude: 180, latitudeDelta: 1, longitudeDelta: -358 };

  expect(convertToBounds(region)).toEqual(FIJI);
});

it.each([
  ['metric', 10],
  ['imperial', 16.09],
])('gives the %s scale bar a round length', (units, expectedKm) => {
  expect(getScaleBar(createViewport(UTRECHT, 9, SIZE), units).distanceKm).toBeCloseTo(expectedKm);
});

it('omits a town label that would overlap a more important one', () => {
  const labels = [
    { name: 'Utrecht', ...UTRECHT, minZoom: 5 },
    { name: 'Zeist', lat: 52.09, lon: 5.23, minZoom: 6 },
  ];

  expect(selectTownLabels(labels, createViewport(UTRECHT, 8, SIZE), [])).toEqual([labels[0]]);
});

it('names an area by its coordinates if no landmark is in view', () => {
  const landmarks = [{ name: 'Oslo', lat: 59.9, lon: 10.7 }];

  expect(suggestAreaName(createViewport(UTRECHT, 9, SIZE), landmarks)).toBe('52.1, 5.18');
});
