// The time and position that the catch form offers, against camera files from ianare/exif-samples.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { writeCoordinates } from '@/domain/spots/parseCoordinates';
import { readPhotoMetadata } from '@/services/log/readPhotoMetadata';

import type { Check } from '../main';

const EXPECTED_METADATA = {
  'gps-north-east.jpg': { time: '2008-10-22 16:28', position: '43.46745, 11.88513' },
  'gps-south-zero-degrees.jpg': { time: '2005-08-13 09:47', position: '-0.3713, 36.05642' },
  'iphone-gps-west.HEIC': { time: '2021-04-11 15:47', position: '39.05134, -94.28877' },
  'orientation-6.jpg': { time: null, position: null },
  'date-no-position.jpg': { time: '2008-05-30 15:56', position: null },
};

const files = { readBytes: async (uri: string) => new Uint8Array(await readFile(uri)) };

export const check: Check = (dataDirectory) =>
  Promise.all(
    Object.entries(EXPECTED_METADATA).map(async ([fileName, expected]) => {
      const uri = path.join(dataDirectory, 'angler-files', 'photos', fileName);
      const { takenAt, position } = await readPhotoMetadata(
        files,
        { uri, exif: null },
        'America/Los_Angeles',
      );
      const isTimeCorrect = (takenAt && `${takenAt.date} ${takenAt.time}`) === expected.time;
      const isPositionCorrect = (position && writeCoordinates(position)) === expected.position;
      return {
        name: `${fileName}, correct of time and position`,
        value: Number(isTimeCorrect) + Number(isPositionCorrect),
        atLeast: 2,
      };
    }),
  );
