import { clamp } from '@/utils/maths';

const RADIANS_PER_DEGREE = Math.PI / 180;
const EQUATOR_KM = 40_075;

/** Web Mercator x: 0 at 180° west and 1 at 180° east. */
export function projectLongitude(lon: number): number {
  return lon / 360 + 0.5;
}

/** Web Mercator y: 0 at the map's northern edge and 1 at its southern edge. */
export function projectLatitude(lat: number): number {
  return clamp(0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI));
}

export function unprojectX(x: number): number {
  return (x - 0.5) * 360;
}

export function unprojectY(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** Returns the equivalent of `lon` from `west` up to, but not including, `west + 360`. */
export function wrapLongitude(lon: number, west = -180): number {
  return lon - 360 * Math.floor((lon - west) / 360);
}

export function getWorldWidthPx(zoom: number): number {
  return 256 * 2 ** zoom;
}

export function getKmPerPixel(lat: number, zoom: number): number {
  return (EQUATOR_KM * Math.cos(lat * RADIANS_PER_DEGREE)) / getWorldWidthPx(zoom);
}
