import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import sharp from 'sharp';

import type { AnalysisPorts } from '@/services/photo/analyzePhoto';

import { createNodeFileStore } from './createNodeFileStore';
import { runNodeModel } from './runNodeModel';

/** The ports of photo ID for tests and scripts. All files are written under `directory`. */
export function createNodePhotoPorts(directory: string): AnalysisPorts {
  return {
    files: createNodeFileStore(directory),
    runModel: runNodeModel,
    photos: {
      async encodeJpeg(uri, { crop, maxEdgePx, quality }) {
        const image = sharp(fileURLToPath(uri)).autoOrient();
        if (crop) image.extract({ ...crop, left: crop.originX, top: crop.originY });
        const outputPath = path.join(directory, `${randomUUID()}.jpg`);
        const { width, height } = await image
          .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
          .jpeg({ quality: Math.round(quality * 100) })
          .toFile(outputPath);
        return { uri: pathToFileURL(outputPath).href, width, height };
      },
    },
  };
}
