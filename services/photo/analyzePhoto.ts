import { decode } from 'jpeg-js';

import { getFullFrame } from '@/domain/photo/frame';
import { getBoundingRect } from '@/domain/photo/geometry';
import {
  CLASSIFIER_INPUT,
  getLocatorRegion,
  locateFish,
  LOCATOR_INPUT,
  mirrorCrop,
} from '@/domain/photo/locateFish';
import type { PhotoFeatures } from '@/domain/photo/rankSpecies';
import { getRegionCorners, sampleRegion, type Region } from '@/domain/photo/sampleRegion';
import type { PixelRect, UprightPhoto } from '@/types/photoAnalysis';
import type { Photos, PixelSize } from '@/types/photos';
import type { Ports } from '@/types/ports';

export interface AnalysisPorts extends Pick<Ports, 'files' | 'runModel'> {
  photos: Pick<Photos, 'encodeJpeg'>;
}

export interface PhotoAnalysis extends PhotoFeatures {
  hasFish: boolean;
  /** What the classifier saw, in photo pixels. */
  crop: Region;
}

/** The locator is calibrated to this threshold. */
const MIN_PRESENCE_SCORE = 0.5;

/**
 * Decodes the part of `photo` around `region`, at the resolution that `inputSize` needs. Returns it
 * with `region` in its pixels. The platform crops and scales, because JavaScript decoding is slow.
 */
async function decodeRegion(
  { photos, files }: AnalysisPorts,
  photo: UprightPhoto,
  region: Region,
  inputSize: PixelSize,
) {
  const crop = getBoundingRect(getRegionCorners(region), photo);
  const maxEdgePx = Math.ceil((Math.max(crop.width, crop.height) * inputSize.width) / region.width);
  const jpeg = await photos.encodeJpeg(photo.uri, { crop, maxEdgePx, quality: 0.95 });
  const image = decode(await files.readBytes(jpeg.uri), { useTArray: true, formatAsRGBA: false });
  const scale = image.width / crop.width;
  const scaledRegion = {
    center: {
      x: (region.center.x - crop.originX) * scale,
      y: (region.center.y - crop.originY) * scale,
    },
    width: region.width * scale,
    height: region.height * scale,
    angle: region.angle,
  };
  return { image, region: scaledRegion };
}

export async function runLocator(ports: AnalysisPorts, photo: UprightPhoto, frame: PixelRect) {
  const { image, region } = await decodeRegion(
    ports,
    photo,
    getLocatorRegion(frame),
    LOCATOR_INPUT,
  );
  const [fishMap, presence] = await ports.runModel(
    'locator',
    sampleRegion(image, region, LOCATOR_INPUT),
  );
  if (!fishMap || presence?.[0] === undefined) throw new Error('Expected 2 locator outputs.');
  return { hasFish: presence[0] >= MIN_PRESENCE_SCORE, crop: locateFish(fishMap, frame) };
}

function averageVectors(first: Float32Array, second: Float32Array): number[] {
  return Array.from(first, (value, index) => (value + (second[index] ?? value)) / 2);
}

/** Averages over the crop and its mirror image, which steadies the result. */
async function runClassifier(ports: AnalysisPorts, photo: UprightPhoto, crop: Region) {
  const { image, region } = await decodeRegion(ports, photo, crop, CLASSIFIER_INPUT);
  async function classifyView(view: Region) {
    const input = sampleRegion(image, view, CLASSIFIER_INPUT);
    const [logits, embedding] = await ports.runModel('classifier', input);
    if (!logits || !embedding) throw new Error('Expected 2 classifier outputs.');
    return { logits, embedding };
  }
  const original = await classifyView(region);
  const mirrored = await classifyView(mirrorCrop(region));
  return {
    logits: averageVectors(original.logits, mirrored.logits),
    embedding: averageVectors(original.embedding, mirrored.embedding),
  };
}

/** Finds the largest fish within `frame`, turns it level and scores it against every species. */
export async function analyzePhoto(
  ports: AnalysisPorts,
  photo: UprightPhoto,
  frame = getFullFrame(photo),
): Promise<PhotoAnalysis> {
  const location = await runLocator(ports, photo, frame);
  return { ...location, ...(await runClassifier(ports, photo, location.crop)) };
}
