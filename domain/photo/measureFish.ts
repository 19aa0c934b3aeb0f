import { LIMITS } from '@/domain/records/limits';
import type { PixelSize } from '@/types/photos';
import { roundTo, sum } from '@/utils/maths';

import { getSegmentLengths } from './geometry';
import type { Marks } from './marks';
import { traceCurve } from './traceCurve';

/** The long edge of ISO/IEC 7810 ID-1, ISO 216 A4 and US Letter. `null` lengths are typed. */
export const REFERENCES = {
  card: { lengthCm: 8.56, toleranceCm: 0.02 },
  a4: { lengthCm: 29.7, toleranceCm: 0.2 },
  letter: { lengthCm: 27.94, toleranceCm: 0.2 },
  ruler: { lengthCm: null, toleranceCm: 0.1 },
  // Makers round a lure's length, and differ in whether it includes the lip or tail.
  lure: { lengthCm: null, toleranceCm: 0.4 },
  other: { lengthCm: null, toleranceCm: 0.2 },
} as const;
export type ReferenceKind = keyof typeof REFERENCES;

export interface Reference {
  kind: ReferenceKind;
  lengthCm: number;
}

export interface Measurement {
  lengthCm: number;
  uncertaintyCm: number;
  isReferenceTooSmall: boolean;
  /** Whether a catch record can hold `lengthCm`. */
  isWithinLimits: boolean;
}

/** The error of one mark, as a fraction of the photo's longer edge: one point on a phone screen. */
const MARK_ERROR = 0.0025;
const MIN_MARK_ERROR_PX = 1.5;

/** The scale error when the fish is 3 cm nearer than the reference to a camera 1 m away. */
const PERSPECTIVE_ERROR = 0.03;

/** A reference is too small when marking its ends alone adds more relative error than this. */
const MAX_REFERENCE_ERROR = 0.045;

/** Returns `null` until the reference and the fish each have two distinct ends. */
export function measureFish(
  marks: Marks,
  reference: Reference,
  photo: PixelSize,
): Measurement | null {
  const referencePx = sum(getSegmentLengths(marks.reference));
  const fishPx = sum(getSegmentLengths(traceCurve(marks.fish)));
  if (referencePx < 1 || fishPx < 1) return null;

  const lengthCm = roundTo((fishPx / referencePx) * reference.lengthCm, 1);
  const markErrorPx = Math.max(MIN_MARK_ERROR_PX, MARK_ERROR * Math.max(photo.width, photo.height));
  const spanErrorPx = Math.SQRT2 * markErrorPx;
  const relativeError = Math.hypot(
    spanErrorPx / referencePx,
    spanErrorPx / fishPx,
    REFERENCES[reference.kind].toleranceCm / reference.lengthCm,
    PERSPECTIVE_ERROR,
  );
  const [minCm, maxCm] = LIMITS.fishLengthCm;
  return {
    lengthCm,
    uncertaintyCm: Math.ceil(lengthCm * relativeError * 10) / 10,
    isReferenceTooSmall: spanErrorPx / referencePx > MAX_REFERENCE_ERROR,
    isWithinLimits: lengthCm >= minCm && lengthCm <= maxCm,
  };
}
