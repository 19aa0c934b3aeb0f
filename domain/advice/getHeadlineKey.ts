import type { Advice, LocationReason, OfferingReason } from '@/types/advice';
import { SEASONS } from '@/types/measures';

/** Reasons that hold on any day of a season. */
const GENERIC_LOCATION_REASONS: LocationReason[] = [...SEASONS, 'underIce', 'daylight'];
const GENERIC_OFFERING_REASONS: OfferingReason[] = ['firstChoice', 'proven', 'coversDepth'];

/** Returns the key in advice.json of the one reason that is most specific to the conditions. */
export function getHeadlineKey({ location, start }: Advice) {
  if (start.reasons.includes('needsOpenWater')) return 'offering.needsOpenWater';

  const [locationReason] = location.reasons;
  // `baitInCold` holds all winter, so a specific location reason takes precedence over it.
  const isLocationMoreSpecific =
    GENERIC_OFFERING_REASONS.includes(start.reason) ||
    (start.reason === 'baitInCold' && !GENERIC_LOCATION_REASONS.includes(locationReason));
  return isLocationMoreSpecific
    ? (`location.${locationReason}` as const)
    : (`offering.${start.reason}` as const);
}
