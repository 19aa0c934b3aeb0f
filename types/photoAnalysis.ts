import type { FishId } from './guideIds';
import type { JpegOptions, PickedPhoto, PixelSize } from './photos';

/** A temporary JPEG with its EXIF rotation applied. */
export interface UprightPhoto extends PixelSize {
  uri: string;
}

export type PixelRect = NonNullable<JpegOptions['crop']>;

export type PhotoModelName = 'locator' | 'classifier';

/** Takes RGB pixels in row order, scaled from -1 to 1. Resolves to the model's output tensors. */
export type ModelRunner = (input: Float32Array<ArrayBuffer>) => Promise<Float32Array[]>;

/** What photo ID or photo measure hands to the catch form. */
export interface PhotoResult {
  /** `null` when the form already has this photo. */
  photo: PickedPhoto | null;
  speciesId?: FishId;
  lengthCm?: number;
}
