export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  uri: string;
  /** EXIF tags as the system picker reports them, or `null` if it reports none. */
  exif: Record<string, unknown> | null;
}

export type PhotoPickResult = { photo: PickedPhoto } | { failure: 'denied' | 'cancelled' };

export interface PixelSize {
  width: number;
  height: number;
}

export interface JpegOptions {
  /** The region to keep, in pixels of the upright image. */
  crop?: PixelSize & { originX: number; originY: number };
  /** A larger result is scaled down until its longer edge has this length. */
  maxEdgePx: number;
  /** From 0 to 1. */
  quality: number;
}

export interface Photos {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Writes a temporary, upright JPEG without metadata. Rejects if `uri` cannot be decoded. */
  encodeJpeg(uri: string, options: JpegOptions): Promise<PixelSize & { uri: string }>;
}
