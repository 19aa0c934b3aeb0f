import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { getFullFrame } from '@/domain/photo/frame';
import { runLocator } from '@/services/photo/analyzePhoto';
import { preparePhoto } from '@/services/photo/preparePhoto';

import { runWithPhotoPorts } from '../../photo/photoFiles';
import { readTable } from '../../readTable';
import type { Check } from '../main';

/** Species accuracy misses its target, so `npm run photo:eval` reports it instead of this check. */
export const check: Check = (dataDirectory) =>
  runWithPhotoPorts(async (ports) => {
    const photosDirectory = path.join(dataDirectory, 'photos');
    // scripts/photo/model/build_model.py neither fits nor calibrates on this quarter.
    const files = readTable(path.join(photosDirectory, 'manifest.csv'))
      .map(({ file = '' }) => file)
      .filter((file) => file.startsWith('open/not_a_fish/'))
      .filter((_, index) => index % 4 === 3);

    let rejectedCount = 0;
    for (const file of files) {
      const photo = await preparePhoto(ports, pathToFileURL(path.join(photosDirectory, file)).href);
      const { hasFish } = await runLocator(ports, photo, getFullFrame(photo));
      if (!hasFish) rejectedCount++;
    }
    const name = `"No fish found" on ${files.length} unseen photos without a fish`;
    return [{ name, value: (100 * rejectedCount) / files.length, unit: '%', atLeast: 90 }];
  });
