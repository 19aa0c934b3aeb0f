import { z } from 'zod';

import type { Position } from '@/types/measures';
import { findTimeZoneWithOffset } from '@/utils/findTimeZoneWithOffset';
import { instantAt } from '@/utils/localTime';
import { MINUTE_MS } from '@/utils/time';

import { position as positionSchema } from '../records/schemas';
import { timeZoneAt } from '../sky/timeZoneAt';
import { toWallTime, type WallTime } from './wallTime';

/** `null` marks a value that the photo does not carry. */
export interface PhotoMetadata {
  takenAt: WallTime | null;
  position: Position | null;
}

type ExifTags = Record<string, unknown>;

const DATE_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d)/;
const OFFSET_PATTERN = /^[+-][01]\d:[0-5]\d$/;
/** A camera whose clock was never set reports the start of an epoch. */
const MIN_PHOTO_DATE = '1990-01-01';

/** iOS reports a magnitude, and Android a value that already has its sign. */
function readCoordinate(degrees: unknown, hemisphere: unknown): number | null {
  if (typeof degrees !== 'number') return null;
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(degrees) : degrees;
}

function readPosition(tags: ExifTags): Position | null {
  const { data: position } = positionSchema.safeParse({
    lat: readCoordinate(tags.GPSLatitude, tags.GPSLatitudeRef),
    lon: readCoordinate(tags.GPSLongitude, tags.GPSLongitudeRef),
  });
  // Android redacts a position by zeroing both coordinates.
  return position && (position.lat !== 0 || position.lon !== 0) ? position : null;
}

function readTakenAt(
  tags: ExifTags,
  position: Position | null,
  defaultTimeZone: string,
): WallTime | null {
  const [, year, month, day, time = ''] =
    DATE_TIME_PATTERN.exec(String(tags.DateTimeOriginal)) ?? [];
  const date = `${year}-${month}-${day}`;
  const isValid = z.iso.date().safeParse(date).success && z.iso.time().safeParse(time).success;
  if (!isValid || date < MIN_PHOTO_DATE) return null;

  const positionTimeZone = position && timeZoneAt(position);
  const offset = String(tags.OffsetTimeOriginal);
  if (!OFFSET_PATTERN.test(offset))
    return { date, time, timeZone: positionTimeZone ?? defaultTimeZone };

  const at = Date.parse(`${date}T${time}:00${offset}`);
  const utcOffsetMinutes = (instantAt(date, time, 'UTC') - at) / MINUTE_MS;
  return toWallTime(
    at,
    positionTimeZone ?? findTimeZoneWithOffset(utcOffsetMinutes, at, defaultTimeZone),
  );
}

/** Parses EXIF tags in the flat form that the system photo pickers report. */
export function parsePhotoMetadata(tags: ExifTags, defaultTimeZone: string): PhotoMetadata {
  const position = readPosition(tags);
  return { position, takenAt: readTakenAt(tags, position, defaultTimeZone) };
}
