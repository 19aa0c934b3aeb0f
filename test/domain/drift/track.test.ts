import { expect, it } from 'vitest';

import { appendFixes } from '@/domain/drift/appendFixes';
import { getLiveMotion, locateCatchesOnTrack, summarizeTrack } from '@/domain/drift/measureTrack';
import { createTrackProjection, separateMarkers } from '@/domain/drift/projectTrack';
import { LIMITS } from '@/domain/records/limits';

const METRES_PER_DEGREE = 111_319.5;

const createFix = (seconds, northM, fields = {}) => ({
  lat: 52 + northM / METRES_PER_DEGREE,
  lon: 5,
  t: seconds * 1000,
  accuracyM: 4,
  speedMs: null,
  ...fields,
});

/** Northwards at 2 m/s, with a fix every 5 seconds. */
const createSteadyFixes = (fixCount) =>
  Array.from({ length: fixCount }, (_, index) => createFix(index * 5, index * 10));

it.each([
  ['a poor accuracy', createFix(5, 50, { accuracyM: 45 })],
  ['no accuracy', createFix(5, 10, { accuracyM: null })],
  ['an impossible jump', createFix(5, 400)],
  ['the position 0, 0', createFix(1e6, 0, { lat: 0, lon: 0 })],
  ['a repeated time', createFix(0, 10)],
  ['an earlier time', createFix(-5, 10)],
])('drops a fix with %s', (_name, badFix) => {
  expect(appendFixes([], [createFix(0, 0), badFix])).toMatchObject([{ lat: 52, lon: 5, t: 0 }]);
});

it('adds no distance for receiver noise at anchor', () => {
  const fixes = Array.from({ length: 121 }, (_, index) => createFix(index * 5, (index % 2) * 3));
  expect(summarizeTrack(appendFixes([], fixes))).toEqual({
    distanceKm: 0,
    durationMs: 600_000,
    speedKmh: 0,
  });
});

it('measures a drift that moves less than the noise between fixes', () => {
  const fixes = Array.from({ length: 201 }, (_, index) => createFix(index * 5, index * 0.5));
  expect(summarizeTrack(appendFixes([], fixes)).distanceKm).toBeCloseTo(0.1, 2);
});

it('adds nothing when the same fixes are appended twice', () => {
  const track = appendFixes([], createSteadyFixes(20));
  expect(appendFixes(track, createSteadyFixes(20))).toEqual(track);
});

it('downsamples a track that exceeds the record limit, without shortening it', () => {
  const fixes = createSteadyFixes(LIMITS.trackPoints + 1);
  const track = appendFixes([], fixes);
  expect(track.length).toBeLessThanOrEqual(LIMITS.trackPoints);
  expect(track.at(-1).t).toBe(fixes.at(-1).t);
});

it('leaves the run between two drifts out of the mean speed', () => {
  const track = appendFixes(
    [],
    [...createSteadyFixes(13), createFix(600, 5000), createFix(605, 5010)],
  );
  expect(summarizeTrack(track).speedKmh).toBeCloseTo(7.2, 1);
});

it('derives live speed and heading from the track', () => {
  const fixes = createSteadyFixes(13);
  expect(getLiveMotion(appendFixes([], fixes), fixes, 60_000)).toEqual({
    speedKmh: expect.closeTo(7.2, 1),
    headingDeg: 0,
  });
});

it("prefers the receiver's own speed", () => {
  const fixes = [createFix(0, 0, { speedMs: 0.5 })];
  expect(getLiveMotion(appendFixes([], fixes), fixes, 0).speedKmh).toBeCloseTo(1.8);
});

it('reports no motion once the signal is lost', () => {
  const fixes = createSteadyFixes(13);
  expect(getLiveMotion(appendFixes([], fixes), fixes, 120_000)).toBeNull();
});

it('locates only the catches made while recording', () => {
  const catches = [
    { id: 'during', caughtAt: 32_000 },
    { id: 'after', caughtAt: 900_000 },
  ];
  expect(locateCatchesOnTrack(appendFixes([], createSteadyFixes(13)), catches)).toMatchObject([
    { record: { id: 'during' }, point: { t: 30_000 } },
  ]);
});

it('projects a track across the antimeridian from west to east', () => {
  const positions = [
    { lat: -17, lon: 179.999 },
    { lat: -17, lon: -179.999 },
  ];
  const { projectPosition } = createTrackProjection(positions, 200, 100);
  expect(positions.map((position) => Math.round(projectPosition(position)[0]))).toEqual([
    -100, 100,
  ]);
});

it('separates markers at the same point', () => {
  expect(
    separateMarkers(
      [
        [10, 50],
        [10, 50],
      ],
      20,
    ),
  ).toEqual([
    [10, 50],
    [10, 30],
  ]);
});
