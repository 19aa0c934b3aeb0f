import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createNodePhotoPorts } from '@/dev/node/createNodePhotoPorts';
import {
  analyzePhoto,
  type AnalysisPorts,
  type PhotoAnalysis,
} from '@/services/photo/analyzePhoto';
import { preparePhoto } from '@/services/photo/preparePhoto';

/** Calls `action` with ports whose temporary files are deleted afterwards. */
export async function runWithPhotoPorts<Result>(
  action: (ports: AnalysisPorts, directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'evenrise-photo-'));
  try {
    return await action(createNodePhotoPorts(directory), directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Runs the app's own steps on the whole photo. */
export async function analyzeFile(ports: AnalysisPorts, file: string): Promise<PhotoAnalysis> {
  const photo = await preparePhoto(ports, pathToFileURL(file).href).catch((cause: unknown) => {
    throw new Error(`Cannot decode ${file} as an image.`, { cause });
  });
  return analyzePhoto(ports, photo);
}

export async function listJpegFiles(directory: string): Promise<string[]> {
  const names = (await readdir(directory)).filter((name) => /\.jpe?g$/i.test(name));
  return names.sort().map((name) => path.join(directory, name));
}
