import type { JurisdictionId } from '@/types/jurisdiction';
import type { LocalDate } from '@/types/measures';
import type { Licence, LicenceFields } from '@/types/records';
import { countDaysBetween } from '@/utils/dateRange';

const EXPIRY_WARNING_DAYS = 14;

/** In the order of the wallet, where a day ticket comes before an annual licence. */
const LICENCE_STATUSES = ['expiring', 'valid', 'upcoming', 'expired'] as const;
export type LicenceStatus = (typeof LICENCE_STATUSES)[number];

type Validity = Pick<LicenceFields, 'validFrom' | 'validTo'>;

export function getLicenceStatus({ validFrom, validTo }: Validity, date: LocalDate): LicenceStatus {
  if (date < validFrom) return 'upcoming';
  if (validTo === null) return 'valid';
  if (date > validTo) return 'expired';
  return countDaysBetween(date, validTo) <= EXPIRY_WARNING_DAYS ? 'expiring' : 'valid';
}

function isValidOn({ validFrom, validTo }: Validity, date: LocalDate): boolean {
  return date >= validFrom && (validTo === null || date <= validTo);
}

/** Sorts by status, and within a status the most recently added first. */
export function sortLicences(licences: readonly Licence[], today: LocalDate): Licence[] {
  const getRank = (licence: Licence) => LICENCE_STATUSES.indexOf(getLicenceStatus(licence, today));
  return [...licences].sort((a, b) => getRank(a) - getRank(b) || b.createdAt - a.createdAt);
}

/** Several licences can cover `dates` together. Only jurisdiction and dates are compared. */
export function checkLicenceCoverage(
  licences: readonly Licence[],
  jurisdictionId: JurisdictionId,
  dates: readonly LocalDate[],
): { matches: Licence[]; uncoveredDates: LocalDate[] } {
  const matches = licences.filter(
    (licence) =>
      licence.jurisdictionId === jurisdictionId && dates.some((date) => isValidOn(licence, date)),
  );
  const isCovered = (date: LocalDate) => matches.some((licence) => isValidOn(licence, date));
  return { matches, uncoveredDates: dates.filter((date) => !isCovered(date)) };
}
