import type { JpegOptions, PixelSize } from './photos';

/** A temporary JPEG with its EXIF rotation applied. */
export interface UprightPhoto extends PixelSize {
  uri: string;
}

export type PixelRect = NonNullable<JpegOptions['crop']>;

export type PhotoModelName = 'locator' | 'classifier';

/**
 * Runs a bundled model, which is loaded on its first run. `input` holds RGB values in row order,
 * scaled from -1 to 1. Resolves to the model's output tensors.
 */
export type RunModel = (
  name: PhotoModelName,
  input: Float32Array<ArrayBuffer>,
) => Promise<Float32Array[]>;
