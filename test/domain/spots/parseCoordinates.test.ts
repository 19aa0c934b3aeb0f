import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseCoordinates, writeCoordinates } from '@/domain/spots/parseCoordinates';

it.each([
  ['52.1, 5.18', 52.1, 5.18],
  ['(52.1,5.18)', 52.1, 5.18],
  ['52,1 5,18', 52.1, 5.18],
  ['52,1; 5,18', 52.1, 5.18],
  ['52,1, 5,18', 52.1, 5.18],
  ['52,1,5,18', 52.1, 5.18],
  ['52, 5', 52, 5],
  ['−33.87, 151.21', -33.87, 151.21],
  ['33.87° s, 151.21° e', -33.87, 151.21],
  ['5.18E 52.1N', 52.1, 5.18],
  [`N 59° 24.000' E 017° 30.000'`, 59.4, 17.5],
  [`59°24,6'N 5°30'V`, 59.41, -5.5],
  [`52°06'00.0"N 5°10'48.0"E`, 52.1, 5.18],
  ['51 30 -0 7.5', 51.5, -0.125],
])('reads %s', (text, lat, lon) =>
  expect(parseCoordinates(text)).toEqual({ position: { lat, lon } }),
);

it.each([
  ['', 'unreadable'],
  ['Reed Bay', 'unreadable'],
  ['52.1', 'unreadable'],
  ['52 6 5', 'unreadable'],
  ['52N 5S', 'unreadable'],
  ['52.1 6.5 5.1 7', 'unreadable'],
  ['52,5', 'ambiguous'],
  ['48.1 N 3.2 O', 'east-or-west'],
  ['95, 5', 'out-of-range'],
  ['52 61 N 5 10 E', 'out-of-range'],
])('refuses "%s" as %s', (text, problem) => expect(parseCoordinates(text)).toEqual({ problem }));

it('reads back what it writes', () => {
  const angle = (most) => fc.integer({ min: -most * 1e5, max: most * 1e5 }).map((n) => n / 1e5);
  const property = fc.property(angle(90), angle(180), (lat, lon) => {
    expect(parseCoordinates(writeCoordinates({ lat, lon }))).toEqual({ position: { lat, lon } });
  });
  fc.assert(property, { seed: 1 });
});
