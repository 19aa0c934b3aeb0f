import { expect, it } from 'vitest';

import { parsePhotoMetadata } from '@/domain/log/photoMetadata';
import { toInstant } from '@/domain/log/wallTime';

const parseTags = (tags) => parsePhotoMetadata(tags, 'America/Los_Angeles');
const DateTimeOriginal = '2024:04:10 16:25:09';

it.each([
  ['unsigned west', [38.5, 'N', 78.1234, 'W'], { lat: 38.5, lon: -78.1234 }],
  ['signed west', [38.5, 'N', -78.1234, 'W'], { lat: 38.5, lon: -78.1234 }],
  ['unsigned south', [0.3713, 'S', 36.05, 'E'], { lat: -0.3713, lon: 36.05 }],
  ['signed, without hemispheres', [-33.9, undefined, -70.6, undefined], { lat: -33.9, lon: -70.6 }],
  ['on the prime meridian', [51.48, 'N', 0, 'E'], { lat: 51.48, lon: 0 }],
  ['redacted to 0, 0', [0, '', 0, ''], null],
  ['out of range', [95, 'N', 10, 'E'], null],
  ['not a number', [NaN, 'N', NaN, 'E'], null],
  ['latitude only', [52, 'N', undefined, undefined], null],
])(
  'reads coordinates that are %s',
  (_name, [GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef], expected) => {
    expect(
      parseTags({ GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef }).position,
    ).toEqual(expected);
  },
);

it('keeps the date of a photo whose position was redacted', () => {
  const { takenAt } = parseTags({ DateTimeOriginal, GPSLatitude: 0, GPSLongitude: 0 });
  expect(takenAt).toMatchObject({ date: '2024-04-10', time: '16:25' });
});

it.each([
  ['-05:00', '2024-04-10T21:25Z'],
  ['-07:00', '2024-04-10T23:25Z'],
  ['+00:00', '2024-04-10T16:25Z'],
  ['+13:00', '2024-04-10T03:25Z'],
])('keeps both the wall clock and the instant of offset %s', (OffsetTimeOriginal, expectedUtc) => {
  const { takenAt } = parseTags({ DateTimeOriginal, OffsetTimeOriginal });
  expect([takenAt.time, toInstant(takenAt)]).toEqual(['16:25', Date.parse(expectedUtc)]);
});

it('keeps the instant of a half-hour offset', () => {
  const { takenAt } = parseTags({ DateTimeOriginal, OffsetTimeOriginal: '+05:30' });
  expect(toInstant(takenAt)).toBe(Date.parse('2024-04-10T10:55Z'));
});

it("reads a time without an offset in the zone of the photo's position", () => {
  const { takenAt } = parseTags({ DateTimeOriginal, GPSLatitude: 59.3, GPSLongitude: 18.1 });
  expect(toInstant(takenAt)).toBe(Date.parse('2024-04-10T14:25Z'));
});

it.each([
  '0000:00:00 00:00:00',
  '1970:01:01 00:00:12',
  '2024:02:30 10:00:00',
  '2024:04:10 25:00:00',
  '',
])('ignores the invalid time "%s"', (text) => {
  expect(parseTags({ DateTimeOriginal: text }).takenAt).toBeNull();
});

it('guesses nothing for a photo without tags', () => {
  expect(parseTags({})).toEqual({ takenAt: null, position: null });
});
